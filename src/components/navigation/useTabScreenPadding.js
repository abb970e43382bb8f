import { spacing } from '../../theme';
import { useFloatingBarOffsets } from './useFloatingBarOffsets';

/** Returns the content padding that lets a tab screen scroll clear of both floating bars. */
export function useTabScreenPadding() {
  const { headerBottom, tabBarTop } = useFloatingBarOffsets();
  return { paddingTop: headerBottom + spacing.xl, paddingBottom: tabBarTop + spacing.xxl };
}
