import { decideLibrarySongs } from './decideLibrarySongs';
import { createTabRoute } from './support/routes';

const routes = [createTabRoute('Bookmarks')];

function bookmarkSongs({ store }) {
  decideLibrarySongs(store, 'bookmark', songs => songs.filter((song, index) => index % 45 === 0));
}

const withBookmarks = { routes, afterStart: bookmarkSongs };

export const bookmarksScenarios = [
  { name: 'bookmarks', ...withBookmarks, steps: [{ waitFor: 'song-row' }] },
  { name: 'bookmarks-empty', routes, steps: [{ waitFor: 'bookmarks-empty' }] },
  {
    name: 'bookmarks-preview',
    ...withBookmarks,
    steps: [{ press: 'song-demo-song-46' }, { waitFor: 'remove-bookmark-button' }],
  },
  {
    name: 'bookmarks-selection',
    ...withBookmarks,
    steps: [{ press: 'select-demo-song-1' }, { press: 'select-demo-song-91' }],
  },
  {
    name: 'bookmarks-decided',
    ...withBookmarks,
    steps: [{ press: 'keep-bookmark-button' }, { waitFor: 'snackbar' }],
  },
];
