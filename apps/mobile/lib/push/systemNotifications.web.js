// expo-notifications has no browser support. There, notices are read on the Updates screen.

export const getDevicePushToken = async () => null;

export const subscribeToNotifications = () => () => {};

export const stopNotifications = async () => {};
