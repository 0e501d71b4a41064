import AsyncStorage from '@react-native-async-storage/async-storage';
// eslint-disable-next-line import/named -- exported only under the react-native condition
import { getReactNativePersistence } from 'firebase/auth';

// Without explicit persistence, the SDK forgets the user when the app restarts.
export const authPersistence = getReactNativePersistence(AsyncStorage);
