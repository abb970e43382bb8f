import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { formatCount } from '../../domain/formatting/formatNumbers';
import { selectUnconfirmedCount } from '../../store/decisions/decisionSelectors';
import { selectCards } from '../../store/swipeSession/swipeSessionSelectors';
import { FIXED_BAR_MAX_FONT_SCALE, layout, spacing, useIsCompactHeight } from '../../theme';
import { AppText, BottomBar, Button, Screen } from '../ui';
import { CardStack } from './CardStack';
import { SwipeActions } from './SwipeActions';
import { SwipeBackdrop } from './SwipeBackdrop';
import { SwipeHeader } from './SwipeHeader';
import { CARD_EXIT_DURATION_MS } from './useCardMotion';
import { useCardPreviews } from './useCardPreviews';
import { useSwipeActions } from './useSwipeActions';

function useReviewAfterLastCard(isFinished, source) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if (!isFinished) {
        return undefined;
      }
      const openReview = () => navigation.replace('Review', { finishedSource: source });
      const timeoutId = setTimeout(openReview, CARD_EXIT_DURATION_MS);
      return () => clearTimeout(timeoutId);
    }, [isFinished, navigation, source]),
  );
}

function ReviewLink() {
  const navigation = useNavigation();
  const unconfirmedCount = useSelector(selectUnconfirmedCount);
  return (
    <View style={styles.footer}>
      {unconfirmedCount > 0 ? (
        <Button
          variant="text"
          label={`Review ${formatCount(unconfirmedCount, 'decision')}`}
          onPress={() => navigation.navigate('Review')}
          testID="review-button"
        />
      ) : (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={FIXED_BAR_MAX_FONT_SCALE}
        >
          Swipe left to sort out, right to keep.
        </AppText>
      )}
    </View>
  );
}

export function SwipeSessionView({ session }) {
  const cards = useSelector(selectCards);
  const { actions, undoneStep } = useSwipeActions();
  const dragRatio = useSharedValue(0);
  const isCompact = useIsCompactHeight();
  const song = cards[0]?.song;
  useCardPreviews(cards);
  useReviewAfterLastCard(!song, session.source);

  return (
    <Screen backdrop={<SwipeBackdrop song={song} />} style={styles.screen} testID="swipe-screen">
      <SwipeHeader session={session} cards={cards} onShuffle={actions.shuffleSongs} />
      <View style={[styles.body, isCompact && styles.compactBody]}>
        <CardStack
          cards={cards}
          undoneStep={undoneStep}
          dragRatio={dragRatio}
          onDecide={actions.decideSong}
        />
      </View>
      <BottomBar>
        <SwipeActions song={song} dragRatio={dragRatio} actions={actions} />
        <ReviewLink />
      </BottomBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  body: { flex: 1, zIndex: 1, paddingTop: 14, paddingBottom: spacing.xxl },
  compactBody: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  footer: {
    minHeight: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
  },
});
