import { StyleSheet, View } from 'react-native';
import { pressScales, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { PressableScale } from './PressableScale';

export function ListItem({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = Boolean(onPress) && !trailing && !isDestructive,
  style,
  ...containerProps
}) {
  const Container = onPress ? PressableScale : View;
  const pressProps = onPress && { onPress, pressedScale: pressScales.surface };
  const badgeColors = isDestructive && { color: 'error', backgroundColor: 'sortOutSoft' };

  return (
    <Container style={[styles.row, style]} {...pressProps} {...containerProps}>
      {leading}
      {icon && <IconBadge icon={icon} size={36} {...badgeColors} />}
      <View style={styles.texts}>
        <AppText variant="row" color={isDestructive ? 'error' : 'textPrimary'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevronRight" size={16} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '40%' },
});
