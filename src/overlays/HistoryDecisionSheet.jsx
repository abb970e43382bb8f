import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getLibraryNote, getOriginLabel } from '../components/history/historyLabels';
import { SongArtwork } from '../components/song/SongArtwork';
import { AppText, Banner, Button, Divider, useSnackbar } from '../components/ui';
import { isInSortOutPlaylist, NOT_IN_LIBRARY } from '../domain/decisions/decision';
import { formatDate } from '../domain/formatting/formatDates';
import { formatSongSize, UNKNOWN_LABEL } from '../domain/formatting/formatSongFacts';
import {
  DECIDED_LABELS,
  getAlbumLabel,
  getArtistLabel,
  getTitleLabel,
} from '../domain/formatting/songLabels';
import { reopenDecision } from '../store/decisions/editDecisions';
import { selectSongById } from '../store/library/librarySelectors';
import { radii, spacing } from '../theme';
import { Sheet } from './Sheet';

// `saveFailed` is absent because it already shows a dialog.
const REFUSAL_MESSAGES = {
  stillInPlaylist:
    'This song is still in your sort-out playlist. Take it out in your music app, then try again.',
  unreachable: 'The playlist couldn’t be checked. Try again in a moment.',
  notInLibrary: 'This song is no longer in your library.',
};

function getExplanation(decision, song) {
  if (!song) {
    return decision.error === NOT_IN_LIBRARY
      ? 'This song wasn’t in your library, so it wasn’t added to the playlist or to the GB freed.'
      : 'This song has left your library. It still counts in your stats.';
  }
  return isInSortOutPlaylist(decision)
    ? 'Changed your mind? First take the song out of the playlist in your music app. Its size then comes off your GB freed.'
    : 'Changed your mind? The song can go back among those still to sort.';
}

function Fact({ label, value }) {
  return (
    <View accessible style={styles.fact}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </View>
  );
}

function ReopenButton({ songId, explanation, onReopened }) {
  const dispatch = useDispatch();
  const [status, setStatus] = useState('idle');

  async function handlePress() {
    setStatus('checking');
    const result = await dispatch(reopenDecision(songId));
    setStatus(result.status);
    if (result.status === 'reopened') {
      onReopened();
    }
  }

  return (
    <>
      {REFUSAL_MESSAGES[status] ? (
        <Banner tone="warning" message={REFUSAL_MESSAGES[status]} testID="reopen-refusal" />
      ) : (
        explanation
      )}
      <Button
        icon="undo"
        label="Sort this song again"
        isLoading={status === 'checking'}
        onPress={handlePress}
        testID="reopen-button"
      />
    </>
  );
}

function DecisionDetails({ decision, onReopened }) {
  const { songId, songSnapshot } = decision;
  const song = useSelector(state => selectSongById(state, songId));
  const explanation = <AppText color="textSecondary">{getExplanation(decision, song)}</AppText>;

  return (
    <View style={styles.details}>
      <View style={styles.song}>
        <SongArtwork song={song} snapshot={songSnapshot} size={72} radius={radii.artwork} />
        <View accessible style={styles.titles}>
          <AppText variant="block">{getTitleLabel(songSnapshot)}</AppText>
          <AppText color="textSecondary">{getArtistLabel(songSnapshot)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {getAlbumLabel(songSnapshot)}
          </AppText>
        </View>
      </View>
      <View style={styles.facts}>
        <Fact
          label="Date"
          value={decision.isRestored ? UNKNOWN_LABEL : formatDate(decision.createdAt)}
        />
        <Fact label="Decided" value={getOriginLabel(decision)} />
        <Fact label="Size" value={formatSongSize(songSnapshot)} />
        <Fact label="Status" value={getLibraryNote(decision, song) ?? 'In library'} />
      </View>
      <Divider />
      {song ? (
        <ReopenButton songId={songId} explanation={explanation} onReopened={onReopened} />
      ) : (
        explanation
      )}
    </View>
  );
}

export function HistoryDecisionSheet({ decision, isVisible, onClose }) {
  const { showSnackbar } = useSnackbar();

  function handleReopened() {
    onClose();
    showSnackbar({ message: 'The song is back among those still to sort.' });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={DECIDED_LABELS[decision?.type]}
      actionLabel="Done"
      onAction={onClose}
      testID="history-sheet"
    >
      {decision && (
        <DecisionDetails key={decision.id} decision={decision} onReopened={handleReopened} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg },
  song: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  titles: { flex: 1 },
  facts: { gap: spacing.sm },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
