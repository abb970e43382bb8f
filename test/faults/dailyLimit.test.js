/** @jest-environment ./test/faults/support/environment.js */
import fc from 'fast-check';
import { countBy } from 'lodash-es';
import { createSimulation } from './support/createSimulation';
import { listStoredDecisions } from './support/observeState';
import { createStepsArbitrary, RUN_OPTIONS, RUN_TIMEOUT_MS, runSteps } from './support/runSequence';

const ACTION_NAMES = [
  ...['swipeCard', 'decideBatch', 'undoSwipe', 'undoBatch', 'undoInReview'],
  ...['restartApp', 'scheduleKill', 'advanceTime', 'travel'],
];

/** Counts the keeps and sort-outs that appear on the busiest date, without reading the app's usage. */
async function countBusiestDate(steps) {
  const simulation = createSimulation({ isPro: false });
  const dateByDecisionId = new Map();
  await simulation.runTurns();
  for (const step of steps) {
    const { date } = simulation.getContext();
    await runSteps(simulation, [step]);
    listStoredDecisions(simulation.getState())
      .filter(({ id, type }) => type !== 'bookmark' && !dateByDecisionId.has(id))
      .forEach(({ id }) => dateByDecisionId.set(id, date));
  }
  return Math.max(0, ...Object.values(countBy(Array.from(dateByDecisionId.values()))));
}

test(
  'gives a free user 25 actions on one date and never more',
  async () => {
    const actionCounts = new Set();
    const property = fc.asyncProperty(createStepsArbitrary(ACTION_NAMES), async steps => {
      const actionCount = await countBusiestDate(steps);
      actionCounts.add(actionCount);
      expect(actionCount).toBeLessThanOrEqual(25);
    });

    await fc.assert(property, { ...RUN_OPTIONS, numRuns: Math.ceil(RUN_OPTIONS.numRuns / 4) });

    expect(actionCounts).toContain(25);
  },
  RUN_TIMEOUT_MS,
);
