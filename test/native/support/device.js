import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 820, height: 1180 };

export function setDeviceSize(windowSize, screenSize = windowSize) {
  const scales = { scale: 2, fontScale: 1 };
  act(() =>
    Dimensions.set({ window: { ...windowSize, ...scales }, screen: { ...screenSize, ...scales } }),
  );
}

/** Has an effect only in the android project: name the test file `*.test.android.js`. */
export async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
