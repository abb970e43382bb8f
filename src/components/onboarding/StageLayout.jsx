import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { FooterLayout } from '../layout/FooterLayout';
import { Hero } from '../layout/Hero';
import { FadeInView, Screen } from '../ui';
import { WordmarkHeader } from './WordmarkHeader';

/** The frame of the screens that come before the navigator. */
export function StageLayout({ footer, children, testID, ...heroProps }) {
  useAnnouncement(heroProps.title);

  return (
    <Screen testID={testID}>
      <WordmarkHeader />
      <FooterLayout footer={footer}>
        <FadeInView style={styles.content}>
          <Hero heightRatio={0.32} {...heroProps} />
          {children}
        </FadeInView>
      </FooterLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
