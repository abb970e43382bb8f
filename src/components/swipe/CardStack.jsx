import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { SwipeCard } from './SwipeCard';
import { CARD_EXIT_DURATION_MS } from './useCardMotion';

const getCardKey = card => card && `${card.position}/${card.song.id}`;

/** Keeps the previous card mounted while it leaves; the store has already moved on. */
function useExitingCard(currentCard) {
  const [{ shownCard, exitingCard }, setCards] = useState({ shownCard: currentCard });
  if (getCardKey(shownCard) !== getCardKey(currentCard)) {
    const hasAdvanced = shownCard && (!currentCard || currentCard.position > shownCard.position);
    setCards({ shownCard: currentCard, exitingCard: hasAdvanced ? shownCard : undefined });
  }

  useEffect(() => {
    if (!exitingCard) {
      return undefined;
    }
    const removeExitingCard = () => setCards(cards => ({ shownCard: cards.shownCard }));
    const timeoutId = setTimeout(removeExitingCard, CARD_EXIT_DURATION_MS * 2);
    return () => clearTimeout(timeoutId);
  }, [exitingCard]);

  return exitingCard;
}

/** `undoneStep` is the latest result of `undoLastStep`. */
export function CardStack({ cards: [currentCard, nextCard], undoneStep, dragRatio, onDecide }) {
  const exitingCard = useExitingCard(currentCard);
  const slots = [
    { slot: 'next', card: nextCard },
    { slot: 'current', card: currentCard },
    { slot: 'exiting', card: exitingCard },
  ].filter(({ card }) => card);

  return (
    <View style={styles.stack}>
      {slots.map(({ slot, card }) => (
        <SwipeCard
          key={getCardKey(card)}
          song={card.song}
          slot={slot}
          undoneType={
            slot === 'current' && undoneStep?.songId === card.song.id ? undoneStep.type : undefined
          }
          dragRatio={dragRatio}
          onDecide={onDecide}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, marginHorizontal: spacing.screen },
});
