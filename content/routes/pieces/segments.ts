import type { Lane, RoadSegment, RoadSign, Side } from '@pista-b/core/driving';

export const LANE_WIDTH = 4;
const ROADSIDE_WIDTH = 2.4;
export const LEFT_OFFSET = -LANE_WIDTH;
export const ROADSIDE_OFFSET = (LANE_WIDTH + ROADSIDE_WIDTH) / 2;
export const QUARTER_TURN = Math.PI / 2;

export const createLane = (kind: Lane['kind'], offset: number, width = LANE_WIDTH): Lane => ({
  kind,
  offset,
  width,
});

export const SINGLE_LANE = [createLane('forward', 0)];
export const TWO_WAY = [createLane('oncoming', LEFT_OFFSET), ...SINGLE_LANE];
export const ONE_WAY = [createLane('forward', LEFT_OFFSET), ...SINGLE_LANE];
export const PARKING_LANE = createLane('parking', ROADSIDE_OFFSET, ROADSIDE_WIDTH);

export const createStraight = (
  length: number,
  lanes = TWO_WAY,
  laneLine: RoadSegment['laneLine'] = 'dashed',
): RoadSegment => ({ length, curvature: 0, lanes, laneLine });

export const createArc = (
  side: Side,
  radius: number,
  angle: number,
  lanes = SINGLE_LANE,
  laneLine: RoadSegment['laneLine'] = 'none',
): RoadSegment => ({
  length: radius * angle,
  curvature: (side === 'left' ? -1 : 1) / radius,
  lanes,
  laneLine,
});

export const getSignRef = (code: string) => `sign-${code}`;

export const createSign = (code: string, distance: number): RoadSign => ({
  imageRef: getSignRef(code),
  distance,
});
