import { createContext, useCallback, useContext, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { MessageText } from '../display/MessageText';
import { isLargeText } from '../theme/fontScale';
import { FAB_CLEARANCE, radii, spacing, TOUCH_TARGET } from '../theme/scales';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

const SnackbarContext = createContext(null);

/** Returns `showSnackbar(message, { actionLabel, onAction })`. A new message replaces the current one. */
export function useSnackbar() {
  return useContext(SnackbarContext);
}

/** Paper draws the action beside the message, which leaves large text one word a line. */
function StackedAction({ action, onDismiss }) {
  function handlePress() {
    action.onPress();
    onDismiss();
  }

  return (
    <Touchable onPress={handlePress} style={[styles.action, styles.stackedAction]}>
      <AppText variant="bodyStrong" color="inversePrimary">
        {action.label}
      </AppText>
    </Touchable>
  );
}

export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState({ key: 0, isVisible: false });

  const showSnackbar = useCallback((message, options) => {
    setSnackbar(({ key }) => ({ ...options, message, key: key + 1, isVisible: true }));
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, []);

  function dismissSnackbar() {
    setSnackbar((current) =>
      current.key === snackbar.key ? { ...current, isVisible: false } : current,
    );
  }

  const isStacked = isLargeText();
  const action = snackbar.actionLabel
    ? {
        label: snackbar.actionLabel,
        onPress: () => snackbar.onAction(),
        contentStyle: styles.action,
      }
    : undefined;

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      <Snackbar
        key={snackbar.key}
        visible={snackbar.isVisible}
        action={isStacked ? undefined : action}
        duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
        onDismiss={dismissSnackbar}
        wrapperStyle={[styles.wrapper, action ? styles.aboveFab : styles.passThrough]}
        style={styles.snackbar}
      >
        <MessageText color="onInverseSurface">{snackbar.message}</MessageText>
        {isStacked && action && <StackedAction action={action} onDismiss={dismissSnackbar} />}
      </Snackbar>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  // Above the tab bar or a screen's footer.
  wrapper: { bottom: 68, alignSelf: 'center', maxWidth: 520 },
  // The action would otherwise receive a tap that was aimed at the Fab.
  aboveFab: { marginBottom: FAB_CLEARANCE - spacing.lg },
  passThrough: { pointerEvents: 'none' },
  snackbar: { borderRadius: radii.md },
  action: { minHeight: TOUCH_TARGET },
  stackedAction: { alignSelf: 'flex-end', justifyContent: 'center' },
});
