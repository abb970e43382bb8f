import { formatPlayCount } from '../../domain/formatting/formatSongFacts';
import {
  DECISION_LABELS,
  getArtistLabel,
  getTitleLabel,
  joinLabels,
} from '../../domain/formatting/songLabels';
import { DECISION_STYLES } from '../songList/decisionStyles';
import { SelectableSongRow } from '../songList/SelectableSongRow';
import { Button, IconButton } from '../ui';

const DECISION_TYPES = ['sortOut', 'keep'];

/** Its own buttons give way to the batch actions while `isSelecting`. */
export function BookmarkRow({ actions, isSelecting, ...rowProps }) {
  const { song } = rowProps;
  const removeButton = (
    <Button
      variant="text"
      size="small"
      icon="minus"
      label="Remove"
      aria-label={`Remove the bookmark of ${getTitleLabel(song)}`}
      onPress={() => actions.removeBookmarks([song])}
      testID="remove-bookmark-button"
    />
  );

  return (
    <SelectableSongRow
      subtitle={joinLabels(getArtistLabel(song), formatPlayCount(song))}
      previewAction={removeButton}
      {...rowProps}
    >
      {!isSelecting &&
        DECISION_TYPES.map(type => (
          <IconButton
            key={type}
            {...DECISION_STYLES[type]}
            iconSize={19}
            label={`${DECISION_LABELS[type]} ${getTitleLabel(song)}`}
            onPress={() => actions.decideSongs([song], type)}
            testID={`${type}-bookmark-button`}
          />
        ))}
    </SelectableSongRow>
  );
}
