import { arrayRemove, arrayUnion, doc, onSnapshot, setDoc } from 'firebase/firestore';

/** The document that only its user reads and writes. A write's promise stays pending while offline. */
export function createPushSettings(firestore, { agencyId, userId }) {
  const settingsRef = doc(firestore, 'agencies', agencyId, 'accounts', userId, 'private', 'push');
  const mergeSettings = (settings) => setDoc(settingsRef, settings, { merge: true });

  return {
    addToken: (token) => mergeSettings({ pushTokens: arrayUnion(token) }),
    removeToken: (token) => mergeSettings({ pushTokens: arrayRemove(token) }),
    setEnabled: (notificationsEnabled) => mergeSettings({ notificationsEnabled }),
    watchEnabled(onChange, onError) {
      function handleSnapshot(snapshot) {
        if (!snapshot.metadata.fromCache) onChange(snapshot.get('notificationsEnabled') ?? true);
      }
      return onSnapshot(settingsRef, { includeMetadataChanges: true }, handleSnapshot, onError);
    },
  };
}
