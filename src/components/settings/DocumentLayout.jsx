import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { AppText, Screen, ScreenHeader, ScreenTitle, SectionHeader } from '../ui';

/** A page of text. `children` precede `sections`, each of which is `{ title, paragraphs }`. */
export function DocumentLayout({ title, subtitle, sections = [], children, testID }) {
  const navigation = useNavigation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.xxxl;

  return (
    <Screen edges={['top']} testID={testID}>
      <ScreenHeader onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <ScreenTitle title={title} subtitle={subtitle} />
        {children}
        {sections.map(section => (
          <View key={section.title} style={styles.section}>
            <SectionHeader title={section.title} variant="block" />
            {section.paragraphs.map(paragraph => (
              <AppText key={paragraph} variant="lead" color="textSecondary" selectable>
                {paragraph}
              </AppText>
            ))}
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl, paddingHorizontal: spacing.screen },
  section: { gap: spacing.sm },
});
