import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { subscribeToNotifications } from '../lib/push/systemNotifications';
import { RefusalAnnouncer } from '../screens/sync/RefusalAnnouncer';

/** Reacts to tapped pushes and refused edits, on any screen. Mount it once the navigator is ready. */
export function BackgroundListeners() {
  const navigation = useNavigation();
  const openSync = useCallback(() => navigation.navigate('Sync'), [navigation]);

  useEffect(
    () => subscribeToNotifications((eventId) => navigation.navigate('EventDetail', { eventId })),
    [navigation],
  );

  return <RefusalAnnouncer onReview={openSync} />;
}
