import * as Linking from 'expo-linking';
import { useState } from 'react';
import { useAuth } from '../context/auth';
import { authRoutes } from '../screens/auth/routes';
import { mapPaths } from './buildLinkingConfig';
import { PlainStack } from './PlainStack';

const LINKING_CONFIG = { config: { initialRouteName: 'Welcome', screens: mapPaths(authRoutes) } };

function isAgencyLink(url) {
  const path = url && Linking.parse(url).path;
  return Boolean(path) && !authRoutes.some((route) => route.path === path);
}

export function AuthNavigation() {
  const { hasSignedOut } = useAuth();
  // A link to an event or person keeps its address through sign-in, and opens afterwards.
  const [keepsAddress] = useState(() => !hasSignedOut && isAgencyLink(Linking.getLinkingURL()));

  return (
    <PlainStack routes={authRoutes} linkingConfig={keepsAddress ? undefined : LINKING_CONFIG} />
  );
}
