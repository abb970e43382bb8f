import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { selectUnconfirmedCount } from '../../store/decisions/decisionSelectors';
import { selectSettings } from '../../store/settings/settingsSlice';
import { FIXED_BAR_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, BottomBar, Button, EdgeFade } from '../ui';

const FADE_HEIGHT = 24;

export function CommitBar({ sortOutCount, onCommit }) {
  const unconfirmedCount = useSelector(selectUnconfirmedCount);
  const { sortOutPlaylistName } = useSelector(selectSettings);
  if (unconfirmedCount === 0) {
    return null;
  }
  const countLabel = formatCount(sortOutCount, 'song goes', 'songs go');

  return (
    <BottomBar style={styles.bar}>
      <EdgeFade edge="bottom" height={FADE_HEIGHT} style={styles.fade} />
      <Button
        label={`Commit ${formatCount(unconfirmedCount, 'decision')}`}
        onPress={onCommit}
        testID="commit-button"
      />
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
      >
        {sortOutCount > 0
          ? `${countLabel} to “${sortOutPlaylistName}”. Nothing is deleted.`
          : 'Your library stays exactly as it is.'}
      </AppText>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 10, paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  fade: { top: -FADE_HEIGHT, bottom: undefined },
});
