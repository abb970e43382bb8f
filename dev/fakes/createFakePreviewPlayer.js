import { createEmitter } from '../../src/domain/createEmitter';

const PREVIEW_DURATION_MS = 30000;

/** Plays no audio. A preview starts at once and stays at its position until `emitPlayback`. */
export function createFakePreviewPlayer() {
  const playbackEvents = createEmitter();
  const remoteControls = createEmitter();
  let currentPreview = null;

  /** `changes` overrides the current preview's fields; another `songId` makes it a stale event. */
  function emitPlayback(changes) {
    const nextPreview = { ...currentPreview, ...changes };
    if (currentPreview && nextPreview.songId === currentPreview.songId) {
      currentPreview = nextPreview;
    }
    const { songId, status, positionMs = 0, durationMs = PREVIEW_DURATION_MS } = nextPreview;
    playbackEvents.emit({ songId, status, positionMs, durationMs });
  }

  return {
    async playPreview(preview) {
      currentPreview = { ...preview, positionMs: 0, durationMs: PREVIEW_DURATION_MS };
      emitPlayback({ status: 'playing' });
    },
    async pausePreview() {
      if (currentPreview) {
        emitPlayback({ status: 'paused' });
      }
    },
    async resumePreview() {
      if (currentPreview) {
        const positionMs = currentPreview.status === 'ended' ? 0 : currentPreview.positionMs;
        emitPlayback({ status: 'playing', positionMs });
      }
    },
    async stopPreview() {
      currentPreview = null;
    },
    subscribeToPlayback: playbackEvents.subscribe,
    subscribeToRemoteControls: remoteControls.subscribe,

    emitPlayback,
    emitRemoteControl: remoteControls.emit,
    /** The arguments of `playPreview` with `status`, `positionMs` and `durationMs`, or `null`. */
    getCurrentPreview: () => currentPreview,
    dropSubscriptions() {
      currentPreview = null;
      playbackEvents.removeAllListeners();
      remoteControls.removeAllListeners();
    },
  };
}
