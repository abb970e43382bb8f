import { countActiveValues } from '../filters/songFilter';
import { UNKNOWN_MONTH_KEY } from '../library/months';
import { ALL_SONGS_SOURCE, findSongGroup, isSameSource } from '../library/songSources';
import { formatMonth, formatMonthAndYear } from './formatDates';

const TITLES_BY_KEY = {
  all: 'All songs',
  bookmarks: 'Bookmarks',
  neverPlayed: 'Never played',
  forgotten: 'Forgotten',
  random: 'Random',
};

const UNKNOWN_MONTH_TITLE = 'Unknown date';

export function getMonthTitle({ key }) {
  return key === UNKNOWN_MONTH_KEY ? UNKNOWN_MONTH_TITLE : formatMonthAndYear(key);
}

export function getShortMonthTitle({ key }) {
  return key === UNKNOWN_MONTH_KEY ? UNKNOWN_MONTH_TITLE : formatMonth(key);
}

export function getPlaylistTitle(playlist) {
  return playlist.name.trim() || 'Untitled playlist';
}

/** `library` needs only `months` and `playlists`, which Home's content has too. */
export function getSourceTitle(library, source) {
  if (source.type !== 'month' && source.type !== 'playlist') {
    return TITLES_BY_KEY[source.key];
  }
  const group = findSongGroup(library, source);
  if (!group) {
    return 'Songs';
  }
  return source.type === 'month' ? getMonthTitle(group) : getPlaylistTitle(group);
}

/** A session that holds only part of its source says so, because its count differs from Home's. */
export function getSessionTitle(library, { source, filterJson }) {
  const filter = JSON.parse(filterJson);
  if (!filter || countActiveValues(filter) === 0) {
    return getSourceTitle(library, source);
  }
  return isSameSource(source, ALL_SONGS_SOURCE)
    ? 'Filtered songs'
    : `${getSourceTitle(library, source)}, filtered`;
}
