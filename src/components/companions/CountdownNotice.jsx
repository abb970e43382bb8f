import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { getTitleLabel } from '../../domain/formatting/songLabels';
import { getRemainingDelayMs, REMOTE_UNDO_WINDOW_MS } from '../../domain/remote/commandTiming';
import { PENDING_LABELS } from '../../domain/remote/replies';
import { useServices } from '../../hooks/useServices';
import { FIXED_BAR_MAX_FONT_SCALE, radii, spacing, useTheme } from '../../theme';
import { AppText, Button, FadeInView, ProgressRing } from '../ui';

const TICK_INTERVAL_MS = 200;
const ORIGIN_LABELS = { watch: 'your watch', desktop: 'your Mac' };

function useRemainingDelayMs(pendingRemote) {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(clock.getCurrentTime);
  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(clock.getCurrentTime()), TICK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [clock]);
  return getRemainingDelayMs(pendingRemote, currentTime);
}

/** Shows nothing for a command that applies on arrival. */
export function CountdownNotice({ pendingRemote, onUndo }) {
  const { colors } = useTheme();
  const remainingMs = useRemainingDelayMs(pendingRemote);
  const isCountingDown = remainingMs > 0;
  const title = getTitleLabel(pendingRemote.song);
  const action = `${PENDING_LABELS[pendingRemote.type]} from ${ORIGIN_LABELS[pendingRemote.origin]}`;

  useEffect(() => {
    if (isCountingDown) {
      AccessibilityInfo.announceForAccessibility(`${action}: ${title}`);
    }
  }, [action, isCountingDown, title]);

  if (!isCountingDown) {
    return null;
  }
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  };
  return (
    <FadeInView style={[styles.notice, surfaceStyle]} testID="remote-countdown">
      <View aria-hidden>
        <ProgressRing progress={remainingMs / REMOTE_UNDO_WINDOW_MS} size={36} strokeWidth={3}>
          <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
            {Math.ceil(remainingMs / 1000)}
          </AppText>
        </ProgressRing>
      </View>
      <View accessible style={styles.texts}>
        <AppText variant="row" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {action}
        </AppText>
      </View>
      <Button variant="text" label="Undo" onPress={onUndo} testID="remote-undo-button" />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.swipeCard,
  },
  texts: { flex: 1, paddingLeft: spacing.xs },
});
