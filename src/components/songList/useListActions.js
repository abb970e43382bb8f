import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { describeBatch } from '../../domain/songList/describeBatch';
import { useUndo } from '../../hooks/useUndo';
import { undoDecisions } from '../../store/decisions/editDecisions';
import { triggerHaptic } from '../../store/settings/settingsThunks';
import {
  decideListedSongs,
  removeListedBookmarks,
  restoreBookmarks,
} from '../../store/songList/songListThunks';
import { startSwipeSession } from '../../store/swipeSession/startSwipeSession';
import { useSnackbar } from '../ui';

const SLOW_BATCH_NOTICE_DELAY_MS = 400;

/**
 * The actions of a list of `songSource`. Songs that need no further action leave `selection`, the
 * result of `useSongSelection`. `dialogProps` go to `BatchDialog`.
 */
export function useListActions(songSource, selection) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  const runUndo = useUndo();
  const isDecidingRef = useRef(false);
  // A closed prompt keeps its content, which is still visible while the dialog fades out.
  const [prompt, setPrompt] = useState(null);

  const closePrompt = () => setPrompt(current => ({ ...current, isVisible: false }));
  const openPaywall = feature => navigation.navigate('Paywall', { feature });

  function undoBatch({ batchId, songIds, requestedCount }) {
    // The rest of a partial batch is still selected, so its undone songs are selected again.
    if (songIds.length < requestedCount) {
      selection.selectSongs(songIds);
    }
    runUndo(undoDecisions({ songIds, batchId }));
  }

  function showBatchSnackbar({ songs, type, result }) {
    const message = describeBatch({ songs, type, result });
    const undoAction = result.songIds.length > 0 && {
      actionLabel: 'Undo',
      onAction: () => undoBatch(result),
    };
    if (message) {
      showSnackbar({ message, ...undoAction });
    }
  }

  function reportBatch(batch) {
    const { songIds, requestedCount, lockedCount } = batch.result;
    dispatch(triggerHaptic(lockedCount > 0 ? 'warning' : 'success'));
    selection.deselectSongs(
      songIds.length < requestedCount ? songIds : batch.songs.map(song => song.id),
    );
    if (lockedCount > 0) {
      setPrompt({ kind: 'lockedSongs', isVisible: true, ...batch });
    } else {
      showBatchSnackbar(batch);
    }
  }

  async function decideSongs(songs, type, { allowsPartial = false } = {}) {
    // A large batch yields, and a second one would interleave with it.
    if (isDecidingRef.current) {
      return;
    }
    isDecidingRef.current = true;
    const message = `Working through ${formatCount(songs.length, 'song')}…`;
    const noticeTimeoutId = setTimeout(() => showSnackbar({ message }), SLOW_BATCH_NOTICE_DELAY_MS);
    const result = await dispatch(decideListedSongs({ songSource, songs, type, allowsPartial }));
    clearTimeout(noticeTimeoutId);
    isDecidingRef.current = false;
    if (result.status === 'proRequired') {
      openPaywall(songSource.key);
    } else if (result.status !== 'limitReached') {
      reportBatch({ songs, type, result });
    } else if (result.allowedCount === 0) {
      openPaywall('dailyLimit');
    } else {
      setPrompt({ kind: 'allowance', isVisible: true, songs, type, result });
    }
  }

  async function removeBookmarks(songs) {
    const bookmarks = await dispatch(removeListedBookmarks(songs));
    if (bookmarks.length > 0) {
      selection.deselectSongs(bookmarks.map(bookmark => bookmark.songId));
      showSnackbar({
        message: `Removed ${formatCount(bookmarks.length, 'bookmark')}`,
        actionLabel: 'Undo',
        onAction: () => dispatch(restoreBookmarks(bookmarks)),
      });
    }
  }

  async function swipeSongs({ songs: librarySongs, songIndexes, filter }) {
    const songs = songIndexes.map(songIndex => librarySongs[songIndex]);
    const { status } = await dispatch(startSwipeSession({ source: songSource, songs, filter }));
    if (status === 'started') {
      navigation.navigate('Swipe', {}, { pop: true });
    } else if (status === 'proRequired') {
      openPaywall(songSource.key);
    } else if (status === 'empty') {
      showSnackbar({ message: 'You have reviewed all of these songs' });
    }
  }

  const dialogProps = {
    prompt,
    onClose: closePrompt,
    onApplyPartially() {
      closePrompt();
      decideSongs(prompt.songs, prompt.type, { allowsPartial: true });
    },
    // Undo waits for the dialog, under which it would time out.
    onAcknowledge() {
      closePrompt();
      showBatchSnackbar(prompt);
    },
    onGoPro() {
      closePrompt();
      openPaywall('batch');
    },
  };

  return { decideSongs, removeBookmarks, swipeSongs, dialogProps };
}
