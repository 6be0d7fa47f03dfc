import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

const REQUEST_MARKER_KEY = 'hasRequestedNotificationPermission';
const ANDROID_RUNTIME_PERMISSION_API_LEVEL = 33;

const PERMISSION_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

/**
 * Android reports DENIED both before the first request and after a refusal,
 * so a marker in `storage` distinguishes the two.
 */
export function createNotificationPermission(storage) {
  async function isAwaitingFirstAndroidRequest() {
    return (
      Platform.OS === 'android' &&
      Platform.Version >= ANDROID_RUNTIME_PERMISSION_API_LEVEL &&
      !(await storage.getItem(REQUEST_MARKER_KEY))
    );
  }

  async function getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const permission = PERMISSION_BY_STATUS[authorizationStatus];
    if (permission === 'denied' && (await isAwaitingFirstAndroidRequest())) {
      return 'undetermined';
    }
    return permission;
  }

  async function requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    await storage.setItem(REQUEST_MARKER_KEY, 'true');
    return PERMISSION_BY_STATUS[authorizationStatus];
  }

  return { getPermission, requestPermission };
}
