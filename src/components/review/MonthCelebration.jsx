import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { getMonthTitle } from '../../domain/formatting/getSourceTitle';
import { DECIDED_LABELS } from '../../domain/formatting/songLabels';
import { countSongsByStatus, findNextMonth } from '../../domain/library/libraryOverview';
import { findSongGroup } from '../../domain/library/songSources';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectLibrary, selectReviewIndex } from '../../store/library/librarySelectors';
import { spacing } from '../../theme';
import { Illustration } from '../illustrations';
import { AppText, Button, Card, FadeInView } from '../ui';
import { DecisionCountTiles } from './DecisionCountTiles';

export function MonthCelebration({ source }) {
  const navigation = useNavigation();
  const library = useSelector(selectLibrary);
  const reviewIndex = useSelector(selectReviewIndex);
  const month = findSongGroup(library, source);
  useAnnouncement(month && `Month finished: ${getMonthTitle(month)}`);

  if (!month) {
    return null;
  }
  const nextMonth = findNextMonth(library, reviewIndex, month.key)?.month;

  return (
    <FadeInView testID="month-celebration">
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Illustration name="celebration" size={112} />
          <View accessible role="alert" style={styles.texts}>
            <AppText variant="label" color="accentStrong">
              Month finished
            </AppText>
            <AppText variant="section">{getMonthTitle(month)}</AppText>
          </View>
        </View>
        <DecisionCountTiles
          variant="plain"
          counts={countSongsByStatus(month, reviewIndex)}
          labels={{ ...DECIDED_LABELS, bookmark: 'For later' }}
        />
        {nextMonth && (
          <Button
            variant="secondary"
            size="small"
            label={`Next: ${getMonthTitle(nextMonth)}`}
            onPress={() =>
              navigation.replace('Swipe', { source: { type: 'month', key: nextMonth.key } })
            }
            testID="next-month-button"
          />
        )}
      </Card>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
