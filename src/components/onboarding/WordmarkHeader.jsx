import { StyleSheet, View } from 'react-native';
import { FIXED_BAR_MAX_FONT_SCALE, layout, spacing } from '../../theme';
import { AppText } from '../ui';

export function WordmarkHeader({ children }) {
  return (
    <View style={styles.header}>
      <AppText variant="wordmark" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
        tunesift
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: layout.headerHeight,
    paddingLeft: spacing.screen,
    paddingRight: spacing.screen - spacing.sm,
  },
});
