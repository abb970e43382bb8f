import { selectHomeContent } from '../../../src/store/home/homeSelectors';
import {
  selectLibrary,
  selectSourceUnreviewedCount,
} from '../../../src/store/library/librarySelectors';
import { updateSettings } from '../../../src/store/settings/settingsThunks';
import { createSong } from '../../support/createSong';
import { createTestApp, MARCH_SOURCE } from '../../support/createTestApp';

const getTime = (...dateParts) => new Date(...dateParts).getTime();

describe('months', () => {
  test('split at local midnight, newest first, with unknown dates last', async () => {
    const songs = [
      createSong('undated', { dateAddedAt: null }),
      createSong('february', { dateAddedAt: getTime(2026, 2, 1) - 1 }),
      createSong('march', { dateAddedAt: getTime(2026, 2, 1) }),
    ];

    const { months } = (await createTestApp({ songs })).select(selectLibrary);

    expect(months.map(month => month.key)).toEqual(['2026-03', '2026-02', 'unknown']);
  });

  test('count a bookmarked song as reviewed', async () => {
    const app = await createTestApp();

    app.decideSongs(['a'], 'bookmark');

    expect(app.select(selectSourceUnreviewedCount, MARCH_SOURCE)).toBe(4);
  });
});

describe('playlists', () => {
  const playlists = [{ id: 'p1', name: 'Drive', songIds: ['a', 'b', 'a', 'catalog-only'] }];

  test('count a repeated song once', async () => {
    const app = await createTestApp({ playlists });

    expect(app.select(selectSourceUnreviewedCount, { type: 'playlist', key: 'p1' })).toBe(2);
  });

  test('count the songs that are not in the library apart', async () => {
    const app = await createTestApp({ playlists });

    expect(app.select(selectLibrary).playlists[0].missingSongCount).toBe(1);
  });
});

describe('smart filters', () => {
  const songs = [
    createSong('never', { playCount: 0, lastPlayedAt: null }),
    createSong('unknown', { playCount: null, lastPlayedAt: null }),
    createSong('13 months', { lastPlayedAt: getTime(2025, 4, 15) }),
    createSong('7 months', { lastPlayedAt: getTime(2025, 10, 15) }),
  ];

  test('do not count an unknown play count as never played', async () => {
    expect((await createTestApp({ songs })).select(selectHomeContent).neverPlayedCount).toBe(1);
  });

  test('count as forgotten only songs last played over 12 months ago', async () => {
    expect((await createTestApp({ songs })).select(selectHomeContent).forgottenCount).toBe(1);
  });

  test('recount when forgottenMonths changes', async () => {
    const app = await createTestApp({ songs });

    app.dispatch(updateSettings({ forgottenMonths: 6 }));
    await app.waitUntilIdle();

    expect(app.select(selectHomeContent).forgottenCount).toBe(2);
  });
});
