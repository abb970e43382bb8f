import { MAX_PREVIEW_DURATION_MS } from '../../src/domain/preview';
import { createFakePreviewPlayer } from '../fakes/createFakePreviewPlayer';

/** The fake preview player, with its playback events coming from an audio element. */
export function createAudioPreviewPlayer() {
  const player = createFakePreviewPlayer();
  let currentAudio = null;

  function releaseAudio() {
    currentAudio?.pause();
    currentAudio = null;
  }

  function reportStatus(audio, status) {
    if (audio === currentAudio) {
      const durationMs = Math.min(MAX_PREVIEW_DURATION_MS, audio.duration * 1000 || Infinity);
      const positionMs = Math.min(durationMs, audio.currentTime * 1000);
      player.emitPlayback({ status, positionMs, durationMs });
    }
  }

  function reportProgress(audio) {
    if (audio.ended || audio.currentTime * 1000 >= MAX_PREVIEW_DURATION_MS) {
      audio.pause();
      reportStatus(audio, 'ended');
    } else if (!audio.paused) {
      reportStatus(audio, 'playing');
    }
  }

  // The browser refuses to play before the first click. Other failures arrive as `error` events.
  function startAudio(audio) {
    audio.play().catch(error => error.name === 'NotAllowedError' && reportStatus(audio, 'paused'));
  }

  return {
    ...player,
    async playPreview(preview) {
      releaseAudio();
      player.playPreview(preview);
      const audio = new Audio(preview.url);
      currentAudio = audio;
      audio.addEventListener('playing', () => reportProgress(audio));
      audio.addEventListener('timeupdate', () => reportProgress(audio));
      audio.addEventListener('error', () => reportStatus(audio, 'error'));
      reportStatus(audio, 'loading');
      startAudio(audio);
    },
    pausePreview() {
      currentAudio?.pause();
      return player.pausePreview();
    },
    resumePreview() {
      if (currentAudio) {
        if (player.getCurrentPreview().status === 'ended') {
          currentAudio.currentTime = 0;
        }
        startAudio(currentAudio);
      }
      return player.resumePreview();
    },
    stopPreview() {
      releaseAudio();
      return player.stopPreview();
    },
    /** A scenario that sets a playback state takes over from the audio element. */
    emitPlayback(changes) {
      releaseAudio();
      player.emitPlayback(changes);
    },
    dropSubscriptions() {
      releaseAudio();
      player.dropSubscriptions();
    },
  };
}
