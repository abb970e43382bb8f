import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Hero } from '../layout/Hero';
import { ListGroup, ListItem } from '../ui';

export function OnboardingPage({ page: { points, ...heroProps }, width, isCurrent }) {
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      alwaysBounceVertical={false}
      style={{ width }}
      contentContainerStyle={styles.content}
    >
      <Hero heightRatio={0.4} {...heroProps} />
      <ListGroup>
        {points.map(point => (
          <ListItem key={point.title} accessible {...point} />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.screen,
  },
});
