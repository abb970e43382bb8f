import fc from 'fast-check';
import { findDuplicateGroups } from '../../../../src/domain/duplicates/findDuplicateGroups';
import { classifyPair, createSong } from './detectorFixtures';

const ISRC = 'QZAB12400017';

async function findSongIds(songs, matchKind) {
  const groups = await findDuplicateGroups(songs);
  return groups.filter(group => group.matchKind === matchKind).map(group => group.songIds);
}

function createSongsWithDurations(durationsMs) {
  return durationsMs.map((durationMs, index) => createSong(`s${index}`, { durationMs }));
}

describe('ISRC', () => {
  test('returns a DuplicateGroup for two songs with one ISRC and no other field', async () => {
    const groups = await findDuplicateGroups([
      { id: 'b', isrc: ISRC },
      { id: 'a', isrc: ISRC },
    ]);

    expect(groups).toEqual([
      { id: 'identical:a,b', songIds: ['a', 'b'], matchKind: 'identical', resolvedKeepId: null },
    ]);
  });

  test('ignores case and hyphens', async () => {
    expect(await classifyPair({ isrc: ISRC }, { isrc: 'qz-ab1-24-00017', title: 'Other' })).toBe(
      'identical',
    );
  });

  test.each([null, '', ' ', '000000000000', 'N/A'])('does not match on isrc=%p', async isrc => {
    expect(await classifyPair({ isrc }, { isrc, title: 'Other' })).toBe('distinct');
  });
});

describe('artists', () => {
  test.each([
    ['identical', { artist: 'The Lanterns' }, { artist: 'Lanterns' }],
    ['identical', { artist: 'Kai & Lo' }, { artist: 'Lo and Kai' }],
    ['identical', { artist: '!!!' }, { artist: '!!!' }],
    ['identical', { artist: 'Kai, Lo' }, { artist: 'Kai', title: 'Night Road (feat. Lo)' }],
    ['identical', { artist: 'Kai feat. Lo' }, { artist: 'Kai', title: 'Night Road (with Lo)' }],
    [
      'identical',
      { artist: 'Kai, Lo', title: 'Night Road - Lo Remix' },
      { artist: 'Kai', title: 'Night Road (Lo Remix)' },
    ],
    ['alternate', { artist: 'Kai' }, { artist: 'Kai & Lo' }],
    ['alternate', { title: 'Night Road (feat. Kai)' }, { title: 'Night Road (feat. Lo)' }],
    ['distinct', { artist: 'Kai & Lo' }, { artist: 'Kai & Jun' }],
    ['distinct', { artist: 'Kai feat. Jun' }, { artist: 'Lo feat. Jun' }],
    ['distinct', { artist: 'Kai' }, { artist: 'Lo' }],
  ])('returns %s for %j and %j', async (expected, leftFields, rightFields) => {
    expect(await classifyPair(leftFields, rightFields)).toBe(expected);
  });
});

describe('missing values', () => {
  test.each([
    { artist: null },
    { artist: '' },
    { artist: 'Unknown Artist' },
    { title: null },
    { title: ' ' },
    { durationMs: null },
    { durationMs: 0 },
    { inLibrary: false },
  ])('does not group two songs with %j', async fields => {
    expect(await classifyPair(fields, fields)).toBe('distinct');
  });

  test('groups a tagged version without a duration as alternate', async () => {
    expect(await classifyPair({}, { title: 'Night Road (Live)', durationMs: null })).toBe(
      'alternate',
    );
  });
});

describe('tracks of one album', () => {
  const INTERLUDE = { title: 'Interlude', album: 'Harbor' };

  test('groups a generic title of equal duration as identical', async () => {
    expect(await classifyPair(INTERLUDE, INTERLUDE)).toBe('identical');
  });

  test('does not group a generic title of different durations', async () => {
    expect(await classifyPair(INTERLUDE, { ...INTERLUDE, durationMs: 61000 })).toBe('distinct');
  });

  test('does not group a generic title without an album', async () => {
    const fields = { ...INTERLUDE, album: '' };

    expect(await classifyPair(fields, fields)).toBe('distinct');
  });

  test('does not group titles that differ in punctuation and duration', async () => {
    const leftFields = { title: 'Wait', album: 'Harbor' };
    const rightFields = { title: 'W.A.I.T.', album: 'Harbor', durationMs: 260000 };

    expect(await classifyPair(leftFields, rightFields)).toBe('distinct');
  });
});

describe('durations', () => {
  test.each([
    ['identical', 202000],
    ['alternate', 202001],
  ])('returns %s for 200000 ms and %i ms', async (expected, durationMs) => {
    expect(await classifyPair({}, { durationMs })).toBe(expected);
  });

  test('does not chain durations', async () => {
    const songs = createSongsWithDurations([200000, 202000, 204000]);

    expect(await findSongIds(songs, 'identical')).toEqual([['s0', 's1']]);
  });

  test('joins the closest durations first', async () => {
    const songs = createSongsWithDurations([198000, 200000, 200100]);

    expect(await findSongIds(songs, 'identical')).toEqual([['s1', 's2']]);
  });
});

describe('alternate groups', () => {
  const createVersions = playCountOfB => [
    createSong('a', { playCount: 5 }),
    createSong('b', { playCount: playCountOfB }),
    createSong('live', { title: 'Night Road (Live)' }),
  ];

  test('holds the best copy of each recording', async () => {
    expect(await findSongIds(createVersions(9), 'alternate')).toEqual([['b', 'live']]);
  });

  test('keeps its id when the best copy changes', async () => {
    const [, groupBefore] = await findDuplicateGroups(createVersions(1));
    const [, groupAfter] = await findDuplicateGroups(createVersions(9));

    expect(groupAfter.id).toBe(groupBefore.id);
  });
});

test('reports increasing progress that ends at 1', async () => {
  const fractions = [];
  const songs = Array.from({ length: 5000 }, (_value, index) => ({ id: `s${index}` }));

  await findDuplicateGroups(songs, { onProgress: fraction => fractions.push(fraction) });

  expect(fractions).toEqual([...new Set([...fractions, 1])].sort());
});

describe('properties', () => {
  const OPTIONS = { seed: 20270111, numRuns: 300 };
  const fieldsArbitrary = fc.record({
    title: fc.constantFrom(
      'Wait',
      'W.A.I.T.',
      'Wait (Live)',
      'Wait (feat. Lo)',
      'Wait (From "A")',
      'Wait (From "B")',
      'Intro',
      null,
    ),
    artist: fc.constantFrom('Kai', 'Lo', 'Kai & Lo', 'Lo & Kai', 'Kai & Jun', null),
    album: fc.constantFrom('Harbor', 'Inland', null),
    durationMs: fc.constantFrom(200000, 201000, 202000, 204000, null),
    isrc: fc.constantFrom(ISRC, 'QZAB12400018', null, null, null),
    playCount: fc.constantFrom(0, 3, null),
  });
  const songsArbitrary = fc
    .array(fieldsArbitrary, { maxLength: 16, size: 'max' })
    .map(fieldSets => fieldSets.map((fields, index) => ({ id: `s${index}`, ...fields })));

  test('returns the same groups for any input order', async () => {
    const ordersArbitrary = songsArbitrary.chain(songs =>
      fc.tuple(fc.constant(songs), fc.shuffledSubarray(songs, { minLength: songs.length })),
    );
    const property = fc.asyncProperty(ordersArbitrary, async ([songs, shuffledSongs]) => {
      expect(await findDuplicateGroups(shuffledSongs)).toEqual(await findDuplicateGroups(songs));
    });

    await fc.assert(property, OPTIONS);
  });

  test.each(['identical', 'alternate'])('puts a song in at most one %s group', async matchKind => {
    const property = fc.asyncProperty(songsArbitrary, async songs => {
      const songIds = (await findSongIds(songs, matchKind)).flat();

      expect(new Set(songIds).size).toBe(songIds.length);
    });

    await fc.assert(property, OPTIONS);
  });

  test('groups two copies of any title on one album as identical', async () => {
    const titleArbitrary = fc
      .oneof(fc.string(), fc.fullUnicodeString())
      .filter(title => title.trim());
    const property = fc.asyncProperty(titleArbitrary, async title => {
      const fields = { title, album: 'Harbor' };

      expect(await classifyPair(fields, fields)).toBe('identical');
    });

    await fc.assert(property, OPTIONS);
  });
});
