import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { AppText, Button, ScreenTitle } from '../ui';

/** A list's title and count, with its main action when `onSwipe` is given. */
export function ListHeading({ title, summary, onSwipe }) {
  useAnnouncement(summary, { announcesOnMount: false });

  return (
    <View>
      <ScreenTitle title={title} numberOfLines={3} />
      <View style={styles.row}>
        <AppText color="textSecondary" isTabular style={styles.summary} testID="list-summary">
          {summary}
        </AppText>
        {onSwipe && (
          <Button
            size="small"
            icon="cards"
            label="Swipe these"
            onPress={onSwipe}
            testID="swipe-these-button"
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    minHeight: 44,
  },
  summary: { flexGrow: 1, flexBasis: 120 },
});
