import { useSelector } from 'react-redux';
import { formatSize } from '../../domain/formatting/formatNumbers';
import { useBytesStillInLibrary } from '../../hooks/useBytesStillInLibrary';
import { selectCapabilities } from '../../store/app/appSelectors';
import { selectDecisionTotals } from '../../store/decisions/decisionSelectors';
import { ListGroup, ListItem } from '../ui';

const DELETE_INSTRUCTIONS = {
  appleMusic: name => `In Music, open “${name}”, hold a song and choose Delete from Library.`,
  deviceFiles: name => `In your music app, open “${name}” and delete its songs from the phone.`,
};

function useStorageNote() {
  const { freedBytes, estimatedSizeCount } = useSelector(selectDecisionTotals);
  const remainingBytes = useBytesStillInLibrary();
  if (remainingBytes === undefined) {
    return null;
  }
  const total = formatSize(freedBytes);
  const share =
    remainingBytes === freedBytes
      ? `All ${total}`
      : `${formatSize(remainingBytes)} of the ${total}`;
  const estimateNote = estimatedSizeCount > 0 ? ' Sizes are estimated from song length.' : '';
  return `${share} sorted out so far is still in your library.${estimateNote}`;
}

/** Explains that the playlist frees nothing by itself, and how to finish or go back. */
export function NextSteps({ playlistName }) {
  const { provider } = useSelector(selectCapabilities);
  return (
    <ListGroup footer={useStorageNote()}>
      <ListItem
        icon="storage"
        title="Free the space"
        subtitle={DELETE_INSTRUCTIONS[provider](playlistName)}
      />
      <ListItem
        icon="undo"
        title="Changed your mind?"
        subtitle="Remove the song from that playlist, then choose “Sort this song again” in History."
      />
    </ListGroup>
  );
}
