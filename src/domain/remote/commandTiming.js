export const REMOTE_UNDO_WINDOW_MS = 7000;
const PLAYBACK_COMMAND_LIFETIME_MS = 10000;

/** The time of the tap on the phone's clock; the sender's clock may be ahead. */
export function getTapTime(command, arrivedAt) {
  return Math.min(command.issuedAt, arrivedAt);
}

export function getFireAt(command, arrivedAt) {
  const delayMs = command.origin === 'voice' ? 0 : REMOTE_UNDO_WINDOW_MS;
  return getTapTime(command, arrivedAt) + delayMs;
}

/** A delay above the window means that the clock was set back, which must not postpone the decision. */
export function getRemainingDelayMs({ fireAt }, currentTime) {
  const delayMs = fireAt - currentTime;
  return delayMs > REMOTE_UNDO_WINDOW_MS ? 0 : Math.max(0, delayMs);
}

/** For commands that act on whichever song is playing, which may be another one by now. */
export function isExpired(command, currentTime) {
  return currentTime - command.issuedAt > PLAYBACK_COMMAND_LIFETIME_MS;
}
