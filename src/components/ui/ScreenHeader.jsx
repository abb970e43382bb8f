import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_BAR_MAX_FONT_SCALE, layout, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const TEXT_PROPS = {
  align: 'center',
  numberOfLines: 1,
  maxFontSizeMultiplier: FIXED_BAR_MAX_FONT_SCALE,
};

/** `children` are the actions on the right. A modal screen passes `backIcon="close"`. */
export function ScreenHeader({
  onBack,
  backIcon = 'chevronLeft',
  title,
  subtitle,
  children,
  style,
  testID,
}) {
  // Mirroring the actions' width on the left centres the title whenever it fits.
  const actionsWidth = Children.toArray(children).length * layout.minTouchTarget;

  return (
    <View style={[styles.header, style]} testID={testID}>
      <View style={[styles.side, styles.back, { flexBasis: actionsWidth }]}>
        {onBack && (
          <IconButton
            icon={backIcon}
            label={backIcon === 'close' ? 'Close' : 'Back'}
            onPress={onBack}
            testID="back-button"
          />
        )}
      </View>
      {Boolean(title) && (
        <View style={styles.titles}>
          <AppText role="heading" variant="block" {...TEXT_PROPS}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="label" color="textSecondary" isTabular {...TEXT_PROPS}>
              {subtitle}
            </AppText>
          )}
        </View>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.headerHeight,
    paddingHorizontal: spacing.sm,
  },
  side: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: layout.minTouchTarget,
  },
  back: { flexShrink: 100 },
  actions: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1 },
});
