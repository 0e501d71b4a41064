import { readFirebaseSettings } from './readFirebaseSettings';

test('names each setting that is unset or empty', () => {
  const environment = process.env;
  Object.assign(environment, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: '',
  });
  delete environment.EXPO_PUBLIC_FIREBASE_APP_ID;

  expect(readFirebaseSettings()).toMatchObject({
    config: { apiKey: 'key' },
    missingNames: ['EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'EXPO_PUBLIC_FIREBASE_APP_ID'],
  });
});
