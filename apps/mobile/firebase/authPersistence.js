import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

// Without explicit persistence, the SDK forgets the user when the app restarts.
export const authPersistence = getReactNativePersistence(AsyncStorage);
