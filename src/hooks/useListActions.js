import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useSnackbar } from '../components/ui';
import { formatCount } from '../domain/formatting/formatNumbers';
import { describeBatch } from '../domain/songList/describeBatch';
import { undoDecisions } from '../store/decisions/editDecisions';
import { triggerHaptic } from '../store/settings/settingsThunks';
import {
  decideListedSongs,
  removeListedBookmarks,
  restoreBookmarks,
} from '../store/songList/songListThunks';
import { startSwipeSession } from '../store/swipeSession/startSwipeSession';

/**
 * The actions of a list of `songSource`. `onSongsHandled(songIds)` reports the songs that need no
 * further action, and `dialogProps` go to `BatchDialog`.
 */
export function useListActions(songSource, onSongsHandled) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showSnackbar } = useSnackbar();
  // A closed prompt keeps its content, which is still visible while the dialog fades out.
  const [prompt, setPrompt] = useState(null);

  const closePrompt = () => setPrompt(current => ({ ...current, isVisible: false }));
  const openPaywall = feature => navigation.navigate('Paywall', { feature });

  function reportBatch(songs, type, result) {
    const { batchId, songIds, requestedCount, lockedCount } = result;
    const message = describeBatch({ songs, type, result });
    if (songIds.length > 0) {
      dispatch(triggerHaptic('success'));
      const onAction = () => dispatch(undoDecisions({ songIds, batchId }));
      showSnackbar({ message, actionLabel: 'Undo', onAction });
    } else if (message) {
      showSnackbar({ message });
    }
    if (lockedCount > 0) {
      setPrompt({ kind: 'lockedSongs', isVisible: true, type, lockedCount });
    }
    onSongsHandled(songIds.length < requestedCount ? songIds : songs.map(song => song.id));
  }

  function decideSongs(songs, type, { allowsPartial = false } = {}) {
    const result = dispatch(decideListedSongs({ songSource, songs, type, allowsPartial }));
    const { status, allowedCount, requestedCount } = result;
    if (status === 'proRequired') {
      openPaywall(songSource.key);
    } else if (status !== 'limitReached') {
      reportBatch(songs, type, result);
    } else if (allowedCount === 0) {
      openPaywall('dailyLimit');
    } else {
      setPrompt({ kind: 'allowance', isVisible: true, songs, type, allowedCount, requestedCount });
    }
  }

  async function removeBookmarks(songs) {
    const bookmarks = await dispatch(removeListedBookmarks(songs));
    if (bookmarks.length > 0) {
      onSongsHandled(bookmarks.map(bookmark => bookmark.songId));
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
    onGoPro() {
      closePrompt();
      openPaywall('batch');
    },
  };

  return { decideSongs, removeBookmarks, swipeSongs, dialogProps };
}
