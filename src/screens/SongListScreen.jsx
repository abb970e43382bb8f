import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useFloatingBarOffsets } from '../components/navigation';
import { BATCH_BAR_CLEARANCE, BatchActionBar } from '../components/songList/BatchActionBar';
import { getListSummary } from '../components/songList/getListSummary';
import { ListHeading } from '../components/songList/ListHeading';
import { LockedSongList } from '../components/songList/LockedSongList';
import { SelectAllButton } from '../components/songList/SelectAllButton';
import { SongListEmptyState } from '../components/songList/SongListEmptyState';
import { SongListRow } from '../components/songList/SongListRow';
import { SongListTools } from '../components/songList/SongListTools';
import { useListActions } from '../components/songList/useListActions';
import { useSongList } from '../components/songList/useSongList';
import { useSongSelection } from '../components/songList/useSongSelection';
import { VirtualSongList } from '../components/songList/VirtualSongList';
import { EdgeFade, Screen, ScreenHeader } from '../components/ui';
import { getSourceTitle } from '../domain/formatting/getSourceTitle';
import { BOOKMARKS_SOURCE, isSameSource } from '../domain/library/songSources';
import { useStopPreviewOnBlur } from '../hooks/useStopPreviewOnBlur';
import { BatchDialog } from '../overlays/BatchDialog';
import { useSongListSheets } from '../overlays/useSongListSheets';
import { selectLibrary } from '../store/library/librarySelectors';
import { spacing, typography } from '../theme';

const TITLE_HEIGHT = typography.screenTitle.lineHeight;

function SongListContent({ source, filter, focusesSearch, openFacet, onBack }) {
  const { tabBarBottom: barBottom } = useFloatingBarOffsets();
  const library = useSelector(selectLibrary);
  const list = useSongList(source, filter);
  const { songList, criteria } = list;
  const selection = useSongSelection(songList);
  const actions = useListActions(source, selection);
  const { sheets, openFilterSheet, openSortSheet } = useSongListSheets(list, openFacet);
  const [isTitleHidden, setIsTitleHidden] = useState(false);
  useStopPreviewOnBlur();

  const title = getSourceTitle(library, source);
  const hasSongs = songList?.songIndexes.length > 0;
  const isSourceEmpty = songList?.sourceIndexes.length === 0;
  const isBookmarkList = isSameSource(source, BOOKMARKS_SOURCE);

  if (songList === null) {
    return (
      <Screen>
        <ScreenHeader onBack={onBack} />
        <LockedSongList source={source} title={title} />
      </Screen>
    );
  }

  const header = (
    <View style={styles.header}>
      <ListHeading
        title={title}
        summary={getListSummary({ library, source, songList })}
        onSwipe={hasSongs && (() => actions.swipeSongs(songList))}
      />
      {!isSourceEmpty && (
        <SongListTools
          list={list}
          focusesSearch={focusesSearch}
          hasReviewedToggle={!isBookmarkList}
          onFilter={openFilterSheet}
          onSort={openSortSheet}
        />
      )}
    </View>
  );

  return (
    <Screen edges={['top']} testID="song-list-screen">
      <ScreenHeader onBack={onBack} title={isTitleHidden && title}>
        {hasSongs && <SelectAllButton selection={selection} />}
      </ScreenHeader>
      <VirtualSongList
        songList={songList}
        selection={selection}
        renderRow={rowProps => (
          <SongListRow
            status={songList.statuses[rowProps.songIndex]}
            orderKey={criteria.order.key}
            {...rowProps}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<SongListEmptyState list={list} hasReviewedToggle={!isBookmarkList} />}
        onScroll={event => setIsTitleHidden(event.nativeEvent.contentOffset.y > TITLE_HEIGHT)}
        contentContainerStyle={{ paddingBottom: barBottom + BATCH_BAR_CLEARANCE }}
      />
      <EdgeFade edge="bottom" height={barBottom + spacing.xxl} />
      <BatchActionBar
        selection={selection}
        actions={actions}
        isBookmarkList={isBookmarkList}
        bottom={barBottom}
      />
      <BatchDialog {...actions.dialogProps} />
      {sheets}
    </Screen>
  );
}

export function SongListScreen({ navigation, route }) {
  // Navigating to this screen while it is in the stack changes its parameters, which starts a new list.
  return (
    <SongListContent
      key={JSON.stringify(route.params)}
      {...route.params}
      onBack={() => navigation.goBack()}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
