import Clipboard from '@react-native-clipboard/clipboard';
import {Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type {Device} from '../services/platform/device';
import {appleSignInIfSupported} from './appleSignIn';
import {DateTimeInput} from './DateTimeInput';
import {pickImages} from './imagePicker';
import {openInAppBrowser} from './inAppBrowser';
import {currentPlace} from './location';
import {locationGate, notificationGate} from './permissions';
import {createPlaceMap} from './PlaceMap';
import {shareLink} from './share';
import {signInEmail} from './signInEmail';

export function createPhoneDevice(options: {mapStyleUrl?: string}): Device {
  return {
    signInEmail,
    apple: appleSignInIfSupported(),
    location: {...locationGate, currentPlace},
    notifications: notificationGate,
    pickImages,
    openInAppBrowser,
    openSettings: () => Linking.openSettings(),
    copyText: async text => Clipboard.setString(text),
    shareLink,
    hideSplash: () => BootSplash.hide({fade: true}),
    DateTimeInput,
    PlaceMap: createPlaceMap(options.mapStyleUrl),
  };
}
