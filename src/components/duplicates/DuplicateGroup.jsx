import { minBy } from 'lodash-es';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getVersionLabel } from '../../domain/duplicates/parseTitle';
import { formatCount, formatInteger } from '../../domain/formatting/formatNumbers';
import { getArtistLabel, getTitleLabel, joinLabels } from '../../domain/formatting/songLabels';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectCapabilities } from '../../store/app/appSelectors';
import { createComparisonSelector } from '../../store/duplicates/duplicateSelectors';
import { spacing } from '../../theme';
import { AppText, Button } from '../ui';
import { CopyCard } from './CopyCard';
import { formatCopyCount, listFacts } from './copyLabels';
import { CopyRow } from './CopyRow';
import { PreviewStoreLink } from './PreviewStoreLink';

/** Returns `getLabel(song)`: what sets a song apart from the others and from `headingSong`. */
function createVersionLabeler(songs, headingSong, isIdentical) {
  const haveSameTitle = songs.every(song => song.title === headingSong.title);
  const hasVersionTags = !isIdentical && songs.some(song => getVersionLabel(song.title));

  function getTitleDifference(song) {
    const untaggedLabel = hasVersionTags ? 'Standard version' : null;
    const ownTitle = song.title === headingSong.title ? null : getTitleLabel(song);
    return getVersionLabel(song.title) ?? ownTitle ?? untaggedLabel;
  }

  return song =>
    joinLabels(
      !haveSameTitle && getTitleDifference(song),
      song.artist !== headingSong.artist && getArtistLabel(song),
    );
}

function formatKindLabel(isIdentical, copyCount) {
  if (!isIdentical) {
    return formatCount(copyCount, 'version');
  }
  return copyCount > 2 ? formatCopyCount(copyCount) : 'same recording';
}

export const DuplicateGroup = memo(function DuplicateGroup({ group, onKeepOne, onKeepAll }) {
  const capabilities = useSelector(selectCapabilities);
  const comparison = useFocusedSelector(useMemo(() => createComparisonSelector(group), [group]));
  if (!comparison) {
    return null;
  }
  const { copies, bestSongId, bestReason } = comparison;
  const songs = copies.map(copy => copy.song);
  const isIdentical = group.matchKind === 'identical';
  const facts = listFacts(copies, capabilities);
  // The shortest title is the one without a version tag.
  const headingSong = minBy(songs, song => song.title.length || Infinity);
  const title = getTitleLabel(headingSong);
  const getCopyLabel = createVersionLabeler(songs, headingSong, isIdentical);
  const keepAllLabel = songs.length === 2 ? 'Keep both' : `Keep all ${formatInteger(songs.length)}`;

  const renderCopy = (copy, width) => (
    <CopyCard
      key={copy.song.id}
      copy={copy}
      facts={facts}
      versionLabel={getCopyLabel(copy.song)}
      bestReason={copy.song.id === bestSongId ? bestReason : null}
      isIdentical={isIdentical}
      width={width}
      onKeep={keepSongId => onKeepOne(copies, keepSongId)}
    />
  );

  return (
    <View style={styles.group} testID={`${group.matchKind}-group`}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText role="heading" variant="section" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {joinLabels(getArtistLabel(headingSong), formatKindLabel(isIdentical, songs.length))}
          </AppText>
        </View>
        <PreviewStoreLink songs={songs} />
      </View>
      <CopyRow copies={copies} renderCopy={renderCopy} />
      <Button
        variant="text"
        label={keepAllLabel}
        aria-label={`${keepAllLabel}: ${title}`}
        onPress={() => onKeepAll(copies)}
        style={styles.keepAll}
        testID="keep-all-button"
      />
    </View>
  );
});

const styles = StyleSheet.create({
  group: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.lg,
    paddingBottom: 10,
  },
  titles: { flex: 1 },
  keepAll: { alignSelf: 'center', marginTop: spacing.xs },
});
