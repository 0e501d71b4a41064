import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { suppressClick } from './suppressClick';

const ACTIVATION_DISTANCE = 20;
const PAGE_TURN_DISTANCE = 48;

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
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
