import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { ScrollPage } from '../layout/ScrollPage';
import { AppText, ScreenTitle, SectionHeader } from '../ui';

/** A page of text. `children` precede `sections`, each of which is `{ title, paragraphs }`. */
export function DocumentLayout({ title, subtitle, sections = [], children, testID }) {
  return (
    <ScrollPage contentStyle={styles.content} testID={testID}>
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
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxl },
  section: { gap: spacing.sm },
});
