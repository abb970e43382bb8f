import { StyleSheet, View } from 'react-native';
import { listActiveValues } from '../../domain/filters/filterLabels';
import { spacing } from '../../theme';
import { Chip } from '../ui';

/** One removable chip for each active value of the filter that `songList` was built with. */
export function ActiveFilterChips({ songList, onChange }) {
  return (
    <View style={styles.chips}>
      {listActiveValues(songList.filter, songList.genreNameByKey).map(value => (
        <Chip
          key={value.id}
          label={value.label}
          onRemove={() => onChange(value.remainingFilter)}
          testID={`active-${value.id}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
