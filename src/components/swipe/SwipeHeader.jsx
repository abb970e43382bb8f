import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { formatInteger } from '../../domain/formatting/formatNumbers';
import { getSessionTitle } from '../../domain/formatting/getSourceTitle';
import { joinLabels } from '../../domain/formatting/songLabels';
import { BOOKMARKS_SOURCE, isSameSource } from '../../domain/library/songSources';
import { selectLibrary } from '../../store/library/librarySelectors';
import { selectSwipeableCount } from '../../store/swipeSession/swipeSessionSelectors';
import { selectRemainingActionCount } from '../../store/usage/usageSelectors';
import { spacing, useIsCompactHeight } from '../../theme';
import { IconButton, ProgressBar, ScreenHeader } from '../ui';

function getPositionLabel({ card, songCount, isCompact }) {
  if (!card) {
    return 'Done';
  }
  return card.isSecondPass
    ? 'Skipped'
    : [card.position + 1, songCount].map(formatInteger).join(isCompact ? '/' : ' of ');
}

export function SwipeHeader({ session, cards: [card, nextCard], onShuffle }) {
  const navigation = useNavigation();
  const { source, order, filterJson } = session;
  const title = useSelector(state => getSessionTitle(selectLibrary(state), session));
  const swipeableCount = useSelector(selectSwipeableCount);
  const remainingActionCount = useSelector(selectRemainingActionCount);
  const isCompact = useIsCompactHeight();
  const passedCount = card && !card.isSecondPass ? card.position : order.length - swipeableCount;

  function openList() {
    if (isSameSource(source, BOOKMARKS_SOURCE)) {
      navigation.popTo('Tabs', { screen: 'Bookmarks' });
    } else {
      const filter = JSON.parse(filterJson) ?? undefined;
      navigation.navigate('SongList', { source, filter });
    }
  }

  return (
    <>
      <ScreenHeader
        onBack={navigation.goBack}
        title={title}
        subtitle={joinLabels(
          getPositionLabel({ card, songCount: order.length, isCompact }),
          remainingActionCount !== Infinity && `${remainingActionCount} left today`,
        )}
      >
        <IconButton
          icon="shuffle"
          label="Shuffle"
          disabled={!nextCard || nextCard.isSecondPass !== card.isSecondPass}
          onPress={onShuffle}
          testID="shuffle-button"
        />
        <IconButton icon="list" label="Show as a list" onPress={openList} testID="list-button" />
      </ScreenHeader>
      <ProgressBar progress={passedCount / order.length} height={3} style={styles.progress} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.screen },
});
