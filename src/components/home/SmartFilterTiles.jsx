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
import { selectDuplicateGroupCount } from '../../store/duplicates/duplicateSelectors';
import { selectIsPro } from '../../store/entitlement/entitlementSlice';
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
    countName: 'neverPlayedCount',
    needsPlayData: true,
  },
  {
    feature: 'forgotten',
    label: 'Forgotten',
    icon: 'clock',
    route: getSwipeRoute(FORGOTTEN_SOURCE),
    countName: 'forgottenCount',
    needsPlayData: true,
  },
  {
    feature: 'duplicates',
    label: 'Duplicates',
    icon: 'copy',
    route: { name: 'Duplicates' },
    countName: 'duplicateGroupCount',
  },
  {
    feature: 'random',
    label: 'Random',
    icon: 'shuffle',
    route: getSwipeRoute(RANDOM_SOURCE),
    countName: 'unreviewedCount',
  },
];

function SmartFilterTile({ feature, label, icon, route, count }) {
  const openFeature = useOpenFeature();
  const isPro = useSelector(selectIsPro);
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

export function SmartFilterTiles({ content }) {
  const counts = { ...content, duplicateGroupCount: useFocusedSelector(selectDuplicateGroupCount) };
  return (
    <HorizontalRow>
      {listSupportedOptions(TILES, content).map(({ countName, ...tile }) => (
        <SmartFilterTile key={tile.feature} {...tile} count={counts[countName]} />
      ))}
    </HorizontalRow>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: 102, gap: 6, paddingVertical: 10, paddingHorizontal: 11 },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 22 },
  icon: { marginRight: 'auto' },
});
