import { formatCount, formatInteger } from '../../domain/formatting/formatNumbers';
import { joinLabels } from '../../domain/formatting/songLabels';
import { findSongGroup } from '../../domain/library/songSources';

/** Returns a line such as "12 of 46 songs · 1 not in your library". */
export function getListSummary({ library, source, songList }) {
  if (!songList) {
    return 'Loading songs';
  }
  const listedCount = songList.songIndexes.length;
  const totalCount = songList.selectableIndexes.length;
  const missingCount =
    source.type === 'playlist' ? findSongGroup(library, source)?.missingSongCount : 0;
  const totalLabel = formatCount(totalCount, 'song');
  return joinLabels(
    listedCount < totalCount ? `${formatInteger(listedCount)} of ${totalLabel}` : totalLabel,
    missingCount > 0 && `${formatInteger(missingCount)} not in your library`,
  );
}
