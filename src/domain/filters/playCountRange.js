/** The slider positions. Most songs have few plays, so the low end is finer. */
const PLAY_COUNT_STEPS = [0, 1, 2, 3, 4, 5, 10, 15, 20, 25, 50, 75, 100];

export const LAST_STEP_INDEX = PLAY_COUNT_STEPS.length - 1;

/** A null `playCount` is the open top end. */
export function getStepIndex(playCount) {
  return playCount === null ? LAST_STEP_INDEX : PLAY_COUNT_STEPS.indexOf(playCount);
}

function createRange(minStepIndex, maxStepIndex) {
  return {
    minPlayCount: PLAY_COUNT_STEPS[minStepIndex],
    maxPlayCount: maxStepIndex === LAST_STEP_INDEX ? null : PLAY_COUNT_STEPS[maxStepIndex],
  };
}

/** Moves the minimum to `stepIndex`, and the maximum with it when they would cross. */
export function moveRangeMinimum({ maxPlayCount }, stepIndex) {
  return createRange(stepIndex, Math.max(stepIndex, getStepIndex(maxPlayCount)));
}

/** Moves the maximum to `stepIndex`, and the minimum with it when they would cross. */
export function moveRangeMaximum({ minPlayCount }, stepIndex) {
  return createRange(Math.min(stepIndex, getStepIndex(minPlayCount)), stepIndex);
}
