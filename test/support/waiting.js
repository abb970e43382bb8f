import { yieldToEventLoop } from '../../src/domain/timeSlicing';

const MAX_EVENT_LOOP_TURNS = 200;

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** For tests that suspend a call, during which the store never becomes idle. */
export async function waitUntil(isMet) {
  for (let turnCount = 0; !isMet(); turnCount += 1) {
    if (turnCount === MAX_EVENT_LOOP_TURNS) {
      throw new Error(`waitUntil timed out: turnCount=${turnCount}`);
    }
    await yieldToEventLoop();
  }
}
