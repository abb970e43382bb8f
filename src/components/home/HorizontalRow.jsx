import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

/** Scrolls sideways to the screen's edges while its first item lines up with the page margin. */
export function HorizontalRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.screen },
});
