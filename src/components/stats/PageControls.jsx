import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { AppText, IconButton } from '../ui';

/** Steps through time. Page 0 is the latest. */
export function PageControls({
  testIDPrefix,
  title,
  subtitle,
  unit,
  pageIndex,
  hasEarlierPage,
  onChange,
}) {
  useAnnouncement(`${title}: ${subtitle}`, { announcesOnMount: false });

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts} testID={`${testIDPrefix}-readout`}>
        <AppText variant="row">{title}</AppText>
        <AppText variant="caption" color="textSecondary" isTabular>
          {subtitle}
        </AppText>
      </View>
      <IconButton
        icon="chevronLeft"
        iconSize={18}
        label={`Earlier ${unit}`}
        disabled={!hasEarlierPage}
        onPress={() => onChange(pageIndex + 1)}
        testID={`${testIDPrefix}-earlier`}
      />
      <IconButton
        icon="chevronRight"
        iconSize={18}
        label={`Later ${unit}`}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
        testID={`${testIDPrefix}-later`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  texts: { flex: 1 },
});
