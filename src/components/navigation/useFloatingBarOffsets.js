import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, spacing } from '../../theme';

/** Returns the floating bars' distances from the window's top and bottom edges. */
export function useFloatingBarOffsets() {
  const insets = useSafeAreaInsets();
  const headerTop = Math.max(insets.top, spacing.sm) + spacing.xs;
  const tabBarBottom = Math.max(insets.bottom, layout.floatingInset);
  return {
    headerTop,
    headerBottom: headerTop + layout.headerHeight,
    tabBarBottom,
    tabBarTop: tabBarBottom + layout.tabBarHeight,
  };
}
