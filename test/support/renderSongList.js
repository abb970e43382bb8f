import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ALL_SONGS_SOURCE } from '../../src/domain/library/songSources';
import { createSongs } from './createSong';
import { pressElement, renderApp } from './renderApp';

/** Renders the list route with `params` over `songs`. The other options are scenario fields. */
export function renderSongList({ songs = createSongs(5), playlists = [], params, ...fields } = {}) {
  return renderApp({
    library: () => ({ songs, playlists }),
    routes: [
      { name: 'Tabs' },
      { name: 'SongList', params: { source: ALL_SONGS_SOURCE, ...params } },
    ],
    ...fields,
  });
}

/** Returns the ids of the mounted rows. Recycling can reorder the tree, so the list gives the order. */
export function getListedSongIds() {
  const rowIds = screen.queryAllByTestId(/^select-s\d+$/).map(row => row.props.testID);
  const [list] = screen.UNSAFE_getAllByProps({ testID: 'song-list' });
  return list.props.data
    .filter(songIndex => rowIds.includes(`select-s${songIndex}`))
    .map(songIndex => `s${songIndex}`);
}

export function expectListedSongIds(expectedIds) {
  return waitFor(() => expect(getListedSongIds()).toEqual(expectedIds));
}

export async function selectSongs(songIds) {
  for (const songId of songIds) {
    await pressElement(`select-${songId}`);
  }
}

export async function searchFor(query) {
  fireEvent.changeText(await screen.findByTestId('song-search-field'), query);
}
