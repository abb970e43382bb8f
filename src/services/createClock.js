export function createClock() {
  return {
    getCurrentTime: () => Date.now(),

    startTimer(callback, delayMs) {
      const timerId = setTimeout(callback, delayMs);
      return () => clearTimeout(timerId);
    },
  };
}
