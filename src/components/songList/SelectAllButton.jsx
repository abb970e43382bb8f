import { StyleSheet } from 'react-native';
import { centeredTouchTarget, FIXED_BAR_MAX_FONT_SCALE, spacing } from '../../theme';
import { AppText, PressableScale } from '../ui';

export function SelectAllButton({ selection, style }) {
  return (
    <PressableScale
      onPress={selection.toggleAll}
      style={[styles.button, style]}
      testID="select-all-button"
    >
      <AppText variant="row" color="accentStrong" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
        {selection.isAllSelected ? 'Deselect all' : 'Select all'}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { ...centeredTouchTarget, paddingHorizontal: spacing.md },
});
