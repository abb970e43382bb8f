import { StyleSheet, View } from 'react-native';
import { getSavingPercent } from '../../domain/offers';
import { FIXED_BAR_MAX_FONT_SCALE, radii, spacing, useColor } from '../../theme';
import { AppText, Card, Icon, Skeleton } from '../ui';

const PERIOD_LABELS = { year: 'Yearly', month: 'Monthly' };
const OFFER_HEIGHT = 88;

function SavingBadge({ percent }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColor('accentStrong') }]}>
      <AppText variant="label" color="onAccent" maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}>
        Save {percent}%
      </AppText>
    </View>
  );
}

function OfferCard({ offer: { period, displayPrice }, savingPercent, isSelected, ...cardProps }) {
  const borderColor = useColor(isSelected ? 'accent' : 'border');
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      disabledOpacity={isSelected ? 1 : undefined}
      style={[styles.offer, { borderColor }]}
      testID={`offer-${period}`}
      {...cardProps}
    >
      <AppText variant="label" color="textSecondary">
        {PERIOD_LABELS[period]}
      </AppText>
      <AppText variant="section" numberOfLines={1} adjustsFontSizeToFit>
        {displayPrice}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        per {period}
      </AppText>
      {isSelected && <Icon name="check" size={18} color="accentStrong" style={styles.check} />}
      {savingPercent > 0 && <SavingBadge percent={savingPercent} />}
    </Card>
  );
}

export function OfferPicker({ offers, selectedOffer, onSelect, disabled }) {
  return (
    <View role="radiogroup" aria-label="Plans" style={styles.row}>
      {offers.map(offer => (
        <OfferCard
          key={offer.id}
          offer={offer}
          savingPercent={getSavingPercent(offer, offers)}
          isSelected={offer === selectedOffer}
          disabled={disabled}
          onPress={() => onSelect(offer.id)}
        />
      ))}
    </View>
  );
}

export function OfferPickerSkeleton() {
  return (
    <View style={styles.row} testID="offers-loading">
      {Object.keys(PERIOD_LABELS).map(period => (
        <View key={period} style={styles.placeholder}>
          <Skeleton height={OFFER_HEIGHT} radius={radii.card} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingTop: 10, paddingBottom: spacing.xs },
  offer: {
    flex: 1,
    justifyContent: 'center',
    minHeight: OFFER_HEIGHT,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
  },
  placeholder: { flex: 1 },
  check: { position: 'absolute', right: 10, bottom: 10 },
  badge: {
    position: 'absolute',
    top: -11,
    right: 10,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
  },
});
