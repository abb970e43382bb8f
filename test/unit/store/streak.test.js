/** @jest-environment ./test/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { updateToday } from '../../../src/store/app/updateToday';
import { undoDecisions } from '../../../src/store/decisions/editDecisions';
import {
  selectActionsUsedToday,
  selectRemainingActionCount,
  selectStreak,
} from '../../../src/store/usage/usageSelectors';
import { createSongs } from '../../support/createSong';
import { createTestApp } from '../../support/createTestApp';

/** Keeps one song at each of the local `times`, and leaves the clock at the last. */
async function createAppWithActions(times) {
  const clock = createFakeClock({ currentTime: Date.parse(times[0]) });
  const app = await createTestApp({ songs: createSongs(10), clock });
  times.forEach((time, index) => {
    clock.setCurrentTime(Date.parse(time));
    app.decideSongs([`s${index}`], 'keep');
  });
  return app;
}

function changeTimeZone(app, timeZone) {
  setTimeZone(timeZone);
  app.dispatch(updateToday());
}

describe('calendar days', () => {
  test('has no streak before the first action', async () => {
    const app = await createTestApp();

    expect(app.select(selectStreak)).toEqual({ current: 0, longest: 0, lastActiveDate: null });
  });

  test('counts two days for actions on either side of midnight', async () => {
    const app = await createAppWithActions(['2026-06-15T23:59', '2026-06-16T00:01']);

    expect(app.select(selectStreak).current).toBe(2);
  });

  test('counts one day for actions at both ends of a date', async () => {
    const app = await createAppWithActions(['2026-06-15T00:01', '2026-06-15T23:59']);

    expect(app.select(selectStreak).current).toBe(1);
  });

  test('continues across 47 hours on consecutive dates', async () => {
    const app = await createAppWithActions(['2026-12-31T00:30', '2027-01-01T23:30']);

    expect(app.select(selectStreak).current).toBe(2);
  });

  test('holds the streak during the day after its last action', async () => {
    const app = await createAppWithActions(['2026-06-14T12:00', '2026-06-15T12:00']);

    await app.advanceTime(millisecondsInDay);

    expect(app.select(selectStreak).current).toBe(2);
  });

  test('resets current but not longest after a missed day', async () => {
    const app = await createAppWithActions(['2026-06-14T12:00', '2026-06-15T12:00']);

    await app.advanceTime(2 * millisecondsInDay);

    expect(app.select(selectStreak)).toMatchObject({ current: 0, longest: 2 });
  });

  test('restarts at 1 after a missed day', async () => {
    const app = await createAppWithActions([
      '2026-06-14T12:00',
      '2026-06-15T12:00',
      '2026-06-17T12:00',
    ]);

    expect(app.select(selectStreak).current).toBe(1);
  });

  test('resets the remaining actions at midnight while the app is open', async () => {
    const app = await createAppWithActions(['2026-06-15T23:59']);

    await app.advanceTime(millisecondsInMinute);

    expect(app.select(selectRemainingActionCount)).toBe(25);
  });

  test('does not start a streak with a bookmark', async () => {
    const app = await createTestApp();

    app.decideSongs(['a'], 'bookmark');

    expect(app.select(selectStreak).current).toBe(0);
  });

  test('retains the day when its only action is undone', async () => {
    const app = await createAppWithActions(['2026-06-15T12:00']);

    await app.dispatch(undoDecisions({ songIds: ['s0'] }));

    expect(app.select(selectStreak).current).toBe(1);
  });

  test('restores the streak after a restart', async () => {
    const app = await createAppWithActions(['2026-06-14T12:00', '2026-06-15T12:00']);

    const restartedApp = await app.restartApp();

    expect(restartedApp.select(selectStreak).current).toBe(2);
  });
});

describe('daylight saving in Europe/London', () => {
  beforeEach(() => setTimeZone('Europe/London'));

  test('continues across the 23-hour day', async () => {
    const app = await createAppWithActions([
      '2026-03-28T23:50',
      '2026-03-29T23:50',
      '2026-03-30T00:10',
    ]);

    expect(app.select(selectStreak).current).toBe(3);
  });

  test('counts the 25-hour day once', async () => {
    const app = await createAppWithActions(['2026-10-25T00:10', '2026-10-25T23:50']);

    expect(app.select(selectStreak).current).toBe(1);
  });

  test('resets when the 23-hour day is missed, although under 24 hours passed', async () => {
    const app = await createAppWithActions(['2026-03-28T23:50', '2026-03-30T00:10']);

    expect(app.select(selectStreak).current).toBe(1);
  });

  test('does not reset usage 24 hours into the 25-hour day', async () => {
    const app = await createAppWithActions(['2026-10-25T00:10']);

    await app.advanceTime(millisecondsInDay);

    expect(app.select(selectActionsUsedToday)).toBe(1);
  });
});

describe('travel', () => {
  test('retains the streak after travelling west to the previous date', async () => {
    setTimeZone('Asia/Tokyo');
    const app = await createAppWithActions(['2026-06-15T09:00', '2026-06-16T09:00']);

    changeTimeZone(app, 'America/Los_Angeles');
    app.decideSongs(['s9'], 'keep');

    expect(app.select(selectStreak)).toMatchObject({ current: 2, longest: 2 });
  });

  test('finds the usage of the previous date after travelling west', async () => {
    setTimeZone('Asia/Tokyo');
    const app = await createAppWithActions([
      '2026-06-15T09:00',
      '2026-06-15T10:00',
      '2026-06-16T09:00',
    ]);

    changeTimeZone(app, 'America/Los_Angeles');

    expect(app.select(selectActionsUsedToday)).toBe(2);
  });

  test('adds a day for an action after travelling east to the next date', async () => {
    setTimeZone('America/Los_Angeles');
    const app = await createAppWithActions(['2026-06-15T18:00']);

    changeTimeZone(app, 'Asia/Tokyo');
    app.decideSongs(['s9'], 'keep');

    expect(app.select(selectStreak)).toMatchObject({ current: 2, lastActiveDate: '2026-06-16' });
  });
});
