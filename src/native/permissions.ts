import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestNotifications,
  type PermissionStatus,
} from 'react-native-permissions';
import type {Permission, PermissionGate} from '../services/platform/device';

// The library's "denied" means that a prompt can still be shown.
const MEANINGS: Record<PermissionStatus, Permission> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'unasked',
  blocked: 'denied',
  unavailable: 'denied',
};

const COARSE_LOCATION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

function createGate(
  name: string,
  readStatus: () => Promise<PermissionStatus>,
  prompt: () => Promise<PermissionStatus>,
): PermissionGate {
  // Android reports "refused" and "never asked" alike, so the last answer is kept.
  const lastAnswerKey = `permission.${name}`;
  return {
    async check() {
      const permission = MEANINGS[await readStatus()];
      const refusedBefore =
        permission === 'unasked' &&
        Platform.OS === 'android' &&
        (await AsyncStorage.getItem(lastAnswerKey)) === 'denied';
      return refusedBefore ? 'denied' : permission;
    },
    async ask() {
      const answer =
        MEANINGS[await prompt()] === 'granted' ? 'granted' : 'denied';
      await AsyncStorage.setItem(lastAnswerKey, answer);
      return answer;
    },
  };
}

export const locationGate = createGate(
  'location',
  () => check(COARSE_LOCATION),
  () => request(COARSE_LOCATION),
);

export const notificationGate = createGate(
  'notifications',
  async () => (await checkNotifications()).status,
  async () => (await requestNotifications(['alert', 'sound'])).status,
);
