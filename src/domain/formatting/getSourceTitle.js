import { findSongGroup } from '../library/songSources';
import { formatMonthAndYear } from './formatDates';

const TITLES_BY_KEY = {
  all: 'All songs',
  bookmarks: 'Bookmarks',
  neverPlayed: 'Never played',
  forgotten: 'Forgotten',
  random: 'Random',
};

export function getMonthTitle(month) {
  return month.startTime === null ? 'Unknown date' : formatMonthAndYear(month.startTime);
}

export function getPlaylistTitle(playlist) {
  return playlist.name.trim() || 'Untitled playlist';
}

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
