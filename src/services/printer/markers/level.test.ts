import {computeLevelPct} from './level';

test.each([
  [7500, 15_000, false, 50],
  [1, 200, false, 1],
  [0, 0, false, 0],
  [0, -2, false, 0],
  [105, 100, false, 100],
  [255, 100, false, null],
  [9, -2, false, null],
  [9, -2, true, 9],
  [150, null, true, null],
  [-1, 100, true, null],
  [-2, 100, true, null],
  [-3, -2, false, null],
  [null, 100, true, null],
])('level %s of capacity %s (percent unit: %s) is %s', (level, capacity, isPercent, expected) => {
  expect(computeLevelPct(level, capacity, isPercent)).toBe(expected);
});
