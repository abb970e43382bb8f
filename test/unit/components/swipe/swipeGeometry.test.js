import { getReleaseType } from '../../../../src/components/swipe/swipeGeometry';

const WINDOW_WIDTH = 400;

test.each([
  ['a slow drag short of 30% of the width', -119, 0, null],
  ['a slow drag to 30% on the left', -120, 0, 'sortOut'],
  ['a slow drag to 30% on the right', 120, 0, 'keep'],
  ['a short fling', 40, 900, 'keep'],
  ['a fast twitch', 12, 900, null],
  ['a fling back toward the centre', -200, 900, null],
])('releasing after %s', (description, translationX, velocityX, expectedType) => {
  expect(getReleaseType({ translationX, velocityX }, WINDOW_WIDTH)).toBe(expectedType);
});
