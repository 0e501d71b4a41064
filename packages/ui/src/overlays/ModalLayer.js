import { useEffect, useEffectEvent } from 'react';
import { Animated, BackHandler, StyleSheet, useAnimatedValue } from 'react-native';
import { useOverlayRegistration } from './OverlayHost';

const FADE_DURATION_MS = 150;

/** Covers the app while mounted. Android's back button and VoiceOver's escape call `onDismiss`. */
export function ModalLayer({ label, onDismiss, children }) {
  useOverlayRegistration();
  const opacity = useAnimatedValue(0);
  const handleBackPress = useEffectEvent(() => {
    onDismiss();
    return true;
  });

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  // Subscribes once: BackHandler calls the newest listener first, which must be the top layer's.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      role="dialog"
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}
