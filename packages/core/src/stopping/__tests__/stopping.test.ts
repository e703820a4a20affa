import { calculateStoppingDistance, normalizeSpeed } from '..';

test.each([
  [60, 'dry', 36.9, 16.7, 20.2],
  [60, 'wet', 52.1, 16.7, 35.4],
  [10, 'dry', 3.3, 2.8, 0.6],
  [120, 'wet', 174.9, 33.3, 141.6],
])(
  'at %i km/h on a %s road a car stops in %d m',
  (speedKmh, roadCondition, total, reaction, braking) => {
    expect(calculateStoppingDistance(speedKmh, roadCondition)).toEqual({
      reactionMeters: expect.closeTo(reaction, 1),
      brakingMeters: expect.closeTo(braking, 1),
      totalMeters: expect.closeTo(total, 1),
    });
  },
);

test('a speed is rounded to the nearest 5 km/h', () => {
  expect(normalizeSpeed(62.4)).toBe(60);
  expect(normalizeSpeed(62.5)).toBe(65);
});

test('a speed is clamped between 10 and 120 km/h', () => {
  expect(normalizeSpeed(-30)).toBe(10);
  expect(normalizeSpeed(125)).toBe(120);
});
