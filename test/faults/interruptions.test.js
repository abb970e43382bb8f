/** @jest-environment ./test/faults/support/environment.js */
import { range } from 'lodash-es';
import { createSimulation } from './support/createSimulation';
import { finishSequence, runSequence, runSteps } from './support/runSequence';

const decideBatch = (type, songCount) => ({ action: 'decideBatch', index: 0, songCount, type });
const swipeCard = type => ({ action: 'swipeCard', type });
const COMMIT = { action: 'commitDecisions' };
const REFRESH = { action: 'pullToRefresh' };
const UNDO_WINDOW = { action: 'advanceTime', durationMs: 8000 };

// The decisions of the first batch fill a journal page of their own.
const HISTORY = [
  decideBatch('keep', 110),
  decideBatch('sortOut', 3),
  COMMIT,
  { action: 'startSession', source: { type: 'filter', key: 'all' } },
  swipeCard('sortOut'),
  swipeCard('sortOut'),
  { action: 'undoSwipe' },
];

const FLOWS = [
  { name: 'a commit of two chunks', setUpSteps: [decideBatch('sortOut', 110)], steps: [COMMIT] },
  {
    name: 'a commit with a lost reply and a refusal',
    setUpSteps: [
      decideBatch('sortOut', 3),
      { action: 'refuseSongs', indexes: [1] },
      { action: 'loseReply', methodName: 'addToPlaylist' },
    ],
    steps: [COMMIT, UNDO_WINDOW],
  },
  { name: 'a voice command', steps: [{ action: 'sortOutByVoice', key: 's4' }] },
  {
    name: 'a watch command and its undo',
    steps: [
      { action: 'tapOnWatch', key: 's4', type: 'sortOut' },
      { action: 'undoOnCompanion' },
      UNDO_WINDOW,
    ],
  },
  {
    name: 'a duplicate resolution and its undo',
    steps: [{ action: 'resolveDuplicates', index: 0, keepsFirst: true }, { action: 'undoBatch' }],
  },
  {
    name: 'a late command after a change in Review',
    setUpSteps: [
      decideBatch('sortOut', 1),
      { action: 'tapOnMac', key: 's0', type: 'sortOut' },
      UNDO_WINDOW,
    ],
    steps: [
      { action: 'changeInReview', index: 0 },
      { action: 'sendAgain', age: 0 },
    ],
  },
  {
    name: 'an undone command that arrives after a clear',
    setUpSteps: [{ action: 'tapOnMac', key: 's0', type: 'sortOut' }, { action: 'undoOnCompanion' }],
    steps: [{ action: 'clearData' }, { action: 'sendAgain', age: 1 }, UNDO_WINDOW],
  },
  { name: 'a resync', setUpSteps: HISTORY, steps: [{ action: 'resyncLibrary' }, REFRESH] },
  {
    name: 'a resync during a countdown',
    setUpSteps: [{ action: 'tapOnWatch', key: 's4', type: 'sortOut' }],
    steps: [{ action: 'resyncLibrary' }, REFRESH, UNDO_WINDOW],
  },
  { name: 'a compaction', setUpSteps: HISTORY, steps: [{ action: 'triggerCompaction' }] },
  { name: 'clearing local data', setUpSteps: HISTORY, steps: [{ action: 'clearData' }] },
  { name: 'a launch', setUpSteps: HISTORY, steps: [{ action: 'restartApp' }] },
];

/** Runs `flow` with the fault at its point number `countdown`. Resolves to whether it has that point. */
async function runWithFault({ setUpSteps = [], steps }, faultName, countdown) {
  const simulation = createSimulation({ songCount: 120, isPro: true });
  await simulation.runTurns();
  await runSteps(simulation, setUpSteps);
  simulation.faults[faultName] = countdown;
  await runSteps(simulation, steps);
  const hasOccurred = simulation.faults[faultName] < 0;
  await finishSequence(simulation);
  return hasOccurred;
}

async function countFaultPoints(flow, faultName) {
  let pointCount = 0;
  while (await runWithFault(flow, faultName, pointCount)) {
    pointCount += 1;
  }
  return pointCount;
}

test.each(FLOWS)('survives a kill at each write and service call of $name', async flow => {
  expect(await countFaultPoints(flow, 'killCountdown')).toBeGreaterThan(0);
});

test.each(FLOWS.filter(({ name }) => name !== 'a launch'))(
  'survives a failure of each write of $name',
  async flow => {
    expect(await countFaultPoints(flow, 'failedWriteCountdown')).toBeGreaterThan(0);
  },
);

test.each(range(30))('keeps a decision that lands %i turns into a resync', async turnCount => {
  const steps = [
    { ...decideBatch('sortOut', 1), index: 5 },
    { action: 'resyncLibrary' },
    { ...REFRESH, turnCount },
    decideBatch('keep', 1),
  ];

  const { model } = await runSequence({}, steps);

  expect(Object.keys(model.decisions)).toEqual(['s5', 's0']);
});
