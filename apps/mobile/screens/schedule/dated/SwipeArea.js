import { useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { suppressClick } from './suppressClick';

const ACTIVATION_DISTANCE = 20;
const PAGE_TURN_DISTANCE = 48;
const NO_GESTURE = Gesture.Race();

/** Turns the page on a horizontal swipe. Place it inside a vertical ScrollView, not around one. */
export function SwipeArea({ dayNavigation, style, children }) {
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onEnd(({ translationX }, isCompleted) => {
          suppressClick();
          if (!isCompleted || Math.abs(translationX) < PAGE_TURN_DISTANCE) return;
          if (translationX < 0) dayNavigation.showNext();
          else dayNavigation.showPrevious();
        }),
    [dayNavigation],
  );
  // Attaching the handler is slow, so it follows the first frame.
  const attachedGesture = useDeferredValue(gesture, NO_GESTURE);
  return (
    <GestureDetector gesture={attachedGesture} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
