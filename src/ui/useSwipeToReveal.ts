import { useLayoutEffect, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TRANSITION_DURATION_MS } from './theme/metrics';
import { useTheme } from './theme/ThemeContext';

/** A drag becomes a swipe after this horizontal distance, and a scroll after this vertical one. */
const DRAG_THRESHOLD = 12;

/** A released row settles on the side where its velocity would take it within this time. */
const PROJECTION_SECONDS = 0.1;

interface SwipeToReveal {
  gesture: PanGesture;
  rowStyle: AnimatedStyle<ViewStyle>;
  /** True from the start of a swipe until the row has closed again. */
  isOpen: boolean;
  closeRow: () => void;
}

/** Lets a row slide up to `revealWidth` toward the start edge. A new `itemId` closes it. */
export function useSwipeToReveal(revealWidth: number, itemId: string | undefined): SwipeToReveal {
  const directionSign = useTheme().isRightToLeft ? 1 : -1;
  const [isOpen, setIsOpen] = useState(false);
  const offset = useSharedValue(0);

  useLayoutEffect(() => {
    return function resetRow() {
      offset.set(0);
      setIsOpen(false);
    };
  }, [itemId, offset]);

  const animateOffset = (targetOffset: number) => {
    'worklet';
    offset.set(
      withTiming(targetOffset, { duration: TRANSITION_DURATION_MS }, (isFinished) => {
        if (isFinished && targetOffset === 0) {
          scheduleOnRN(setIsOpen, false);
        }
      }),
    );
  };

  const gesture = Gesture.Pan()
    .activeOffsetX(isOpen ? [-DRAG_THRESHOLD, DRAG_THRESHOLD] : directionSign * DRAG_THRESHOLD)
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => scheduleOnRN(setIsOpen, true))
    .onChange(({ changeX }) =>
      offset.set(clamp(offset.get() + directionSign * changeX, 0, revealWidth)),
    )
    .onEnd(({ velocityX }) => {
      const projectedOffset = offset.get() + directionSign * velocityX * PROJECTION_SECONDS;
      animateOffset(projectedOffset > revealWidth / 2 ? revealWidth : 0);
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: directionSign * offset.get() }],
  }));
  return { gesture, rowStyle, isOpen, closeRow: () => animateOffset(0) };
}
