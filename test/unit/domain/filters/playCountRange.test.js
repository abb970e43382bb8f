import { getPlayCountRangeLabel } from '../../../../src/domain/filters/filterLabels';
import {
  getStepIndex,
  LAST_STEP_INDEX,
  moveRangeMaximum,
  moveRangeMinimum,
} from '../../../../src/domain/filters/playCountRange';

const RANGE = { minPlayCount: 3, maxPlayCount: 10 };

test('leaves the range open at the last step', () => {
  expect(moveRangeMaximum(RANGE, LAST_STEP_INDEX)).toEqual({ minPlayCount: 3, maxPlayCount: null });
});

test('raises the maximum when the minimum passes it', () => {
  expect(moveRangeMinimum(RANGE, getStepIndex(25))).toEqual({ minPlayCount: 25, maxPlayCount: 25 });
});

test('lowers the minimum when the maximum passes it', () => {
  expect(moveRangeMaximum(RANGE, getStepIndex(1))).toEqual({ minPlayCount: 1, maxPlayCount: 1 });
});

test.each([
  [0, null, 'Any'],
  [100, null, '100+ plays'],
  [1, 1, '1 play'],
  [0, 5, '0 to 5 plays'],
])('labels the range from %s to %s as "%s"', (minPlayCount, maxPlayCount, expectedLabel) => {
  expect(getPlayCountRangeLabel({ minPlayCount, maxPlayCount })).toBe(expectedLabel);
});
