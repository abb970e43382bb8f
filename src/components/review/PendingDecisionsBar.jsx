import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import { selectWaitingCount } from '../../store/decisions/decisionSelectors';
import { FIXED_BAR_MAX_FONT_SCALE, pressScales, radii, spacing, useTheme } from '../../theme';
import { AppText, BottomBar, FadeInView, Icon, PressableScale } from '../ui';

const BAR_HEIGHT = 46;

/** The extra bottom padding that lets a list scroll clear of the bar. */
export const PENDING_BAR_CLEARANCE = BAR_HEIGHT + spacing.sm;

const TEXT_PROPS = {
  color: 'onInverse',
  numberOfLines: 1,
  maxFontSizeMultiplier: FIXED_BAR_MAX_FONT_SCALE,
};

/** Floats `bottom` points above its parent's lower edge while decisions wait for the user. */
export function PendingDecisionsBar({ bottom }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const waitingCount = useFocusedSelector(selectWaitingCount);
  if (waitingCount === 0) {
    return null;
  }
  return (
    <BottomBar bottom={bottom}>
      <FadeInView>
        <PressableScale
          pressedScale={pressScales.surface}
          onPress={() => navigation.navigate('Review')}
          style={[styles.bar, { backgroundColor: colors.inverseSurface }]}
          testID="review-button"
        >
          <AppText variant="row" isTabular style={styles.message} {...TEXT_PROPS}>
            {`${formatCount(waitingCount, 'decision')} waiting`}
          </AppText>
          <AppText variant="bodyStrong" {...TEXT_PROPS}>
            Review
          </AppText>
          <Icon name="chevronRight" size={16} color="onInverse" strokeWidth={2.2} />
        </PressableScale>
      </FadeInView>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 18,
    paddingRight: spacing.md,
    borderRadius: radii.full,
  },
  message: { flex: 1 },
});
