import { findMatchingSongs } from '../../../../src/domain/remote/findMatchingSongs';
import { createSong } from '../../../support/createSong';

const SONGS = [
  createSong('a', { title: 'Café Rain' }),
  createSong('b', { title: 'Café Rain', durationMs: 300000 }),
  createSong('untitled', { title: '', catalogId: null }),
];

const MAC_SONG = {
  catalogId: null,
  title: 'Café Rain',
  artist: 'The Lanterns',
  durationMs: 200000,
};

test.each([
  ['prefers the catalogId', { catalogId: 'catalog-b' }, ['b']],
  ['falls back from an unknown catalogId', { catalogId: 'other' }, ['a']],
  ['folds case, accents and spaces', { title: ' CAFE  rain', artist: 'the lanterns ' }, ['a']],
  ['accepts a duration within 2 s', { durationMs: 202000 }, ['a']],
  ['rejects a duration beyond 2 s', { durationMs: 202001 }, []],
  ['returns every candidate when durationMs is null', { durationMs: null }, ['a', 'b']],
  ['rejects another artist', { artist: 'Night Orchard' }, []],
  ['never matches an empty title', { title: '' }, []],
])('%s', async (_, fields, expectedIds) => {
  const songs = await findMatchingSongs(SONGS, { ...MAC_SONG, ...fields });

  expect(songs.map(song => song.id)).toEqual(expectedIds);
});
