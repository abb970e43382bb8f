import { formatDate } from '../../domain/formatting/formatDates';
import {
  formatLastPlayed,
  formatPlayCount,
  formatSongSize,
} from '../../domain/formatting/formatSongFacts';
import { getArtistLabel, joinLabels } from '../../domain/formatting/songLabels';

const FACT_FORMATTERS = {
  added: song => song.dateAddedAt !== null && formatDate(song.dateAddedAt),
  lastPlayed: formatLastPlayed,
  size: formatSongSize,
};

const formatDefaultFact = song => formatPlayCount(song) ?? song.album.trim();

/** The artist, and the fact that the list is ordered by. */
export function getSongSubtitle(song, orderKey, today) {
  const formatFact = FACT_FORMATTERS[orderKey] ?? formatDefaultFact;
  return joinLabels(getArtistLabel(song), formatFact(song, today));
}
