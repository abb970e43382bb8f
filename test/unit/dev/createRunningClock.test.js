import { createRunningClock } from '../../../dev/scenarios/runner/createRunningClock';

const START_TIME = Date.UTC(2026, 5, 15);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('keeps running from the time given to setCurrentTime', () => {
  const clock = createRunningClock(Date.now());
  jest.advanceTimersByTime(30);

  clock.setCurrentTime(START_TIME);
  jest.advanceTimersByTime(1234);

  expect(clock.getCurrentTime()).toBe(START_TIME + 1234);
});

test('counts real time and advanceTime together toward a timer', () => {
  const clock = createRunningClock(START_TIME);
  const callback = jest.fn();
  clock.startTimer(callback, 7000);

  clock.advanceTime(6000);
  jest.advanceTimersByTime(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});
