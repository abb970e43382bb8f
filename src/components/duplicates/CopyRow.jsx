import { clamp } from 'lodash-es';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme';

const CARD_GAP = 10;
const MIN_CARD_WIDTH = 133;
const MAX_CARD_WIDTH = 220;

// How much of a third card shows, as the cue that the row scrolls.
const PEEK_WIDTH = 26;

// Above this font scale, the facts of two cards do not fit side by side.
const MAX_PAIRED_FONT_SCALE = 1.3;

/** Lays out `renderCopy(copy, width)` side by side, and scrolls when the cards do not fit. */
export function CopyRow({ copies, renderCopy }) {
  const { width, fontScale } = useWindowDimensions();
  const visibleCount = fontScale > MAX_PAIRED_FONT_SCALE ? 1 : 2;
  const isScrollable = copies.length > visibleCount;
  const rowWidth = width - 2 * spacing.screen - (isScrollable ? PEEK_WIDTH : 0);
  const fittingWidth = (rowWidth - CARD_GAP * (visibleCount - 1)) / visibleCount;
  const cardWidth = clamp(fittingWidth, MIN_CARD_WIDTH, MAX_CARD_WIDTH * fontScale);

  if (!isScrollable) {
    return <View style={styles.row}>{copies.map(copy => renderCopy(copy, cardWidth))}</View>;
  }
  return (
    <FlatList
      horizontal
      data={copies}
      keyExtractor={copy => copy.song.id}
      renderItem={({ item }) => renderCopy(item, cardWidth)}
      initialNumToRender={4}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: CARD_GAP, paddingHorizontal: spacing.screen },
});
