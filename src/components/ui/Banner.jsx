import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TONES = {
  info: { fill: 'accentSoft', content: 'onAccentSoft', defaultIcon: 'info' },
  success: { fill: 'keepSoft', content: 'keep', defaultIcon: 'check' },
  warning: { fill: 'sortOutSoft', content: 'error', defaultIcon: 'alert' },
};

export function Banner({
  tone = 'info',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  style,
  testID,
}) {
  const { colors } = useTheme();
  const { fill, content, defaultIcon } = TONES[tone];
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <View style={[styles.banner, { backgroundColor: colors[fill] }, style]} testID={testID}>
      <Icon name={icon ?? defaultIcon} size={20} color={content} />
      <View accessible role="alert" style={styles.texts}>
        {title && <AppText variant="row">{title}</AppText>}
        {message && <AppText variant={title ? 'caption' : 'body'}>{message}</AppText>}
      </View>
      {actionLabel && (
        <Button
          variant="text"
          size="small"
          color={content}
          label={actionLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 6,
    borderRadius: radii.card,
  },
  texts: { flex: 1, paddingVertical: 14, paddingLeft: spacing.md, paddingRight: spacing.sm },
  action: { maxWidth: '40%' },
});
