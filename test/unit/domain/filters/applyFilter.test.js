import { subDays, subMonths } from 'date-fns';
import fc from 'fast-check';
import { applyFilter } from '../../../../src/domain/filters/applyFilter';
import { EMPTY_FILTER } from '../../../../src/domain/filters/songFilter';
import { createSong } from '../../../support/createSong';

const TODAY = new Date(2026, 5, 15);

function filterSongs(songFields, filterFields, songIndexes = songFields.map((_, index) => index)) {
  return applyFilter({
    songs: songFields.map((fields, index) => createSong(`s${index}`, fields)),
    songIndexes,
    filter: { ...EMPTY_FILTER, ...filterFields },
    today: '2026-06-15',
  });
}

describe('against a brute-force count', () => {
  // The expected keys and brackets are written out, so that the oracle shares no code with the filter.
  const KEY_BY_SPELLING = {
    'Hip-Hop/Rap': 'hiphoprap',
    'hip hop rap': 'hiphoprap',
    Pop: 'pop',
    ' POP ': 'pop',
    Électro: 'electro',
    ロック: 'ロック',
    ' ': null,
  };
  const BRACKET_BY_DAYS_AGO = {
    0: 'pastMonth',
    31: 'pastMonth',
    32: 'oneToSixMonths',
    182: 'oneToSixMonths',
    183: 'sixToTwelveMonths',
    365: 'sixToTwelveMonths',
    366: 'overOneYear',
  };
  const OPTIONS = {
    genre: ['hiphoprap', 'pop', 'electro', 'ロック', ''],
    decade: [1990, 2000, 2010, null],
    lastPlayed: ['pastMonth', 'oneToSixMonths', 'sixToTwelveMonths', 'overOneYear', 'never'],
  };

  const songArbitrary = fc.record({
    genres: fc.array(fc.constantFrom(...Object.keys(KEY_BY_SPELLING)), { maxLength: 3 }),
    releaseYear: fc.option(fc.integer({ min: 1990, max: 2019 })),
    playCount: fc.option(fc.constantFrom(0, 0, 1, 5, 6, 100, 400)),
    daysAgo: fc.option(fc.constantFrom(...Object.keys(BRACKET_BY_DAYS_AGO).map(Number))),
    isListed: fc.constantFrom(true, true, false),
  });
  const filterArbitrary = fc.record({
    genreKeys: fc.subarray(OPTIONS.genre),
    decades: fc.subarray(OPTIONS.decade),
    minPlayCount: fc.constantFrom(0, 0, 1, 5),
    maxPlayCount: fc.constantFrom(null, null, 5, 75),
    lastPlayed: fc.constantFrom('anyTime', 'anyTime', ...OPTIONS.lastPlayed),
  });

  function isMatch({ genres, releaseYear, playCount, daysAgo }, filter) {
    const keys = genres.map(name => KEY_BY_SPELLING[name]).filter(Boolean);
    const bracket = playCount === 0 ? 'never' : BRACKET_BY_DAYS_AGO[daysAgo];
    const { genreKeys, decades, minPlayCount, maxPlayCount, lastPlayed } = filter;
    const hasGenre = key => (key === '' ? keys.length === 0 : keys.includes(key));
    const isInRange = playCount >= minPlayCount && playCount <= (maxPlayCount ?? Infinity);
    return (
      (genreKeys.length === 0 || genreKeys.some(hasGenre)) &&
      (decades.length === 0 ||
        decades.includes(releaseYear && Math.floor(releaseYear / 10) * 10)) &&
      (playCount === null ? minPlayCount === 0 && maxPlayCount === null : isInRange) &&
      (lastPlayed === 'anyTime' || lastPlayed === bracket)
    );
  }

  test('returns the same songs and the same count for every option', async () => {
    const property = fc.asyncProperty(
      fc.array(songArbitrary, { maxLength: 80, size: 'max' }),
      filterArbitrary,
      async (songs, filter) => {
        const listedIndexes = songs.flatMap((song, index) => (song.isListed ? [index] : []));
        const listMatches = fields =>
          listedIndexes.filter(index => isMatch(songs[index], { ...filter, ...fields }));
        const songFields = songs.map(song => ({
          ...song,
          lastPlayedAt: song.daysAgo === null ? null : subDays(TODAY, song.daysAgo).getTime(),
        }));

        const { songIndexes, counts } = await filterSongs(songFields, filter, listedIndexes);

        const listCounts = facet => OPTIONS[facet].map(option => counts[facet].get(option) ?? 0);
        expect({
          songIndexes,
          genre: listCounts('genre'),
          decade: listCounts('decade'),
          lastPlayed: listCounts('lastPlayed'),
        }).toEqual({
          songIndexes: listMatches({}),
          genre: OPTIONS.genre.map(key => listMatches({ genreKeys: [key] }).length),
          decade: OPTIONS.decade.map(decade => listMatches({ decades: [decade] }).length),
          lastPlayed: OPTIONS.lastPlayed.map(lastPlayed => listMatches({ lastPlayed }).length),
        });
      },
    );

    await fc.assert(property, { seed: 20260615, numRuns: 400 });
  });
});

test('names a genre by its most frequent spelling', async () => {
  const spellings = ['Hip Hop/Rap', 'Hip-Hop/Rap', 'Hip-Hop/Rap', 'HIP HOP RAP'];

  const { genreNameByKey } = await filterSongs(spellings.map(name => ({ genres: [name] })));

  expect(genreNameByKey.get('hiphoprap')).toBe('Hip-Hop/Rap');
});

test('does not treat an unknown play count as 0', async () => {
  const songs = [{ playCount: null }, { playCount: 0 }];

  expect((await filterSongs(songs, { maxPlayCount: 0 })).songIndexes).toEqual([1]);
});

test('puts a song with 0 plays and a lastPlayedAt in the never bracket', async () => {
  const songs = [{ playCount: 0, lastPlayedAt: TODAY.getTime() }];

  expect((await filterSongs(songs, { lastPlayed: 'never' })).songIndexes).toEqual([0]);
});

test('keeps the given order of songIndexes', async () => {
  expect((await filterSongs([{}, {}, {}], {}, [2, 0, 1])).songIndexes).toEqual([2, 0, 1]);
});

test('moves a song to the next bracket when the date changes', async () => {
  const songs = [createSong('a', { lastPlayedAt: subMonths(TODAY, 1).getTime() })];
  const request = { songs, songIndexes: [0], filter: { ...EMPTY_FILTER, lastPlayed: 'pastMonth' } };

  expect((await applyFilter({ ...request, today: '2026-06-15' })).songIndexes).toEqual([0]);
  expect((await applyFilter({ ...request, today: '2026-06-16' })).songIndexes).toEqual([]);
});
