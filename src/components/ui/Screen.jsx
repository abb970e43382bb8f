import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useTheme } from '../../theme';

export function useScreenBottomPadding() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** Tab screens pass `edges={[]}`: their content scrolls beneath the floating bars. */
export function Screen({ edges = ['top', 'bottom'], backdrop, style, children, ...viewProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = useScreenBottomPadding();
  const screenStyle = {
    backgroundColor: colors.background,
    paddingTop: edges.includes('top') ? Math.max(insets.top, spacing.sm) : 0,
    paddingBottom: edges.includes('bottom') ? bottomPadding : 0,
  };

  return (
    <View style={[styles.screen, screenStyle, style]} {...viewProps}>
      {backdrop}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
