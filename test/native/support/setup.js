// Replaces the native modules that jest-expo does not cover, mostly with their libraries' own mocks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import { PHONE_SIZE, setDeviceSize } from './device';

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  setDeviceSize(PHONE_SIZE);
  await AsyncStorage.clear();
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

// FlashList renders no rows without measurements, and its own jestSetup mocks a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// createURL reads the scheme from the manifest, which a test does not have.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  __esModule: true,
  createURL: () => 'callboard://',
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  ...require('./memoryTasks').createTaskScheduler('push'),
}));

jest.mock('expo-task-manager', () => require('./memoryTasks').taskManager);
jest.mock('expo-background-task', () => require('./memoryTasks').createTaskScheduler('interval'));
