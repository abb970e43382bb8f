import { memo, useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { selectDecision } from '../../store/decisions/decisionSelectors';
import { triggerHaptic } from '../../store/settings/settingsThunks';
import { radii, useTheme } from '../../theme';
import { DecisionOverlay } from './DecisionOverlay';
import { SongCardContent } from './SongCardContent';
import { DIRECTIONS_BY_TYPE } from './swipeGeometry';
import { useCardMotion } from './useCardMotion';

/** `undoneType` is the decision that Undo just took back from this song, if any. */
export const SwipeCard = memo(function SwipeCard({ song, slot, undoneType, dragRatio, onDecide }) {
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const decisionType = useSelector(state => selectDecision(state, song.id)?.type);
  const onSwipe = useCallback(type => onDecide(song, type), [onDecide, song]);
  const onThresholdCrossed = useCallback(() => dispatch(triggerHaptic('selection')), [dispatch]);
  const direction = DIRECTIONS_BY_TYPE[slot === 'exiting' ? decisionType : undoneType] ?? 0;
  const { gesture, cardStyle, translateX } = useCardMotion({
    slot,
    direction,
    dragRatio,
    onSwipe,
    onThresholdCrossed,
  });
  const isCurrent = slot === 'current';
  const surfaceStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    boxShadow: `0 14px 32px -10px ${colors.shadow}`,
  };

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        aria-hidden={!isCurrent}
        style={[styles.card, styles[slot], surfaceStyle, cardStyle]}
        testID={isCurrent ? 'swipe-card' : undefined}
      >
        <SongCardContent song={song} onDecide={onSwipe} />
        <DecisionOverlay type="sortOut" translateX={translateX} />
        <DecisionOverlay type="keep" translateX={translateX} />
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { ...StyleSheet.absoluteFillObject, borderWidth: 1, borderRadius: radii.swipeCard },
  next: { zIndex: 0, pointerEvents: 'none' },
  current: { zIndex: 1 },
  exiting: { zIndex: 2, pointerEvents: 'none' },
});
