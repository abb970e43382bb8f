const THRESHOLD_WIDTH_RATIO = 0.3;
const FLING_VELOCITY_POINTS_PER_SECOND = 800;
const MIN_FLING_DISTANCE = 32;

export const DIRECTIONS_BY_TYPE = { sortOut: -1, keep: 1 };

/** Returns the drag as a share of the decision threshold: -1 or less sorts out, 1 or more keeps. */
export function getDragRatio(translationX, windowWidth) {
  'worklet';
  return translationX / (windowWidth * THRESHOLD_WIDTH_RATIO);
}

/** Returns the decision type for a released card, or null when it springs back. */
export function getReleaseType({ translationX, velocityX }, windowWidth) {
  'worklet';
  const isFast = Math.abs(velocityX) >= FLING_VELOCITY_POINTS_PER_SECOND;
  const isMovingOutward = Math.sign(velocityX) === Math.sign(translationX);
  const isDecided = isFast
    ? isMovingOutward && Math.abs(translationX) >= MIN_FLING_DISTANCE
    : Math.abs(getDragRatio(translationX, windowWidth)) >= 1;
  if (!isDecided) {
    return null;
  }
  return translationX < 0 ? 'sortOut' : 'keep';
}
