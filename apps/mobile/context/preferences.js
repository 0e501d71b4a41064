import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const usePreferenceStore = create(
  persist(() => ({}), {
    name: 'callboard.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedPreferences) => storedPreferences ?? {},
    skipHydration: true,
  }),
);

/** Resolves once the stored preferences are readable. Unreadable storage leaves the defaults. */
export function loadPreferences() {
  return usePreferenceStore.persist.rehydrate();
}

/** Like useState, kept on this device and shared by every component that uses `key`. */
export function usePreference(key, defaultValue) {
  const value = usePreferenceStore((preferences) => preferences[key]);
  const setValue = useCallback(
    (nextValue) => usePreferenceStore.setState({ [key]: nextValue }),
    [key],
  );
  return [value ?? defaultValue, setValue];
}
