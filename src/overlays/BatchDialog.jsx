import { useSelector } from 'react-redux';
import { formatCount, formatInteger } from '../domain/formatting/formatNumbers';
import { DECISION_LABELS } from '../domain/formatting/songLabels';
import { selectSortOutPlaylistName } from '../store/settings/settingsSlice';
import { Dialog } from './Dialog';

function AllowanceDialog({ prompt, onApplyPartially, onGoPro, onClose }) {
  const { isVisible, type, result } = prompt;
  const { allowedCount, requestedCount } = result;
  const verb = DECISION_LABELS[type];
  const firstSongs = allowedCount === 1 ? 'the first song' : `the first ${allowedCount}`;
  return (
    <Dialog
      isVisible={isVisible}
      onClose={onClose}
      icon="clock"
      title={`${formatCount(allowedCount, 'action')} left today`}
      message={`This takes ${formatInteger(requestedCount)} actions, one for each song. ${verb} ${firstSongs} now, or go Pro for no daily limit.`}
      actions={[
        { label: `${verb} ${firstSongs}`, onPress: onApplyPartially, testID: 'confirm-button' },
        { label: 'Go Pro', variant: 'secondary', onPress: onGoPro, testID: 'go-pro-button' },
        { label: 'Cancel', onPress: onClose },
      ]}
      testID="allowance-dialog"
    />
  );
}

function LockedSongsDialog({ prompt, onAcknowledge }) {
  const { isVisible, type, result } = prompt;
  const { lockedCount } = result;
  const playlistName = useSelector(selectSortOutPlaylistName);
  const [subject, object] = lockedCount === 1 ? ['It is', 'it'] : ['They are', 'them'];
  const verb = DECISION_LABELS[type].toLowerCase();
  return (
    <Dialog
      isVisible={isVisible}
      onClose={onAcknowledge}
      icon="playlist"
      title={`Skipped ${formatCount(lockedCount, 'song')}`}
      message={`${subject} already in your “${playlistName}” playlist. To ${verb} ${object}, first take ${object} out of that playlist in your music app, then choose “Sort this song again” in History.`}
      actions={[{ label: 'OK', onPress: onAcknowledge }]}
      testID="locked-songs-dialog"
    />
  );
}

/** Shows the `prompt` of `useListActions`: a batch is over the allowance, or it skipped songs. */
export function BatchDialog(props) {
  if (!props.prompt) {
    return null;
  }
  return props.prompt.kind === 'allowance' ? (
    <AllowanceDialog {...props} />
  ) : (
    <LockedSongsDialog {...props} />
  );
}
