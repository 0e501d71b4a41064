/** Returns `{ config, missingNames }`. Expo inlines only variables that are written out in full. */
export function readFirebaseSettings() {
  const settings = [
    {
      key: 'apiKey',
      name: 'EXPO_PUBLIC_FIREBASE_API_KEY',
      value: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    },
    {
      key: 'projectId',
      name: 'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      value: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    {
      key: 'appId',
      name: 'EXPO_PUBLIC_FIREBASE_APP_ID',
      value: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
  ];
  return {
    config: Object.fromEntries(settings.map(({ key, value }) => [key, value])),
    missingNames: settings.filter(({ value }) => !value).map(({ name }) => name),
  };
}
