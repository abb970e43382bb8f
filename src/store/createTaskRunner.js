import { identity, noop } from 'lodash-es';

/** Orders the store's background work. Each name identifies one lock or one timer. */
export function createTaskRunner(clock) {
  const lastRunByName = new Map();
  const waitingRunByName = new Map();
  const cancelTimerByName = new Map();

  /** Runs `task` after every earlier task of the same `name` has settled. */
  function runExclusive(name, task) {
    const run = (lastRunByName.get(name) ?? Promise.resolve()).then(task);
    const settledRun = run.then(noop, noop).then(() => {
      if (lastRunByName.get(name) === settledRun) {
        lastRunByName.delete(name);
      }
    });
    lastRunByName.set(name, settledRun);
    // `settledRun` handles a rejection of `run`. A new promise reports it if the caller does not.
    return run.then(identity);
  }

  /** Like `runExclusive`, but all calls made while one run is in progress share the next run. */
  function runCoalesced(name, task) {
    if (!waitingRunByName.has(name)) {
      const run = runExclusive(name, () => {
        waitingRunByName.delete(name);
        return task();
      });
      waitingRunByName.set(name, run);
    }
    return waitingRunByName.get(name);
  }

  function cancelTimer(name) {
    cancelTimerByName.get(name)?.();
    cancelTimerByName.delete(name);
  }

  /** Replaces any timer of the same `name`. */
  function startTimer(name, delayMs, callback) {
    cancelTimer(name);
    cancelTimerByName.set(name, clock.startTimer(callback, delayMs));
  }

  async function waitUntilIdle() {
    while (lastRunByName.size > 0) {
      await Promise.all(Array.from(lastRunByName.values()));
    }
  }

  return { runExclusive, runCoalesced, startTimer, cancelTimer, waitUntilIdle };
}
