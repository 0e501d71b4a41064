import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SetOverlayCountContext = createContext(null);

/** Counts the calling overlay as open while it is mounted. */
export function useOverlayRegistration() {
  const setOverlayCount = useContext(SetOverlayCountContext);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);
}

/** Renders the overlays of `children` above them, and hides `children` from screen readers meanwhile. */
export function OverlayHost({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </SetOverlayCountContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
