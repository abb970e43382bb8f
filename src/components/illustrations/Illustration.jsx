import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLoopProgress } from '../../theme';
import * as companionScenes from './companionScenes';
import { CANVAS_HEIGHT, CANVAS_WIDTH, CanvasContext } from './Layer';
import * as onboardingScenes from './onboardingScenes';
import * as rewardScenes from './rewardScenes';
import * as stateScenes from './stateScenes';

const LOOP_PERIOD_MS = 7000;

export const SCENES = {
  swipe: onboardingScenes.SwipeScene,
  review: onboardingScenes.ReviewScene,
  privacy: onboardingScenes.PrivacyScene,
  permission: onboardingScenes.PermissionScene,
  subscription: onboardingScenes.SubscriptionScene,
  sync: onboardingScenes.SyncScene,
  loading: onboardingScenes.LoadingScene,
  emptyLibrary: stateScenes.EmptyLibraryScene,
  allSorted: stateScenes.AllSortedScene,
  emptyBookmarks: stateScenes.EmptyBookmarksScene,
  noResults: stateScenes.NoResultsScene,
  noDuplicates: stateScenes.NoDuplicatesScene,
  offline: stateScenes.OfflineScene,
  error: stateScenes.ErrorScene,
  history: stateScenes.HistoryScene,
  committed: rewardScenes.CommittedScene,
  celebration: rewardScenes.CelebrationScene,
  pro: rewardScenes.ProScene,
  voice: companionScenes.VoiceScene,
  watch: companionScenes.WatchScene,
  mac: companionScenes.MacScene,
};

/** `size` is the width; the height is five sixths of it. */
export const Illustration = memo(function Illustration({
  name,
  size = CANVAS_WIDTH,
  isAnimated = true,
  style,
  testID,
}) {
  const Scene = SCENES[name];
  const scale = size / CANVAS_WIDTH;
  const progress = useLoopProgress(LOOP_PERIOD_MS, isAnimated);
  const canvas = useMemo(() => ({ scale, progress }), [scale, progress]);

  return (
    <View
      aria-hidden
      style={[styles.canvas, { width: size, height: CANVAS_HEIGHT * scale }, style]}
      testID={testID}
    >
      <CanvasContext value={canvas}>
        <Scene />
      </CanvasContext>
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: { alignSelf: 'center', pointerEvents: 'none' },
});
