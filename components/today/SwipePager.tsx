import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationMs } from '../../design-system';

const ACTIVATION_DISTANCE = 20;
const PAGE_DISTANCE = 60;
const DRAG_RESISTANCE = 0.4;

interface SwipePagerProps {
  testID: string;
  /** -1 for a swipe to the previous page, and 1 for the next. */
  onSwipe: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows a sideways drag and reports a page change. Vertical drags are left to the scroll view. */
export function SwipePager({ testID, onSwipe, style, children }: SwipePagerProps): ReactElement {
  const offset = useSharedValue(0);
  const panGesture = usePanGesture({
    testID,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX * DRAG_RESISTANCE);
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      if (Math.abs(translationX) >= PAGE_DISTANCE) {
        // The new page slides in from the side opposite to the drag.
        offset.set(-offset.get());
        scheduleOnRN(onSwipe, translationX > 0 ? -1 : 1);
      }
      offset.set(withTiming(0, { duration: durationMs.medium }));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
