import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, useIsCompactHeight } from '../../theme';
import { Illustration } from '../illustrations';
import { AppText } from '../ui';

const COMPACT_ILLUSTRATION_SCALE = 0.7;

/** An illustration, as wide as `heightRatio` of the window's height, above a title and message. */
export function Hero({ illustration, heightRatio, title, message }) {
  const { width, height } = useWindowDimensions();
  const isCompact = useIsCompactHeight();
  const size = height * heightRatio * (isCompact ? COMPACT_ILLUSTRATION_SCALE : 1);

  return (
    <View style={styles.hero}>
      <Illustration name={illustration} size={Math.min(size, width - 2 * spacing.screen)} />
      <AppText role="heading" variant={isCompact ? 'title' : 'screenTitle'} align="center">
        {title}
      </AppText>
      <AppText variant={isCompact ? 'body' : 'lead'} color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.sm },
});
