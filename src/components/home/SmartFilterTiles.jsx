import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatInteger } from '../../domain/formatting/formatNumbers';
import {
  FORGOTTEN_SOURCE,
  NEVER_PLAYED_SOURCE,
  RANDOM_SOURCE,
} from '../../domain/library/songSources';
import { listSupportedOptions } from '../../domain/providers';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { useOpenFeature } from '../../hooks/useOpenFeature';
import { selectCapabilities } from '../../store/app/appSelectors';
import { selectDuplicateGroupCount } from '../../store/duplicates/duplicateSelectors';
import { selectIsPro } from '../../store/entitlement/entitlementSlice';
import {
  selectForgottenCount,
  selectNeverPlayedCount,
  selectUnreviewedCount,
} from '../../store/library/librarySelectors';
import { spacing } from '../../theme';
import { AppText, Card, Icon } from '../ui';
import { HorizontalRow } from './HorizontalRow';

const getSwipeRoute = source => ({ name: 'Swipe', params: { source } });

const TILES = [
  {
    feature: 'neverPlayed',
    label: 'Never played',
    icon: 'play',
    route: getSwipeRoute(NEVER_PLAYED_SOURCE),
    selectCount: selectNeverPlayedCount,
    needsPlayData: true,
  },
  {
    feature: 'forgotten',
    label: 'Forgotten',
    icon: 'clock',
    route: getSwipeRoute(FORGOTTEN_SOURCE),
    selectCount: selectForgottenCount,
    needsPlayData: true,
  },
  {
    feature: 'duplicates',
    label: 'Duplicates',
    icon: 'copy',
    route: { name: 'Duplicates' },
    selectCount: selectDuplicateGroupCount,
  },
  {
    feature: 'random',
    label: 'Random',
    icon: 'shuffle',
    route: getSwipeRoute(RANDOM_SOURCE),
    selectCount: selectUnreviewedCount,
  },
];

function SmartFilterTile({ feature, label, icon, route, selectCount }) {
  const openFeature = useOpenFeature();
  const isPro = useSelector(selectIsPro);
  const count = useFocusedSelector(selectCount);
  const countText = count === null ? '' : formatInteger(count);

  return (
    <Card
      tone="accent"
      aria-label={[label, countText, !isPro && 'needs Pro'].filter(Boolean).join(', ')}
      onPress={() => openFeature(feature, route)}
      style={styles.tile}
      testID={`smart-filter-${feature}`}
    >
      <View style={styles.topRow}>
        <Icon name={icon} size={19} color="onAccentSoft" style={styles.icon} />
        {!isPro && <Icon name="lock" size={13} color="onAccentSoft" strokeWidth={2} />}
        <AppText variant="block" color="onAccentSoft" isTabular>
          {countText}
        </AppText>
      </View>
      <AppText variant="bodyStrong">{label}</AppText>
    </Card>
  );
}

export function SmartFilterTiles() {
  const capabilities = useSelector(selectCapabilities);
  return (
    <HorizontalRow>
      {listSupportedOptions(TILES, capabilities).map(tile => (
        <SmartFilterTile key={tile.feature} {...tile} />
      ))}
    </HorizontalRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 102, gap: 6, paddingVertical: 10, paddingHorizontal: 11 },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 22 },
  icon: { marginRight: 'auto' },
});
