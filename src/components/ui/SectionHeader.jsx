import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';

export function SectionHeader({ title, detail, variant = 'section', children, style, testID }) {
  return (
    <View style={[styles.header, style]} testID={testID}>
      <AppText
        role="heading"
        variant={variant}
        color={variant === 'label' ? 'textSecondary' : 'textPrimary'}
        style={styles.title}
      >
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="label" color="textSecondary" isTabular>
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
