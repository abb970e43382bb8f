import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';
import { BottomBar, EdgeFade } from '../ui';

// Above this scale a pinned footer would leave no room for the content.
const MAX_PINNED_FONT_SCALE = 1.35;

/** Scrolls `children` above `footer`, which stays in view unless the text is very large. */
export function FooterLayout({ footer, children }) {
  const isPinned = useWindowDimensions().fontScale <= MAX_PINNED_FONT_SCALE;
  const footerView = <View style={styles.footer}>{footer}</View>;

  return (
    <>
      <View style={styles.body}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
          <View style={styles.content}>{children}</View>
          {!isPinned && footerView}
        </ScrollView>
        {isPinned && <EdgeFade edge="bottom" height={spacing.lg} />}
      </View>
      {isPinned && <BottomBar>{footerView}</BottomBar>}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
