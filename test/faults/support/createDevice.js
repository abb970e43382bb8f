import { range } from 'lodash-es';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createSong } from '../../support/createSong';

export const START_TIME = Date.UTC(2026, 5, 15, 12);

export const CATALOG_ONLY_KEY = 'x';

/** A song's key is its id without the suffix that a resync adds. */
export const getSongKey = songId => songId.split('.')[0];

/** The songs s0 and s1 are copies of one recording, as are s2 and s3. */
export const COPY_KEY_PAIRS = [
  ['s0', 's1'],
  ['s2', 's3'],
];

function createLibrarySong(index) {
  const key = `s${index}`;
  return createSong(key, {
    title: `Title ${COPY_KEY_PAIRS.find(pair => pair.includes(key))?.[0] ?? key}`,
    album: `Album ${index}`,
    dateAddedAt: index % 9 === 8 ? null : Date.UTC(2026, index % 3, 15),
    playCount: index % 4,
    lastPlayedAt: index % 4 === 0 ? null : Date.UTC(2023 + (index % 4), 0, 15),
    fileSizeBytes: index % 5 === 0 ? null : 1000000 + index,
  });
}

/** The fakes, with a playlist of the user's own that has the sort-out playlist's name. */
export function createDevice({ platform, songCount }) {
  const userPlaylists = [
    { id: 'mix', name: 'Mix', songIds: ['s4', 's1', 's4', 's2', CATALOG_ONLY_KEY] },
    { id: 'own', name: 'Sorted Out', songIds: ['s5'] },
  ];
  const librarySongs = range(songCount).map(createLibrarySong);
  const catalogOnlySong = createSong(CATALOG_ONLY_KEY, { inLibrary: false });
  const device = createFakeServices({
    songs: [...librarySongs, catalogOnlySong],
    playlists: userPlaylists,
    platform,
    currentTime: START_TIME,
  });
  const songByKey = new Map([...librarySongs, catalogOnlySong].map(song => [song.id, song]));
  return { device, songByKey, userPlaylists };
}
