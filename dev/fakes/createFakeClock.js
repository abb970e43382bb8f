// Noon in the local time zone, so a test reaches midnight only when it means to.
const DEFAULT_CURRENT_TIME = new Date(2026, 5, 15, 12).getTime();

export function createFakeClock({ currentTime = DEFAULT_CURRENT_TIME } = {}) {
  const timers = new Set();
  let startTime = currentTime;
  let elapsedMs = 0;

  function findNextTimer(endMs) {
    return Array.from(timers)
      .filter(timer => timer.dueAtMs <= endMs)
      .reduce((next, timer) => (next && next.dueAtMs <= timer.dueAtMs ? next : timer), null);
  }

  return {
    getCurrentTime: () => startTime + elapsedMs,
    startTimer(callback, delayMs) {
      const timer = { callback, dueAtMs: elapsedMs + Math.max(0, delayMs) };
      timers.add(timer);
      return () => {
        timers.delete(timer);
      };
    },

    /** Changes the wall clock only: as on a phone, timers keep their remaining delay. */
    setCurrentTime(time) {
      startTime = time - elapsedMs;
    },
    /** Runs each due timer in order, with the clock set to that timer's due time. */
    advanceTime(durationMs) {
      const endMs = elapsedMs + durationMs;
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        elapsedMs = timer.dueAtMs;
        timer.callback();
      }
      elapsedMs = endMs;
    },
    dropSubscriptions: () => timers.clear(),
  };
}
