import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

export function ScreenTitle({ title, subtitle, align, numberOfLines, style, testID }) {
  return (
    <View style={[styles.container, style]} testID={testID}>
      <AppText role="heading" variant="screenTitle" align={align} numberOfLines={numberOfLines}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText color="textSecondary" align={align}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
});
