import { convertFromKmh, createDrivingState, getInstruction, getSpeedKmh, getWarning } from '..';
import { applyControls } from '../../../../../test/support/driver-policy';

const createLane = (kind, offset, width = 4) => ({ kind, offset, width });
const ONE_WAY = [createLane('forward', -4), createLane('forward', 0)];
const TWO_WAY = [createLane('oncoming', -4), createLane('forward', 0)];

const createSegment = (overrides) => ({
  length: 1000,
  curvature: 0,
  lanes: ONE_WAY,
  laneLine: 'dashed',
  ...overrides,
});

const createActor = (overrides) => ({
  kind: 'car',
  offset: 0,
  start: 60,
  end: 900,
  speedKmh: 10,
  trigger: 0,
  ...overrides,
});

/** A drive that starts at `speedKmh`. The default is 10 m/s. */
function createDrive({ speedKmh = 36, segments = [{}], actors = [], ...rules } = {}) {
  const route = {
    mapJson: {
      road: { origin: { x: 0, y: 0, heading: 0 }, segments: segments.map(createSegment) },
      actors,
    },
    rules: {
      start: { distance: 0, offset: 0 },
      finishDistance: 900,
      speedLimits: [{ distance: 0, kmh: 50 }],
      stops: [],
      trafficLights: [],
      turnSignals: [],
      instructions: [],
      ...rules,
    },
  };
  const initialState = createDrivingState(route);
  return {
    route,
    state: { ...initialState, car: { ...initialState.car, speed: convertFromKmh(speedKmh) } },
    advanceSeconds(seconds, ...controls) {
      this.state = applyControls(route, this.state, controls, seconds * 1000);
      return this;
    },
    getViolationTypes() {
      return this.state.violations.map(({ type }) => type);
    },
  };
}

describe('the car', () => {
  test('keeps its speed while no pedal is held', () => {
    expect(getSpeedKmh(createDrive().advanceSeconds(10).state)).toBe(36);
  });

  test('brakes when both pedals are held', () => {
    expect(createDrive().advanceSeconds(3, 'accelerate', 'brake').state.car.speed).toBe(0);
  });

  test('returns to the centre of its lane when the steering is released', () => {
    const drive = createDrive().advanceSeconds(1, 'steerLeft').advanceSeconds(4);
    expect(drive.state.car.offset).toBeCloseTo(0);
  });

  test('ignores a lane change towards a lane that does not exist', () => {
    expect(createDrive().advanceSeconds(4, 'laneRight').state.car.offset).toBe(0);
  });

  test('abandons a lane change when the opposite one is pressed', () => {
    const drive = createDrive().advanceSeconds(0.4, 'laneLeft').advanceSeconds(4, 'laneRight');
    expect(drive.state.car.offset).toBeCloseTo(0);
  });

  test('cancels its indicator after a lane change', () => {
    const drive = createDrive().advanceSeconds(1, 'indicatorLeft').advanceSeconds(3, 'laneLeft');
    expect(drive.state.car.indicator).toBeNull();
  });
});

describe('a lane change', () => {
  test.each([
    ['the matching indicator', ['indicatorLeft'], []],
    ['no indicator', [], ['unsignalledLaneChange']],
    ['the opposite indicator', ['indicatorRight'], ['unsignalledLaneChange']],
  ])('is judged by its signal: %s', (_name, controls, expected) => {
    const drive = createDrive()
      .advanceSeconds(1, ...controls)
      .advanceSeconds(5, 'laneLeft');
    expect(drive.getViolationTypes()).toEqual(expected);
  });

  test('made by steering needs a signal too', () => {
    expect(createDrive().advanceSeconds(3, 'steerLeft').getViolationTypes()).toEqual([
      'unsignalledLaneChange',
    ]);
  });

  test.each([
    ['across a solid line', { segments: [{ laneLine: 'solid' }] }, 'solidLine'],
    [
      'into the oncoming lane with nothing to overtake',
      { segments: [{ lanes: TWO_WAY }] },
      'wrongWay',
    ],
    [
      'just ahead of another car',
      { actors: [createActor({ offset: -4, start: -20, speedKmh: 45 })] },
      'unsafeLaneChange',
    ],
    ['out of the instructed lane', { instructions: [{ until: 50, laneOffset: 0 }] }, 'wrongLane'],
  ])('%s is a violation', (_name, scenario, expected) => {
    const drive = createDrive(scenario)
      .advanceSeconds(1, 'indicatorLeft')
      .advanceSeconds(8, 'laneLeft');
    expect(drive.getViolationTypes()).toEqual([expected]);
  });
});

describe('speeding', () => {
  test('within the margin only warns', () => {
    const drive = createDrive({ speedKmh: 54 }).advanceSeconds(20);
    expect([getWarning(drive.route, drive.state), drive.getViolationTypes()]).toEqual([
      'overLimit',
      [],
    ]);
  });

  test('corrected after the warning costs nothing', () => {
    const drive = createDrive({ speedKmh: 60 })
      .advanceSeconds(2)
      .advanceSeconds(1, 'brake')
      .advanceSeconds(5);
    expect(drive.getViolationTypes()).toEqual([]);
  });

  test('counts once however long it lasts', () => {
    expect(createDrive({ speedKmh: 60 }).advanceSeconds(30).getViolationTypes()).toEqual([
      'speeding',
    ]);
  });
});

describe('a stop sign', () => {
  const createApproach = (line) =>
    createDrive({
      stops: [{ kind: 'stopSign', line }],
      instructions: [{ text: 'Detente', target: line, until: line + 5 }],
    });

  test('is not obeyed by slowing to a crawl', () => {
    expect(
      createApproach(16).advanceSeconds(1.6, 'brake').advanceSeconds(6).getViolationTypes(),
    ).toEqual(['missedStop']);
  });

  test('confirms a full stop at its line', () => {
    const { route, state } = createApproach(16).advanceSeconds(3, 'brake');
    expect(getInstruction(route, state).text).toMatch(/^Bien/);
  });

  test('warns of a stop too far from its line', () => {
    const { route, state } = createApproach(30).advanceSeconds(3, 'brake');
    expect(getWarning(route, state)).toBe('stoppedShort');
  });
});

test.each([
  ['red', ['redLight']],
  ['amber', []],
])('crossing on %s gives %j', (color, expected) => {
  const trafficLights = [{ line: 20, trigger: 0, phases: [{ color, durationMs: 3000 }] }];
  expect(createDrive({ trafficLights }).advanceSeconds(5).getViolationTypes()).toEqual(expected);
});

describe('a right turn at 18 km/h', () => {
  const turn = { length: 11, curvature: 1 / 7, laneLine: 'none', isTurn: true };
  const segments = [{ length: 25 }, turn, {}].map((segment) => ({ ...segment, lanes: TWO_WAY }));

  test.each([
    ['starts four seconds early', 1, 6.2],
    ['starts a second late', 6, 2],
    ['ends three seconds late', 5, 5.2],
  ])('tolerates steering that %s', (_name, delaySeconds, holdSeconds) => {
    const drive = createDrive({ speedKmh: 18, segments })
      .advanceSeconds(delaySeconds)
      .advanceSeconds(holdSeconds, 'steerRight')
      .advanceSeconds(10);
    expect(drive.getViolationTypes()).toEqual([]);
  });
});

describe('the roadside', () => {
  const pullOver = (kind, scenario) =>
    createDrive({ segments: [{ lanes: [...ONE_WAY, createLane(kind, 3.2, 2.4)] }], ...scenario })
      .advanceSeconds(1, 'indicatorRight')
      .advanceSeconds(0.2, 'laneRight');
  const parking = { prohibited: { from: 0, to: 5 }, bay: { from: 10, to: 90 } };

  test('is not a lane to drive along', () => {
    expect(pullOver('shoulder').advanceSeconds(12).getViolationTypes()).toEqual([
      'roadsideDriving',
    ]);
  });

  test('is not a lane to pass in', () => {
    expect(
      pullOver('shoulder', { actors: [createActor({ start: 40 })] })
        .advanceSeconds(6)
        .getViolationTypes(),
    ).toEqual(['shoulderPass']);
  });

  test('must be reached in full before parking', () => {
    expect(pullOver('parking', { parking }).advanceSeconds(5, 'brake').getViolationTypes()).toEqual(
      ['farFromKerb'],
    );
  });
});

test('touching the kerb does not end the drive', () => {
  const drive = createDrive().advanceSeconds(1.5, 'steerRight').advanceSeconds(3);
  expect([drive.getViolationTypes(), drive.state.isFinished]).toEqual([['kerbStrike'], false]);
});

test('a collision ends the drive', () => {
  const drive = createDrive({ actors: [createActor({ speedKmh: 0 })] }).advanceSeconds(10);
  expect([drive.getViolationTypes(), drive.state.isFinished]).toEqual([['collision'], true]);
});

test('traffic from behind waits for a stopped car', () => {
  const drive = createDrive({ speedKmh: 0, actors: [createActor({ start: -40, speedKmh: 50 })] });
  expect(drive.advanceSeconds(10).getViolationTypes()).toEqual([]);
});
