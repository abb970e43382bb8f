import TrackPlayer, { Event, State } from 'react-native-track-player';
import { createEmitter } from '../domain/createEmitter';
import { isPreviewActive, MAX_PREVIEW_DURATION_MS } from '../domain/preview';
import { createPlatformCaller } from './serviceErrors';
import { setUpTrackPlayer } from './trackPlayerSetup';

const STATUS_BY_PLAYER_STATE = {
  [State.Playing]: 'playing',
  [State.Paused]: 'paused',
  [State.Stopped]: 'paused',
  [State.Ended]: 'ended',
  [State.Error]: 'error',
};

const REMOTE_CONTROL_BY_EVENT = {
  [Event.RemotePlay]: 'play',
  [Event.RemotePause]: 'pause',
  [Event.RemoteStop]: 'pause',
  [Event.RemoteNext]: 'next',
  [Event.RemotePrevious]: 'previous',
};

const callPlatform = createPlatformCaller();

const isFinished = ({ status }) => status === 'ended' || status === 'error';

function createTrack({ url, title, artist, artworkUrl }) {
  // The iOS module force-casts `artwork` to a string, so an absent one must be omitted.
  return artworkUrl ? { url, title, artist, artwork: artworkUrl } : { url, title, artist };
}

export function createPreviewPlayer() {
  const playbackEvents = createEmitter();
  const remoteControls = createEmitter();
  let isPlayerSetUp = false;
  let lastOperation = Promise.resolve();
  // The latest `playPreview` request: `{ preview, isLoaded, status, positionMs, durationMs }`.
  let playback = null;

  function updatePlayback(changes) {
    const { preview, status, positionMs, durationMs } = Object.assign(playback, changes);
    playbackEvents.emit({ songId: preview.songId, status, positionMs, durationMs });
  }

  // Native calls must not overlap: Android's `reset` clears the queue 300 ms after it starts.
  function enqueueOperation(methodName, performOperation) {
    const parameters = playback ? { songId: playback.preview.songId } : {};
    const operation = lastOperation.then(() =>
      callPlatform(methodName, parameters, performOperation),
    );
    lastOperation = operation.catch(() => {});
    return operation;
  }

  async function loadAndPlay(request) {
    if (!isPlayerSetUp) {
      await setUpTrackPlayer();
      isPlayerSetUp = true;
    }
    // Silences the previous song even if `load` fails, and keeps a superseded one from starting.
    await TrackPlayer.pause();
    await TrackPlayer.load(createTrack(request.preview));
    request.isLoaded = true;
    if (request === playback && request.status !== 'paused') {
      await TrackPlayer.play();
    }
  }

  function playPreview(preview) {
    const request = { preview, isLoaded: false };
    playback = request;
    const operation = enqueueOperation('playPreview', async () => {
      if (request !== playback) {
        return;
      }
      try {
        await loadAndPlay(request);
      } catch (error) {
        if (request === playback) {
          updatePlayback({ status: 'error' });
          throw error;
        }
      }
    });
    updatePlayback({ status: 'loading', positionMs: 0, durationMs: MAX_PREVIEW_DURATION_MS });
    return operation;
  }

  /** Enqueues `controlPlayer` for the current preview; it is skipped once another replaces it. */
  function enqueueControl(methodName, controlPlayer) {
    const request = playback;
    return enqueueOperation(methodName, async () => {
      if (request === playback && request.isLoaded) {
        await controlPlayer();
      }
    });
  }

  async function pauseWithStatus(changes) {
    if (playback && !isFinished(playback)) {
      const operation = enqueueControl('pausePreview', () => TrackPlayer.pause());
      updatePlayback(changes);
      await operation;
    }
  }

  const pausePreview = () => pauseWithStatus({ status: 'paused' });

  async function resumePreview() {
    if (playback && isFinished(playback)) {
      await playPreview(playback.preview);
    } else if (playback?.status === 'paused') {
      await enqueueControl('resumePreview', () => TrackPlayer.play());
    }
  }

  function stopPreview() {
    playback = null;
    return enqueueOperation('stopPreview', async () => {
      // Only an empty queue releases the audio session and the lock screen to the music app.
      if (isPlayerSetUp && playback === null) {
        await TrackPlayer.reset();
      }
    });
  }

  // Player events name no track, so those before the current `load` belong to the previous song.
  function addPlaybackListener(eventName, listener) {
    TrackPlayer.addEventListener(eventName, event => {
      if (playback?.isLoaded && !isFinished(playback)) {
        listener(event);
      }
    });
  }

  addPlaybackListener(Event.PlaybackState, ({ state }) => {
    const status = STATUS_BY_PLAYER_STATE[state];
    if (status && status !== playback.status) {
      updatePlayback({ status });
    }
  });

  addPlaybackListener(Event.PlaybackProgressUpdated, ({ position, duration }) => {
    const positionMs = Math.round(position * 1000);
    const durationMs = Math.min(
      duration > 0 ? Math.round(duration * 1000) : Infinity,
      MAX_PREVIEW_DURATION_MS,
    );
    if (playback.status !== 'playing') {
      return;
    }
    if (positionMs < MAX_PREVIEW_DURATION_MS) {
      updatePlayback({ positionMs, durationMs });
    } else {
      // On Android the URL is the whole file, which would play on.
      pauseWithStatus({ status: 'ended', positionMs: durationMs, durationMs });
    }
  });

  TrackPlayer.addEventListener(Event.RemoteDuck, ({ paused }) => {
    if (paused) {
      pausePreview();
    }
  });

  Object.entries(REMOTE_CONTROL_BY_EVENT).forEach(([eventName, control]) => {
    TrackPlayer.addEventListener(eventName, () => remoteControls.emit(control));
  });

  TrackPlayer.addEventListener(Event.RemotePlayPause, () => {
    remoteControls.emit(isPreviewActive(playback?.status) ? 'pause' : 'play');
  });

  return {
    playPreview,
    pausePreview,
    resumePreview,
    stopPreview,
    subscribeToPlayback: playbackEvents.subscribe,
    subscribeToRemoteControls: remoteControls.subscribe,
  };
}
