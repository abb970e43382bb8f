import { memo } from 'react';
import { useSelector } from 'react-redux';
import { DECIDED_LABELS, getArtistLabel, joinLabels } from '../../domain/formatting/songLabels';
import { selectSongById } from '../../store/library/librarySelectors';
import { DECISION_STYLES } from '../song/decisionStyles';
import { SongListItem } from '../song/SongListItem';
import { getLibraryNote, getOriginLabel } from './historyLabels';

export const HistoryListItem = memo(function HistoryListItem({ decision, onPress }) {
  const { type, songId, songSnapshot } = decision;
  const song = useSelector(state => selectSongById(state, songId));
  const text = joinLabels(
    DECIDED_LABELS[type],
    getOriginLabel(decision),
    getLibraryNote(decision, song),
  );

  return (
    <SongListItem
      song={song}
      snapshot={songSnapshot}
      subtitle={getArtistLabel(songSnapshot)}
      note={{ icon: DECISION_STYLES[type].icon, color: type, text }}
      onPress={() => onPress(decision)}
      testID="history-item"
    />
  );
});
