import { applySteps } from '../../../dev/scenarios/sortingSetUp';
import { BOOKMARKS_SOURCE, RANDOM_SOURCE } from '../../../src/domain/library/songSources';
import { shuffleWithSeed } from '../../../src/domain/shuffle';
import { commitDecisions } from '../../../src/store/commit/commitDecisions';
import { selectLibrary } from '../../../src/store/library/librarySelectors';
import { refreshLibrary } from '../../../src/store/library/refreshLibrary';
import { startSwipeSession } from '../../../src/store/swipeSession/startSwipeSession';
import {
  selectCurrentSong,
  selectSwipeableCount,
  selectSwipeSession,
} from '../../../src/store/swipeSession/swipeSessionSelectors';
import {
  decideCard,
  shuffleRemainingCards,
  toggleCardBookmark,
  undoLastStep,
} from '../../../src/store/swipeSession/swipeThunks';
import { createTestApp, MARCH_SOURCE } from '../../support/createTestApp';

const listSongs = app => app.select(selectLibrary).songs;
const getCardId = app => app.select(selectCurrentSong)?.id;

async function createSwipingApp(steps = [], options) {
  const app = await createTestApp(options);
  await app.dispatch(startSwipeSession({ source: MARCH_SOURCE }));
  applySteps(app.store, steps);
  return app;
}

describe('starting', () => {
  test('holds only unreviewed songs', async () => {
    const app = await createSwipingApp([], { sortOutSongIds: ['a', 'd'] });

    expect(app.select(selectSwipeSession).order).toEqual(['b', 'c', 'e']);
  });

  test('resumes the same month with its position', async () => {
    const app = await createSwipingApp(['skip', 'keep']);

    await app.dispatch(startSwipeSession({ source: MARCH_SOURCE }));

    expect(getCardId(app)).toBe('c');
  });

  test('keeps the stored session when the new source is empty', async () => {
    const app = await createSwipingApp(['keep']);

    await app.dispatch(startSwipeSession({ source: BOOKMARKS_SOURCE }));

    expect(getCardId(app)).toBe('b');
  });

  test('offers only bookmarked songs for the bookmarks source', async () => {
    const app = await createTestApp();
    app.decideSongs(['b', 'e'], 'bookmark');

    await app.dispatch(startSwipeSession({ source: BOOKMARKS_SOURCE }));

    expect(app.select(selectSwipeSession).order).toEqual(['b', 'e']);
  });

  test('keeps the Undo steps when a list holds the remaining songs in the same order', async () => {
    const app = await createSwipingApp(['keep']);

    await app.dispatch(startSwipeSession({ source: MARCH_SOURCE, songs: listSongs(app) }));

    expect(app.dispatch(undoLastStep())).toEqual({ songId: 'a', type: 'keep' });
  });

  test('follows a list that holds the remaining songs in another order', async () => {
    const app = await createSwipingApp(['keep']);
    const songs = listSongs(app).slice().reverse();

    await app.dispatch(startSwipeSession({ source: MARCH_SOURCE, songs }));

    expect(getCardId(app)).toBe('e');
  });

  test('offers no card of a smart filter after Pro has lapsed', async () => {
    const app = await createTestApp({ isPro: true });
    await app.dispatch(startSwipeSession({ source: RANDOM_SOURCE }));

    app.billing.setEntitlement({ isPro: false });
    await app.waitUntilIdle();

    expect(getCardId(app)).toBeUndefined();
  });

  test('refuses a smart filter when isPro is false', async () => {
    const app = await createTestApp();

    const { status } = await app.dispatch(startSwipeSession({ source: RANDOM_SOURCE }));

    expect(status).toBe('proRequired');
  });
});

describe('advancing', () => {
  test('restores the position after a restart', async () => {
    const app = await createSwipingApp(['keep', 'skip']);

    expect(getCardId(await app.restartApp())).toBe('c');
  });

  test('passes over songs that were decided or deleted since', async () => {
    const app = await createSwipingApp(['keep']);
    app.decideSongs(['b'], 'keep');
    app.musicLibrary.removeSongs(['c']);

    await app.dispatch(refreshLibrary());

    expect([getCardId(app), app.select(selectSwipeableCount)]).toEqual(['d', 2]);
  });

  test('ignores a swipe of a card that is no longer current', async () => {
    const app = await createSwipingApp(['keep']);

    app.dispatch(decideCard('a', 'sortOut'));

    expect([app.getDecision('a').type, app.getDecision('b')]).toEqual(['keep', undefined]);
  });

  test('offers a skipped song again after the last card', async () => {
    const app = await createSwipingApp(['keep', 'skip', 'keep', 'keep', 'keep']);

    expect(getCardId(app)).toBe('b');
  });

  test('ends when a song is skipped for the second time', async () => {
    const app = await createSwipingApp(['keep', 'skip', 'keep', 'keep', 'keep', 'skip']);

    expect(getCardId(app)).toBeUndefined();
  });
});

describe('bookmarking', () => {
  test('leaves the card in place', async () => {
    const app = await createSwipingApp();

    app.dispatch(toggleCardBookmark());

    expect([getCardId(app), app.getDecision('a').type]).toEqual(['a', 'bookmark']);
  });

  test('removes the bookmark on the second tap', async () => {
    const app = await createSwipingApp();
    app.dispatch(toggleCardBookmark());

    app.dispatch(toggleCardBookmark());

    expect(app.getDecision('a')).toBeUndefined();
  });

  test('does not offer a bookmarked song again after the last card', async () => {
    const app = await createSwipingApp();
    app.dispatch(toggleCardBookmark());

    applySteps(app.store, ['skip', 'keep', 'keep', 'keep', 'keep']);

    expect(getCardId(app)).toBeUndefined();
  });
});

describe('undoLastStep', () => {
  test('goes back through decisions and skips after a restart', async () => {
    const app = await (await createSwipingApp(['sortOut', 'skip', 'keep'])).restartApp();

    const undoneSteps = [1, 2, 3, 4].map(() => app.dispatch(undoLastStep()));

    expect(undoneSteps).toEqual([
      { songId: 'c', type: 'keep' },
      { songId: 'b', type: 'skip' },
      { songId: 'a', type: 'sortOut' },
      null,
    ]);
  });

  test('returns the card of a song whose bookmark it restores', async () => {
    const app = await createSwipingApp();
    app.dispatch(toggleCardBookmark());
    applySteps(app.store, ['keep']);

    app.dispatch(undoLastStep());

    expect(getCardId(app)).toBe('a');
  });

  test('stops at committed decisions', async () => {
    const app = await createSwipingApp(['sortOut', 'keep']);
    await app.dispatch(commitDecisions());

    expect(app.dispatch(undoLastStep())).toBeNull();
  });

  test('returns the right card after a shuffle of the skipped songs', async () => {
    const app = await createSwipingApp(['skip', 'skip', 'skip', 'keep', 'skip']);
    await app.dispatch(shuffleRemainingCards());

    app.dispatch(undoLastStep());

    expect(getCardId(app)).toBe('e');
  });
});

describe('shuffleRemainingCards', () => {
  test('changes the current card', async () => {
    const app = await createSwipingApp(['keep', 'keep', 'keep']);

    await app.dispatch(shuffleRemainingCards());

    expect(app.select(selectSwipeSession).order).toEqual(['a', 'b', 'c', 'e', 'd']);
  });

  test('stores the seed that reproduces the order', async () => {
    const app = await createSwipingApp();
    await app.dispatch(shuffleRemainingCards());

    const { order, shuffleSeed } = (await app.restartApp()).select(selectSwipeSession);

    expect(await shuffleWithSeed(['a', 'b', 'c', 'd', 'e'], shuffleSeed)).toEqual(order);
  });
});
