import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatShortMonthAndYear } from '../../domain/formatting/formatDates';
import { formatDuration, formatInteger } from '../../domain/formatting/formatNumbers';
import {
  formatIfKnown,
  formatLastPlayed,
  formatSongSize,
  UNKNOWN_LABEL,
} from '../../domain/formatting/formatSongFacts';
import { selectToday } from '../../store/app/appSelectors';
import { spacing } from '../../theme';
import { AppText } from '../ui';

function listFacts(song, today) {
  const size = { label: 'Size', value: formatSongSize(song) };
  if (song.playCount !== null || song.lastPlayedAt !== null) {
    return [
      { label: 'Plays', value: formatIfKnown(song.playCount, formatInteger) },
      { label: 'Last played', value: formatLastPlayed(song, today) },
      size,
    ];
  }
  return [
    { label: 'Length', value: formatIfKnown(song.durationMs, formatDuration) },
    { label: 'Added', value: formatIfKnown(song.dateAddedAt, formatShortMonthAndYear) },
    size,
  ];
}

export function SongFacts({ song, style }) {
  const today = useSelector(selectToday);

  return (
    <View style={[styles.row, style]}>
      {listFacts(song, today).map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.fact}>
          <AppText variant="block" color={value === UNKNOWN_LABEL ? 'textSecondary' : undefined}>
            {value}
          </AppText>
          <AppText variant="label" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  fact: { flexGrow: 1, minWidth: 56 },
});
