import { formatTimeAgo } from '../../../src/domain/formatting/formatDates';
import {
  formatCount,
  formatDuration,
  formatGigabytes,
} from '../../../src/domain/formatting/formatNumbers';
import { formatLastPlayed, formatSongSize } from '../../../src/domain/formatting/formatSongFacts';

const TODAY = '2026-06-15';

test('formatGigabytes divides by 1024³ and shows two decimals', () => {
  expect(formatGigabytes(3221225472)).toBe('3.00');
});

test.each([
  [0, '0 songs'],
  [1, '1 song'],
  [1875, '1,875 songs'],
])('formatCount writes %i as %s', (count, expected) => {
  expect(formatCount(count, 'song')).toBe(expected);
});

test('formatDuration carries a rounded second into the minutes', () => {
  expect(formatDuration(179600)).toBe('3:00');
});

test.each([
  [new Date(2026, 5, 16), 'Today'],
  [new Date(2026, 5, 14, 23, 59), 'Yesterday'],
  [new Date(2026, 5, 3), '12 days ago'],
  [new Date(2026, 0, 10), '5 mo ago'],
  [new Date(2025, 4, 1), '1 yr ago'],
])('formatTimeAgo writes %s as %s', (date, expected) => {
  expect(formatTimeAgo(date.getTime(), TODAY)).toBe(expected);
});

test.each([
  [0, 'Never'],
  [null, 'Unknown'],
  [4, 'Unknown'],
])('formatLastPlayed without a date and with playCount %s is %s', (playCount, expected) => {
  expect(formatLastPlayed({ lastPlayedAt: null, playCount }, TODAY)).toBe(expected);
});

test.each([
  [{ fileSizeBytes: 8808038, durationMs: 1 }, '8.4 MB'],
  [{ fileSizeBytes: null, durationMs: 200000 }, '~6.1 MB'],
  [{ fileSizeBytes: null, durationMs: null }, 'Unknown'],
])('formatSongSize writes %j as %s', (song, expected) => {
  expect(formatSongSize(song)).toBe(expected);
});
