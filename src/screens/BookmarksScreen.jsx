import { StyleSheet, View } from 'react-native';
import { BookmarkRow } from '../components/bookmarks/BookmarkRow';
import { useBookmarkList } from '../components/bookmarks/useBookmarkList';
import { useFloatingBarOffsets, useTabScreenPadding } from '../components/navigation';
import { BATCH_BAR_CLEARANCE, BatchActionBar } from '../components/songList/BatchActionBar';
import { ListHeading } from '../components/songList/ListHeading';
import { SelectAllButton } from '../components/songList/SelectAllButton';
import { SongListSkeleton } from '../components/songList/SongListSkeleton';
import { useListActions } from '../components/songList/useListActions';
import { useSongSelection } from '../components/songList/useSongSelection';
import { VirtualSongList } from '../components/songList/VirtualSongList';
import { AppText, EmptyState, Screen } from '../components/ui';
import { formatCount } from '../domain/formatting/formatNumbers';
import { BOOKMARKS_SOURCE } from '../domain/library/songSources';
import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useStopPreviewOnBlur } from '../hooks/useStopPreviewOnBlur';
import { BatchDialog } from '../overlays/BatchDialog';
import { spacing } from '../theme';

export function BookmarksScreen({ navigation }) {
  const { paddingTop, paddingBottom } = useTabScreenPadding();
  const { tabBarTop } = useFloatingBarOffsets();
  const songList = useBookmarkList();
  const selection = useSongSelection(songList);
  const actions = useListActions(BOOKMARKS_SOURCE, selection);
  const runSingleTap = useDoubleTapGuard();
  const songCount = songList?.songIndexes.length ?? 0;
  useStopPreviewOnBlur();

  const header = (
    <View style={styles.header}>
      <ListHeading
        title="Bookmarks"
        summary={songCount > 0 && `${formatCount(songCount, 'song')} for later`}
        onSwipe={songCount > 0 && (() => actions.swipeSongs(songList))}
      />
      {songCount > 0 && (
        <View style={styles.tools}>
          <AppText variant="caption" color="textSecondary" style={styles.hint}>
            Tap a song for a preview and more
          </AppText>
          <SelectAllButton selection={selection} style={styles.selectAll} />
        </View>
      )}
    </View>
  );

  const emptyState = (
    <EmptyState
      illustration="emptyBookmarks"
      title="No bookmarks yet"
      message="Not sure about a song? Tap Bookmark while you sort, and it waits here until you decide."
      actionLabel="Find songs to sort"
      onAction={() => navigation.navigate('Home')}
      style={styles.emptyState}
      testID="bookmarks-empty"
    />
  );

  return (
    <Screen edges={[]} testID="bookmarks-screen">
      <VirtualSongList
        songList={songList}
        selection={selection}
        renderRow={rowProps => (
          <BookmarkRow
            isSelecting={selection.selectedCount > 0}
            onDecide={(song, type) => runSingleTap(() => actions.decideSongs([song], type))}
            onRemove={song => actions.removeBookmarks([song])}
            {...rowProps}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={songList ? emptyState : <SongListSkeleton />}
        contentContainerStyle={{ paddingTop, paddingBottom: paddingBottom + BATCH_BAR_CLEARANCE }}
      />
      <BatchActionBar
        selection={selection}
        actions={actions}
        isBookmarkList
        bottom={tabBarTop + spacing.sm}
      />
      <BatchDialog {...actions.dialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen },
  tools: { flexDirection: 'row', alignItems: 'center' },
  hint: { flex: 1 },
  selectAll: { marginRight: -spacing.md },
  emptyState: { paddingTop: 0 },
});
