import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

export function ListGroup({ title, footer, children, style, testID }) {
  return (
    <View style={[styles.group, style]} testID={testID}>
      {title && <SectionHeader title={title} variant="label" style={styles.annotation} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
      {Boolean(footer) && (
        <AppText variant="caption" color="textSecondary" style={styles.annotation}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingVertical: 2, paddingHorizontal: 14 },
  annotation: { paddingHorizontal: spacing.xs },
});
