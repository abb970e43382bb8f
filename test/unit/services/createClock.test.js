import { createClock } from '../../../src/services/createClock';

jest.useFakeTimers({ now: 1000 });

test('runs a timer after delayMs', () => {
  const clock = createClock();
  const firingTimes = [];

  clock.startTimer(() => firingTimes.push(clock.getCurrentTime()), 7000);
  jest.runAllTimers();

  expect(firingTimes).toEqual([8000]);
});

test('does not run a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = createClock().startTimer(callback, 7000);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
