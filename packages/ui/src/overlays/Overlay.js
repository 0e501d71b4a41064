import { useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createThemedStyles } from '../theme/themeContext';
import { ModalLayer } from './ModalLayer';

/** The base of dialogs, sheets and menus. `style` positions `children` in the area above the keyboard. */
export function Overlay({
  label,
  dimmed = true,
  dismissOnBackdrop = true,
  onDismiss,
  style,
  children,
}) {
  const styles = useStyles();
  const dismissOverlay = () => onDismiss?.();

  // A field behind the overlay would otherwise keep the keyboard and receive what is typed.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  function handleBackdropRelease(event) {
    // A touch browser would otherwise click whatever the closed overlay uncovers.
    event.preventDefault();
    // iOS has no key that hides the keyboard, and a tap meant for that must not discard the input.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (dismissOnBackdrop) dismissOverlay();
  }

  return (
    <Portal>
      <ModalLayer label={label} onDismiss={dismissOverlay}>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={handleBackdropRelease}
          style={[StyleSheet.absoluteFill, dimmed && styles.backdrop]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.area}>
          <View style={[styles.area, style]}>{children}</View>
        </KeyboardAvoidingView>
      </ModalLayer>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  area: { flex: 1, pointerEvents: 'box-none' },
}));
