import { createFakeClock } from '../../fakes/createFakeClock';

const TICK_INTERVAL_MS = 50;

/** A fake clock that also advances in real time until `stopTicking()`. */
export function createRunningClock(currentTime) {
  const clock = createFakeClock({ currentTime });
  let lastTickAt = Date.now();
  const getTimeSinceTickMs = () => Date.now() - lastTickAt;

  const intervalId = setInterval(() => {
    const elapsedMs = getTimeSinceTickMs();
    lastTickAt += elapsedMs;
    clock.advanceTime(elapsedMs);
  }, TICK_INTERVAL_MS);

  return {
    ...clock,
    getCurrentTime: () => clock.getCurrentTime() + getTimeSinceTickMs(),
    setCurrentTime: time => clock.setCurrentTime(time - getTimeSinceTickMs()),
    startTimer: (callback, delayMs) => clock.startTimer(callback, delayMs + getTimeSinceTickMs()),
    stopTicking: () => clearInterval(intervalId),
  };
}
