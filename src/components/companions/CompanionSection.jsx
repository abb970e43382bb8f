import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, useColor } from '../../theme';
import { Illustration } from '../illustrations';
import { AppText, Icon, Skeleton } from '../ui';

const ILLUSTRATION_WIDTH_RATIO = 0.34;
const MAX_ILLUSTRATION_WIDTH = 150;

const TONES = {
  ready: { icon: 'check', fill: 'keepSoft', content: 'keep' },
  setup: { icon: 'info', fill: 'accentSoft', content: 'onAccentSoft' },
  locked: { icon: 'lock', fill: 'accentSoft', content: 'onAccentSoft' },
};

function StatusBadge({ tone, label }) {
  const { icon, fill, content } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColor(fill) }]}>
      <Icon name={icon} size={14} color={content} strokeWidth={2} />
      <AppText variant="caption" color={content} style={styles.badgeLabel}>
        {label}
      </AppText>
    </View>
  );
}

/** `status` is `{ tone, label }`, or null while it loads. */
export function CompanionSection({ illustration, title, description, status, children, testID }) {
  const { width, fontScale } = useWindowDimensions();
  const size = Math.min(MAX_ILLUSTRATION_WIDTH, width * ILLUSTRATION_WIDTH_RATIO);

  return (
    <View style={styles.section} testID={testID}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText color="textSecondary">{description}</AppText>
          {status ? (
            <StatusBadge {...status} />
          ) : (
            <Skeleton width={96} height={26} radius={radii.full} style={styles.badge} />
          )}
        </View>
        <Illustration name={illustration} size={size / Math.max(1, fontScale)} isAnimated={false} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.card,
  },
  badgeLabel: { flexShrink: 1 },
});
