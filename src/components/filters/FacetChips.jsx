import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { radii, spacing } from '../../theme';
import { AppText, Chip, SectionHeader, Skeleton } from '../ui';

const PLACEHOLDER_WIDTHS = [92, 70, 104, 84, 116, 76];

function renderPlaceholder(width) {
  return (
    <Skeleton key={width} width={width} height={36} radius={radii.full} style={styles.skeleton} />
  );
}

/** `options` come from facetOptions.js, and are null while they load. */
export function FacetChips({
  title,
  options,
  emptyMessage = 'No songs to count.',
  onSelect,
  children,
  testID,
}) {
  const renderOption = ({ value, label, count, isSelected }) => (
    <Chip
      key={String(value)}
      label={label}
      count={count}
      aria-label={`${label}, ${formatCount(count, 'song')}`}
      isSelected={isSelected}
      disabled={count === 0 && !isSelected}
      onPress={() => onSelect(value)}
      testID={`${testID}-option-${value}`}
    />
  );

  return (
    <View style={styles.facet} testID={`${testID}-facet`}>
      <SectionHeader title={title} variant="label" />
      {options?.length === 0 && <AppText color="textSecondary">{emptyMessage}</AppText>}
      <View style={styles.chips}>
        {options ? options.map(renderOption) : PLACEHOLDER_WIDTHS.map(renderPlaceholder)}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facet: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  skeleton: { marginVertical: spacing.xs },
});
