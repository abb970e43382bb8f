import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { Card, SectionHeader } from '../ui';

export function StatsCard({ title, detail, controls, children, testID }) {
  return (
    <Card style={styles.card} testID={testID}>
      <SectionHeader title={title} detail={detail} variant="block">
        {controls}
      </SectionHeader>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
