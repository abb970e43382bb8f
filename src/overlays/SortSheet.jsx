import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SORT_OPTIONS } from '../components/songList/sortOptions';
import { AppText, Chip } from '../components/ui';
import { listSupportedOptions } from '../domain/providers';
import { SOURCE_ORDER } from '../domain/songList/songOrder';
import { selectCapabilities } from '../store/app/appSelectors';
import { spacing } from '../theme';
import { Sheet } from './Sheet';

export function SortSheet({ isVisible, order, onSelect, onClose }) {
  const capabilities = useSelector(selectCapabilities);
  const options = listSupportedOptions(SORT_OPTIONS, capabilities);

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title="Order by"
      actionLabel={order.key === SOURCE_ORDER.key ? undefined : 'Reset'}
      onAction={() => onSelect(SOURCE_ORDER)}
      testID="sort-sheet"
    >
      {options.map(({ key, title, labelByDirection }) => (
        <View key={key} style={styles.row}>
          <AppText variant="row" style={styles.title}>
            {title}
          </AppText>
          <View style={styles.directions}>
            {Object.entries(labelByDirection).map(([direction, label]) => (
              <Chip
                key={direction}
                label={label}
                aria-label={`${title}: ${label}`}
                isSelected={order.key === key && order.direction === direction}
                onPress={() => onSelect({ key, direction })}
                style={styles.direction}
                testID={`sort-${key}-${direction}`}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 3 },
  title: { flexGrow: 1 },
  directions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, maxWidth: '100%' },
  direction: { minWidth: 92 },
});
