// FCM deletes a token only while online. Until it has, the deletion is retried on reconnection,
// on an incoming push and at an interval. The last two also run while the app is closed.
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { subscribeToNetwork } from '../network';
import { stopNotifications } from './systemNotifications';

const INTERVAL_TASK_NAME = 'revoke-push-token-at-interval';
const PUSH_TASK_NAME = 'revoke-push-token-on-push';
// Android's minimum.
const RETRY_INTERVAL_MINUTES = 15;
const FCM_NOT_CONFIGURED_CODE = 'E_REGISTRATION_FAILED';

let removeNetworkListener = null;

const logFailure = (error) => console.warn('Push token revocation failed', error);

async function attemptRevocation() {
  try {
    await stopNotifications();
  } catch (error) {
    logFailure(error);
    // A build without FCM has no token to revoke.
    if (error.code !== FCM_NOT_CONFIGURED_CODE) return;
  }
  await cancelPushTokenRevocation();
}

async function registerTasks() {
  await BackgroundTask.registerTaskAsync(INTERVAL_TASK_NAME, {
    minimumInterval: RETRY_INTERVAL_MINUTES,
  });
  await Notifications.registerTaskAsync(PUSH_TASK_NAME);
}

async function unregisterTasks() {
  await BackgroundTask.unregisterTaskAsync(INTERVAL_TASK_NAME);
  if (await TaskManager.isTaskRegisteredAsync(PUSH_TASK_NAME))
    await Notifications.unregisterTaskAsync(PUSH_TASK_NAME);
}

/** Stops the pushes of the account that last used this device. Never rejects. */
export async function revokePushToken() {
  // Registered first, because the app can be closed during the attempt.
  await registerTasks().catch(logFailure);
  removeNetworkListener ??= subscribeToNetwork((hasNetwork) => {
    if (hasNetwork) attemptRevocation();
  });
  await attemptRevocation();
}

/** Ends the retries, which would revoke the token of the next sign-in. Never rejects. */
export async function cancelPushTokenRevocation() {
  removeNetworkListener?.();
  removeNetworkListener = null;
  await unregisterTasks().catch(logFailure);
}

TaskManager.defineTask(INTERVAL_TASK_NAME, attemptRevocation);
TaskManager.defineTask(PUSH_TASK_NAME, attemptRevocation);
