import { StyleSheet, View } from 'react-native';
import { layout, spacing, useIsNarrowWidth } from '../../theme';
import { AppText, EdgeFade, TranslucentPanel } from '../ui';
import { useFloatingBarOffsets } from './useFloatingBarOffsets';

/** Floats over its parent; render it after the scrolling content. `children` go on the right. */
export function FloatingHeader({ children, testID }) {
  const { headerTop, headerBottom } = useFloatingBarOffsets();
  const isNarrow = useIsNarrowWidth();

  return (
    <>
      <EdgeFade edge="top" height={headerBottom + spacing.lg} />
      <TranslucentPanel style={[styles.header, { top: headerTop }]} testID={testID}>
        <AppText
          variant="wordmark"
          aria-label="Tunesift"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={[styles.wordmark, isNarrow && styles.narrowWordmark]}
        >
          tunesift
        </AppText>
        <View style={styles.actions}>{children}</View>
      </TranslucentPanel>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: layout.floatingInset,
    right: layout.floatingInset,
    height: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  wordmark: { flex: 1 },
  narrowWordmark: { fontSize: 19 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
