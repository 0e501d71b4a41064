import { getDialUrl, getMailUrl, getMessageUrl } from '@callboard/core/people';
import { useSnackbar } from '@callboard/ui';
import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';

const MAPS_URL_PREFIX = Platform.select({
  ios: 'https://maps.apple.com/?q=',
  android: 'geo:0,0?q=',
  default: 'https://www.google.com/maps/search/?api=1&query=',
});

/** Opens other apps, and tells the user when the device has no app for the link. */
export function useLinks() {
  const showSnackbar = useSnackbar();
  const reportMissingApp = (appName) => () => showSnackbar(`This device has no ${appName} app`);

  return {
    openDialer: (phone) => openURL(getDialUrl(phone)).catch(reportMissingApp('phone')),
    openMessages: (phone) => openURL(getMessageUrl(phone)).catch(reportMissingApp('messaging')),
    openMail: (email) => openURL(getMailUrl(email)).catch(reportMissingApp('mail')),
    // In a browser, React Native's Linking opens a new tab, where expo-linking would leave the app.
    openMaps: (location) =>
      Linking.openURL(MAPS_URL_PREFIX + encodeURIComponent(location)).catch(
        reportMissingApp('maps'),
      ),
  };
}
