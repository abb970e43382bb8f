import { useCallback, useEffect, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs, springs } from '../../theme';
import { DIRECTIONS_BY_TYPE, getDragRatio, getReleaseType } from './swipeGeometry';

export const CARD_EXIT_DURATION_MS = 280;

const EXIT_WIDTH_RATIO = 1.35;
const MAX_TILT_DEGREES = 10;
const NEXT_CARD_SCALE = 0.94;
const NEXT_CARD_OFFSET_Y = 26;
const VERTICAL_DRAG_RATIO = 0.35;
const ACTIVATION_DISTANCE = 8;

const EXIT_CONFIG = { duration: CARD_EXIT_DURATION_MS, easing: Easing.out(Easing.quad) };
const FADE_CONFIG = { duration: durationsMs.fast, reduceMotion: ReduceMotion.Never };

/**
 * Moves one card on the UI thread. `slot` is `current`, `next` or `exiting`. `direction` (-1, 0 or 1)
 * is the side that the card leaves to, or mounts from after Undo. `dragRatio` is shared with the
 * other cards and the buttons. `onSwipe(type)` returns whether the decision was recorded.
 */
export function useCardMotion({ slot, direction, dragRatio, onSwipe, onThresholdCrossed }) {
  const { width } = useWindowDimensions();
  const exitDistance = width * EXIT_WIDTH_RATIO;
  const translateX = useSharedValue(direction * exitDistance);
  const translateY = useSharedValue(0);
  const depth = useSharedValue(slot === 'next' ? 1 : 0);
  const opacity = useSharedValue(0);

  const springBack = useCallback(() => {
    'worklet';
    translateX.set(withSpring(0, springs.standard));
    translateY.set(withSpring(0, springs.standard));
  }, [translateX, translateY]);

  useEffect(() => {
    const fadesOut = slot === 'exiting' && direction === 0;
    opacity.set(withTiming(fadesOut ? 0 : 1, FADE_CONFIG));
    if (slot === 'exiting') {
      translateX.set(withTiming(direction * exitDistance, EXIT_CONFIG));
      dragRatio.set(withTiming(0));
      return;
    }
    springBack();
    if (slot === 'current') {
      // The drag has already raised this card part of the way.
      depth.set(depth.get() * (1 - Math.abs(dragRatio.get())));
    }
    depth.set(withSpring(slot === 'next' ? 1 : 0, springs.standard));
  }, [depth, direction, dragRatio, exitDistance, opacity, slot, springBack, translateX]);

  const gesture = useMemo(() => {
    function cancelSwipe() {
      'worklet';
      springBack();
      dragRatio.set(withTiming(0));
    }

    function finishSwipe(type) {
      if (!onSwipe(type)) {
        cancelSwipe();
      }
    }

    return Gesture.Pan()
      .withTestId(slot === 'current' ? 'swipe-gesture' : `${slot}-card-gesture`)
      .enabled(slot === 'current')
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onUpdate(event => {
        const ratio = clamp(getDragRatio(event.translationX, width), -1, 1);
        if (Math.abs(ratio) === 1 && ratio !== dragRatio.get()) {
          scheduleOnRN(onThresholdCrossed);
        }
        dragRatio.set(ratio);
        translateX.set(event.translationX);
        translateY.set(event.translationY * VERTICAL_DRAG_RATIO);
      })
      .onEnd((event, isCompleted) => {
        // The system cancels the gesture when the app is backgrounded mid-swipe.
        const type = isCompleted ? getReleaseType(event, width) : null;
        if (type === null) {
          cancelSwipe();
          return;
        }
        translateX.set(withTiming(DIRECTIONS_BY_TYPE[type] * exitDistance, EXIT_CONFIG));
        scheduleOnRN(finishSwipe, type);
      });
  }, [
    dragRatio,
    exitDistance,
    onSwipe,
    onThresholdCrossed,
    slot,
    springBack,
    translateX,
    translateY,
    width,
  ]);

  const cardStyle = useAnimatedStyle(() => {
    const visibleDepth = depth.get() * (1 - Math.abs(dragRatio.get()));
    const tiltDegrees = clamp((translateX.get() / width) * 2, -1, 1) * MAX_TILT_DEGREES;
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: translateX.get() },
        { translateY: translateY.get() + visibleDepth * NEXT_CARD_OFFSET_Y },
        { rotate: `${tiltDegrees}deg` },
        { scale: 1 - visibleDepth * (1 - NEXT_CARD_SCALE) },
      ],
    };
  });

  return { gesture, cardStyle, translateX };
}
