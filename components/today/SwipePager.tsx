import { useRef, type ReactElement, type ReactNode } from 'react';
import type { GestureResponderEvent, StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durationMs } from '../../design-system';

const ACTIVATION_DISTANCE = 16;
const PAGE_DISTANCE = 60;
const DRAG_OFFSET_RATIO = 0.4;

interface SwipePagerProps {
  /** -1 for a swipe to the previous page, and 1 for the next. */
  onSwipe: (direction: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Follows a sideways drag and reports a page change. Taps and vertical drags are left to other views. */
export function SwipePager({ onSwipe, style, children }: SwipePagerProps): ReactElement {
  const touchStart = useRef({ x: 0, y: 0 });
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function getDrag({ nativeEvent }: GestureResponderEvent): { x: number; y: number } {
    return { x: nativeEvent.pageX - touchStart.current.x, y: nativeEvent.pageY - touchStart.current.y };
  }

  function recordTouchStart({ nativeEvent }: GestureResponderEvent): boolean {
    touchStart.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  function isSidewaysDrag(event: GestureResponderEvent): boolean {
    const { x, y } = getDrag(event);
    return Math.abs(x) > ACTIVATION_DISTANCE && Math.abs(x) > 2 * Math.abs(y);
  }

  function resetOffset(): void {
    offset.set(withTiming(0, { duration: durationMs.medium }));
  }

  function finishDrag(event: GestureResponderEvent): void {
    const { x } = getDrag(event);
    if (Math.abs(x) >= PAGE_DISTANCE) {
      // The new page slides in from the side opposite to the drag.
      offset.set(-x * DRAG_OFFSET_RATIO);
      onSwipe(x > 0 ? -1 : 1);
    }
    resetOffset();
  }

  return (
    <Animated.View
      onStartShouldSetResponderCapture={recordTouchStart}
      onMoveShouldSetResponderCapture={isSidewaysDrag}
      // Returning true stops Android's ScrollView from cancelling a drag that drifts vertically.
      onResponderGrant={() => true}
      onResponderMove={(event) => offset.set(getDrag(event).x * DRAG_OFFSET_RATIO)}
      onResponderRelease={finishDrag}
      onResponderTerminate={resetOffset}
      onResponderTerminationRequest={() => false}
      style={[style, dragStyle]}
    >
      {children}
    </Animated.View>
  );
}
