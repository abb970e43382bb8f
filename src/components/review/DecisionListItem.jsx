import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { canUndo, NOT_IN_LIBRARY } from '../../domain/decisions/decision';
import { formatPlayCount } from '../../domain/formatting/formatSongFacts';
import { getArtistLabel, getTitleLabel, joinLabels } from '../../domain/formatting/songLabels';
import { selectSongById } from '../../store/library/librarySelectors';
import { togglePreview } from '../../store/preview/previewThunks';
import { spacing } from '../../theme';
import { SongListItem } from '../song/SongListItem';
import { AppText, Button, IconButton } from '../ui';

// Below this width, in points at the user's font scale, the Change button would crowd out the title.
const MIN_WIDTH_FOR_LABEL = 350;

const WARNING_NOTES = {
  loved: { icon: 'heartFilled', text: 'Loved', color: 'accentStrong' },
  frequentlyPlayed: { icon: 'play', text: 'Played often', color: 'accentStrong' },
  lastCopy: { icon: 'copy', text: 'No copy kept', color: 'accentStrong' },
};

const FAILURE_REASONS = {
  [NOT_IN_LIBRARY]: 'No longer in your library',
  refused: 'Your library refused this song',
};

function getNote({ decision, song, warning }) {
  if (song && decision.state !== 'failed') {
    return WARNING_NOTES[warning];
  }
  const text = FAILURE_REASONS[song ? decision.error : NOT_IN_LIBRARY] ?? 'Couldn’t be added';
  return { icon: 'alert', text, color: 'error' };
}

function ChangeButton({ title, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const buttonProps = { 'aria-label': `Change ${title}`, onPress, testID: 'change-decision' };
  return width / fontScale < MIN_WIDTH_FOR_LABEL ? (
    <IconButton variant="outlined" icon="swap" {...buttonProps} />
  ) : (
    <Button variant="secondary" size="small" label="Change" {...buttonProps} />
  );
}

export const DecisionListItem = memo(function DecisionListItem({
  decision,
  warning,
  onChange,
  onUndo,
}) {
  const dispatch = useDispatch();
  const song = useSelector(state => selectSongById(state, decision.songId));
  const title = getTitleLabel(decision.songSnapshot);

  return (
    <SongListItem
      song={song}
      snapshot={decision.songSnapshot}
      subtitle={joinLabels(getArtistLabel(decision.songSnapshot), song && formatPlayCount(song))}
      note={getNote({ decision, song, warning })}
      onPress={song && (() => dispatch(togglePreview(song)))}
      accessibilityHint="Plays a preview"
      style={styles.row}
      testID="review-row"
    >
      {canUndo(decision) ? (
        <>
          {song && <ChangeButton title={title} onPress={() => onChange(decision)} />}
          <IconButton
            variant="outlined"
            icon={song ? 'undo' : 'close'}
            label={`${song ? 'Undo' : 'Dismiss'} ${title}`}
            onPress={() => onUndo(decision)}
            testID="undo-decision"
          />
        </>
      ) : (
        <AppText variant="caption" color="textSecondary">
          Sending…
        </AppText>
      )}
    </SongListItem>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingRight: spacing.screen - spacing.xs },
});
