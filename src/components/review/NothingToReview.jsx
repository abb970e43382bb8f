import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { selectSwipeableCount } from '../../store/swipeSession/swipeSessionSelectors';
import { EmptyState } from '../ui';

export function NothingToReview({ isAfterLastCard }) {
  const navigation = useNavigation();
  const skippedCount = useSelector(state => (isAfterLastCard ? selectSwipeableCount(state) : 0));
  return (
    <EmptyState
      illustration="review"
      title="Nothing to review"
      message={
        skippedCount > 0
          ? `${formatCount(skippedCount, 'song is', 'songs are')} still to sort, whenever you like.`
          : 'Songs you sort out, keep or bookmark wait here until you commit.'
      }
      actionLabel="Back to Home"
      onAction={() => navigation.popTo('Tabs', { screen: 'Home' })}
      testID="nothing-to-review"
    />
  );
}
