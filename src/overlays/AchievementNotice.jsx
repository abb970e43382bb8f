import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AchievementBadge } from '../components/achievements/AchievementBadge';
import { useFloatingBarOffsets } from '../components/navigation';
import { AppText, FadeInView } from '../components/ui';
import { useServices } from '../hooks/useServices';
import { selectHasAchievementNotice } from '../store/achievements/achievementSelectors';
import { takeUnannouncedAchievements } from '../store/achievements/achievementThunks';
import { FIXED_BAR_MAX_FONT_SCALE, layout, radii, spacing, useTheme } from '../theme';

export const ACHIEVEMENT_NOTICE_TIMEOUT_MS = 4500;

const MAX_BADGE_COUNT = 3;
const BADGE_OVERLAP = 18;
const TEXT_PROPS = {
  color: 'onInverse',
  numberOfLines: 1,
  maxFontSizeMultiplier: FIXED_BAR_MAX_FONT_SCALE,
};

function describeUnlocks(achievements) {
  const { length } = achievements;
  return {
    heading: length === 1 ? 'Achievement unlocked' : `${length} achievements unlocked`,
    titles: achievements.map(achievement => achievement.title).join(', '),
  };
}

/** Returns the achievements to show now. One unlocked in the background waits for the user's return. */
function useAnnouncedAchievements() {
  const dispatch = useDispatch();
  const { appLifecycle, clock } = useServices();
  const isForeground = useSyncExternalStore(
    appLifecycle.subscribeToChanges,
    appLifecycle.isForeground,
  );
  const hasNotice = useSelector(selectHasAchievementNotice);
  const [achievements, setAchievements] = useState([]);
  const canAnnounce = hasNotice && isForeground && achievements.length === 0;

  useEffect(() => {
    if (canAnnounce) {
      setAchievements(dispatch(takeUnannouncedAchievements()));
    }
  }, [canAnnounce, dispatch]);

  useEffect(() => {
    if (achievements.length === 0) {
      return undefined;
    }
    const { heading, titles } = describeUnlocks(achievements);
    AccessibilityInfo.announceForAccessibility(`${heading}: ${titles}`);
    return clock.startTimer(() => setAchievements([]), ACHIEVEMENT_NOTICE_TIMEOUT_MS);
  }, [achievements, clock]);

  return achievements;
}

export function AchievementNotice() {
  const { colors } = useTheme();
  const { headerBottom } = useFloatingBarOffsets();
  const achievements = useAnnouncedAchievements();
  if (achievements.length === 0) {
    return null;
  }
  const { heading, titles } = describeUnlocks(achievements);

  return (
    <FadeInView
      style={[styles.container, { top: headerBottom + spacing.sm }]}
      testID="achievement-notice"
    >
      <View style={[styles.capsule, { backgroundColor: colors.inverseSurface }]}>
        <View style={styles.badges}>
          {achievements.slice(-MAX_BADGE_COUNT).map(achievement => (
            <View key={achievement.key} style={styles.badge}>
              <AchievementBadge achievement={achievement} size={40} />
            </View>
          ))}
        </View>
        <View accessible style={styles.texts}>
          <AppText variant="label" {...TEXT_PROPS} color="accentOnInverse">
            {heading}
          </AppText>
          <AppText variant="row" {...TEXT_PROPS}>
            {titles}
          </AppText>
        </View>
      </View>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  // Touches pass through to the screen beneath, so the notice cannot interrupt a swipe.
  container: {
    position: 'absolute',
    left: layout.floatingInset,
    right: layout.floatingInset,
    pointerEvents: 'none',
  },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.headerHeight,
    paddingLeft: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
  },
  badges: { flexDirection: 'row', paddingRight: BADGE_OVERLAP },
  badge: { marginRight: -BADGE_OVERLAP },
  texts: { flex: 1 },
});
