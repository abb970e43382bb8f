import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { FIXED_SCROLL_POSITION } from '../ui';

// FlashList lays out every item that it is given in one task, so a long list arrives in pages.
const PAGE_SIZE = 500;

const NO_SONG_INDEXES = [];

/** `renderRow(rowProps)` returns a SelectableSongRow, or a component that wraps one. */
export function VirtualSongList({ songList, selection, renderRow, ...listProps }) {
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const songIndexes = songList?.songIndexes ?? NO_SONG_INDEXES;
  const data = useMemo(() => songIndexes.slice(0, rowLimit), [songIndexes, rowLimit]);

  const renderItem = ({ item: songIndex }) =>
    renderRow({
      song: songList.songs[songIndex],
      songIndex,
      isSelected: selection.isSongSelected(songIndex),
      onChangeSelection: selection.changeSelection,
    });

  return (
    <FlashList
      data={data}
      renderItem={renderItem}
      keyExtractor={String}
      onEndReached={() => setRowLimit(data.length + PAGE_SIZE)}
      onEndReachedThreshold={4}
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      testID="song-list"
      {...listProps}
    />
  );
}
