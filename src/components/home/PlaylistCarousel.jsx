import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatCount,
  formatInteger,
  formatUnreviewedCount,
} from '../../domain/formatting/formatNumbers';
import { getPlaylistTitle } from '../../domain/formatting/getSourceTitle';
import { spacing } from '../../theme';
import { SongArtwork } from '../song/SongArtwork';
import { AppText, Card, IconBadge, SectionHeader } from '../ui';
import { useSourcePressHandlers } from './useSourcePressHandlers';

const COVER_SIZE = 46;

function getStatusLabel({ songCount, unreviewedCount, missingSongCount }) {
  const countLabel = songCount === 0 ? 'No songs' : formatUnreviewedCount(unreviewedCount);
  return missingSongCount > 0
    ? `${countLabel} · ${formatInteger(missingSongCount)} not in library`
    : countLabel;
}

const PlaylistTile = memo(function PlaylistTile({ playlist }) {
  const pressHandlers = useSourcePressHandlers({ type: 'playlist', key: playlist.id });
  const [coverSong] = playlist.coverSongs;

  return (
    <Card {...pressHandlers} style={styles.tile} testID="playlist-tile">
      {coverSong ? (
        <SongArtwork song={coverSong} size={COVER_SIZE} radius={10} />
      ) : (
        <IconBadge icon="playlist" size={COVER_SIZE} />
      )}
      <View style={styles.texts}>
        <AppText variant="row" numberOfLines={1}>
          {getPlaylistTitle(playlist)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {getStatusLabel(playlist)}
        </AppText>
      </View>
    </Card>
  );
});

export function PlaylistCarousel({ playlists }) {
  if (playlists.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader
        title="Playlists"
        variant="block"
        detail={formatCount(playlists.length, 'playlist')}
        style={styles.header}
      />
      <FlashList
        horizontal
        data={playlists}
        keyExtractor={playlist => playlist.id}
        renderItem={({ item }) => <PlaylistTile playlist={item} />}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  header: { paddingHorizontal: spacing.screen },
  content: { paddingLeft: spacing.screen, paddingRight: spacing.screen - spacing.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginRight: spacing.sm,
    padding: 7,
    paddingRight: 14,
  },
  texts: { minWidth: 64, maxWidth: 190 },
});
