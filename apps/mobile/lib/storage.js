import AsyncStorage from '@react-native-async-storage/async-storage';

export const storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  setMany: (entries) => AsyncStorage.multiSet(entries),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
  // The errors carry no code. Android reports SQLITE_FULL, and iOS a lack of space.
  isFullError: (error) => /full|space/i.test(String(error)),
};
