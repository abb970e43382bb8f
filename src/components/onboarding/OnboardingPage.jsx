import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Hero } from '../layout/Hero';
import { ListGroup, ListItem } from '../ui';

export function OnboardingPage({ page: { points, ...heroProps }, width, isCurrent }) {
  return (
    // ScrollView ignores `aria-hidden` on a phone.
    <View aria-hidden={!isCurrent} style={{ width }}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Hero heightRatio={0.4} {...heroProps} />
        <ListGroup>
          {points.map(point => (
            <ListItem key={point.title} accessible {...point} />
          ))}
        </ListGroup>
      </ScrollView>
    </View>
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
