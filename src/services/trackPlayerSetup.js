import { Platform } from 'react-native';
import TrackPlayer, { AppKilledPlaybackBehavior, Capability } from 'react-native-track-player';

const PROGRESS_INTERVAL_SECONDS = 0.25;

export async function setUpTrackPlayer() {
  try {
    // On iOS this option restarts playback after a phone call, even that of a paused preview.
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: Platform.OS === 'android' });
  } catch (error) {
    // The native player outlives a JavaScript reload and a setup that failed further down.
    if (error.code !== 'player_already_initialized') {
      throw error;
    }
  }
  await TrackPlayer.updateOptions({
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.SkipToNext,
      Capability.SkipToPrevious,
    ],
    progressUpdateEventInterval: PROGRESS_INTERVAL_SECONDS,
    android: {
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.StopPlaybackAndRemoveNotification,
    },
  });
}

/** Android's media service starts this task. It has no work: `createPreviewPlayer` listens. */
export function registerPlaybackService() {
  TrackPlayer.registerPlaybackService(() => async () => {});
}
