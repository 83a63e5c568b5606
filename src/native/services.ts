import AsyncStorage from '@react-native-async-storage/async-storage';
import {getReactNativePersistence} from 'firebase/auth';
import {revokeAppleCode} from '../services/account/apple';
import type {AppServices} from '../services/platform/appServices';
import {createBackend} from '../services/platform/backend';
import {requireSettings, type AppSettings} from '../services/platform/settings';
import {createPhoneDevice} from './device';

export function createPhoneServices(settings: AppSettings): AppServices {
  const {firebase, linkHost, contactEmail, mapStyleUrl} =
    requireSettings(settings);
  const backend = createBackend(
    firebase,
    getReactNativePersistence(AsyncStorage),
  );
  return {
    ...backend,
    device: createPhoneDevice({mapStyleUrl}),
    linkOrigin: `https://${linkHost}`,
    contactEmail,
    revokeAppleCode: code => revokeAppleCode(backend.auth, code),
  };
}
