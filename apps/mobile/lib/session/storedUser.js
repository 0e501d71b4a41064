import AsyncStorage from '@react-native-async-storage/async-storage';

// Offline, the Firebase SDK can take a minute to report its user, so the app starts from this copy.
// It is only a cache: if storage fails, the SDK's user is adopted once it is known.
const STORAGE_KEY = 'callboard.user';

export function readStoredUser() {
  return AsyncStorage.getItem(STORAGE_KEY)
    .then(JSON.parse)
    .catch(() => null);
}

export function writeStoredUser(user) {
  const write = user
    ? AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(user))
    : AsyncStorage.removeItem(STORAGE_KEY);
  return write.catch((error) => console.warn('Failed to store the signed-in user', error));
}
