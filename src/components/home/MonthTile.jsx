import { formatCount } from '../../domain/formatting/formatNumbers';
import { getMonthTitle } from '../../domain/formatting/getSourceTitle';
import { listCoverSongs } from '../../domain/library/libraryOverview';
import { findSongGroup } from '../../domain/library/songSources';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectLibrary } from '../../store/library/librarySelectors';
import { COVER_COUNT, MonthTileContent } from './MonthTileContent';
import { useSourcePressHandlers } from './useSourcePressHandlers';

export function MonthTile({ month }) {
  const source = { type: 'month', key: month.key };
  const pressHandlers = useSourcePressHandlers(source);
  const library = useFocusedSelector(selectLibrary);
  // A refresh can remove the month one render before the list drops its row.
  const group = findSongGroup(library, source);
  const statusLabel =
    month.unreviewedCount === 0 ? 'done' : `${formatCount(month.unreviewedCount, 'song')} left`;

  return (
    <MonthTileContent
      {...pressHandlers}
      month={month}
      coverSongs={group && listCoverSongs(library, group, COVER_COUNT)}
      aria-label={`${getMonthTitle(month)}, ${statusLabel}`}
      testID="month-tile"
    />
  );
}
