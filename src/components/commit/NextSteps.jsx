import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import { formatGigabytes } from '../../domain/formatting/formatNumbers';
import { getBytesStillInLibrary } from '../../domain/stats/getBytesStillInLibrary';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { selectCapabilities } from '../../store/app/appSelectors';
import { selectDecisionTotals, selectLedger } from '../../store/decisions/decisionSelectors';
import { selectLibrary } from '../../store/library/librarySelectors';
import { ListGroup, ListItem } from '../ui';

const DELETE_INSTRUCTIONS = {
  appleMusic: name => `In Music, open “${name}”, hold a song and choose Delete from Library.`,
  deviceFiles: name => `In your music app, open “${name}” and delete its songs from the phone.`,
};

function useStorageNote() {
  const ledger = useSelector(selectLedger);
  const library = useSelector(selectLibrary);
  const { freedBytes, estimatedSizeCount } = useSelector(selectDecisionTotals);
  const { value: remainingBytes } = useAsyncResult(
    useCallback(() => getBytesStillInLibrary(ledger, library), [ledger, library]),
  );
  if (remainingBytes === undefined) {
    return null;
  }
  return (
    `Of the ${formatGigabytes(freedBytes)} GB you’ve sorted out, ` +
    `${formatGigabytes(remainingBytes)} GB is still in your library.` +
    (estimatedSizeCount > 0 ? ' Sizes are estimated from song length.' : '')
  );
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
        subtitle="Remove the song from that playlist, then put it back from History, in Stats."
      />
    </ListGroup>
  );
}
