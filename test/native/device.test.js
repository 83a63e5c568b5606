import {appleAuth} from '@invertase/react-native-apple-authentication';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import Geolocation from '@react-native-community/geolocation';
import {openBrowser} from '@swan-io/react-native-browser';
import {Linking, Platform, Share} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {launchImageLibrary} from 'react-native-image-picker';
import * as Keychain from 'react-native-keychain';
import * as Permissions from 'react-native-permissions';
import {createPhoneDevice} from '../../src/native/device';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0},
    performRequest: jest.fn(),
  },
}));
jest.mock('@maplibre/maplibre-react-native', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    clear: async () => items.clear(),
  };
});
jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@swan-io/react-native-browser', () => ({openBrowser: jest.fn()}));
jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));
jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {
      WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
    },
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: jest.fn(
      async ({service}) => entries.get(service) ?? false,
    ),
    setGenericPassword: async (username, password, {service}) =>
      entries.set(service, {username, password}),
    resetGenericPassword: async ({service}) => entries.delete(service),
  };
});
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: {LOCATION_WHEN_IN_USE: 'ios.permission.LOCATION_WHEN_IN_USE'},
    ANDROID: {
      ACCESS_COARSE_LOCATION: 'android.permission.ACCESS_COARSE_LOCATION',
    },
  },
  check: jest.fn(),
  request: jest.fn(),
  checkNotifications: jest.fn(),
  requestNotifications: jest.fn(),
}));

const device = createPhoneDevice({});

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('the sign-in address', () => {
  it('is kept until it is cleared', async () => {
    await device.signInEmail.save('maya@example.com');
    expect(await device.signInEmail.read()).toBe('maya@example.com');
    await device.signInEmail.clear();
    expect(await device.signInEmail.read()).toBeNull();
  });

  it('counts as missing when the keychain cannot be read', async () => {
    Keychain.getGenericPassword.mockRejectedValueOnce(new Error('Key lost'));
    expect(await device.signInEmail.read()).toBeNull();
  });
});

describe('Apple sign-in', () => {
  const answer = {
    identityToken: 'token',
    authorizationCode: 'code',
    nonce: 'unhashed',
  };

  function appleWhere({isSupported}) {
    appleAuth.isSupported = isSupported;
    return createPhoneDevice({}).apple;
  }
  const authorize = () => appleWhere({isSupported: true}).authorize();

  it('is absent where unsupported', () => {
    expect(appleWhere({isSupported: false})).toBeUndefined();
  });

  it('leaves the nonce to the library and passes it on unhashed', async () => {
    appleAuth.performRequest.mockResolvedValue(answer);
    expect(await authorize()).toEqual({
      identityToken: 'token',
      authorizationCode: 'code',
      rawNonce: 'unhashed',
    });
    expect(appleAuth.performRequest).toHaveBeenCalledWith({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.EMAIL],
    });
  });

  it('tells cancelling from failing', async () => {
    appleAuth.performRequest.mockRejectedValue({code: '1001'});
    expect(await authorize()).toBeNull();
    appleAuth.performRequest.mockRejectedValue({code: '1004'});
    await expect(authorize()).rejects.toEqual({code: '1004'});
  });

  it('fails when Apple sends no token', async () => {
    appleAuth.performRequest.mockResolvedValue({
      ...answer,
      identityToken: null,
    });
    await expect(authorize()).rejects.toThrow('without a token');
  });
});

describe('permissions', () => {
  it.each([
    ['granted', 'granted'],
    ['limited', 'granted'],
    ['denied', 'unasked'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('reads the status %s as %s, without a prompt', async (status, meaning) => {
    Permissions.check.mockResolvedValue(status);
    Permissions.checkNotifications.mockResolvedValue({status});
    expect(await device.location.check()).toBe(meaning);
    expect(await device.notifications.check()).toBe(meaning);
    expect(Permissions.request).not.toHaveBeenCalled();
    expect(Permissions.requestNotifications).not.toHaveBeenCalled();
  });

  it('asks only for coarse location while in use', async () => {
    Permissions.request.mockResolvedValue('granted');
    expect(await device.location.ask()).toBe('granted');
    expect(Permissions.request).toHaveBeenCalledWith(
      Platform.select({
        ios: 'ios.permission.LOCATION_WHEN_IN_USE',
        android: 'android.permission.ACCESS_COARSE_LOCATION',
      }),
    );
  });

  it('remembers a refusal on Android until the fan agrees', async () => {
    Permissions.check.mockResolvedValue('denied');
    Permissions.checkNotifications.mockResolvedValue({status: 'denied'});
    Permissions.requestNotifications.mockResolvedValue({status: 'denied'});
    expect(await device.notifications.ask()).toBe('denied');
    expect(await device.notifications.check()).toBe(
      Platform.select({ios: 'unasked', android: 'denied'}),
    );
    expect(await device.location.check()).toBe('unasked');

    Permissions.requestNotifications.mockResolvedValue({status: 'granted'});
    await device.notifications.ask();
    expect(await device.notifications.check()).toBe('unasked');
  });
});

describe('the current place', () => {
  it('is read without letting the library ask for precise location', async () => {
    Geolocation.getCurrentPosition.mockImplementation(succeed =>
      succeed({coords: {latitude: 40.68, longitude: -73.97}}),
    );
    expect(await device.location.currentPlace()).toEqual({
      lat: 40.68,
      lng: -73.97,
    });
    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({skipPermissionRequests: true}),
    );
  });

  it('fails when the phone finds no position', async () => {
    Geolocation.getCurrentPosition.mockImplementation((_succeed, refuse) =>
      refuse({code: 3, message: 'Timed out'}),
    );
    await expect(device.location.currentPlace()).rejects.toThrow('Timed out');
  });
});

describe('picking images', () => {
  const asset = {
    uri: 'file:///court.jpg',
    type: 'image/jpg',
    fileSize: 2048,
    width: 1600,
    height: 900,
  };

  it('has them resized to the limit and names their real type', async () => {
    launchImageLibrary.mockResolvedValue({assets: [asset]});
    expect(await device.pickImages(3)).toEqual([
      {
        uri: 'file:///court.jpg',
        mimeType: 'image/jpeg',
        bytes: 2048,
        width: 1600,
        height: 900,
      },
    ]);
    expect(launchImageLibrary).toHaveBeenCalledWith(
      expect.objectContaining({
        selectionLimit: 3,
        maxWidth: 1600,
        maxHeight: 1600,
      }),
    );
  });

  it('holds the count when the picker does not', async () => {
    launchImageLibrary.mockResolvedValue({assets: [asset, asset, asset]});
    expect(await device.pickImages(2)).toHaveLength(2);
  });

  it('opens no picker when there is no room', async () => {
    expect(await device.pickImages(0)).toEqual([]);
    expect(launchImageLibrary).not.toHaveBeenCalled();
  });

  it('gives nothing when the fan cancels', async () => {
    launchImageLibrary.mockResolvedValue({didCancel: true});
    expect(await device.pickImages(4)).toEqual([]);
  });

  it.each([
    [{errorCode: 'others', errorMessage: 'Activity error'}, 'Activity error'],
    [{assets: [{...asset, width: 0}]}, 'could not be read'],
  ])('fails on %j', async (response, message) => {
    launchImageLibrary.mockResolvedValue(response);
    await expect(device.pickImages(4)).rejects.toThrow(message);
  });
});

describe('the system', () => {
  const url = 'https://example.com/games/7';

  it('is given a shared link once, where its share sheet reads it', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({action: 'sharedAction'});
    await device.shareLink('Tip-off', url);
    expect(share.mock.calls[0][0]).toEqual(
      Platform.select({
        ios: {message: 'Tip-off', url},
        android: {title: 'Tip-off', message: `Tip-off\n${url}`},
      }),
    );
  });

  it('opens links in a dark in-app browser', async () => {
    await device.openInAppBrowser(url);
    expect(openBrowser).toHaveBeenCalledWith(
      url,
      expect.objectContaining({barTintColor: '#000'}),
    );
  });

  it('copies text, opens Settings and hides the splash', async () => {
    await device.copyText(url);
    await device.openSettings();
    device.hideSplash();
    expect(Clipboard.setString).toHaveBeenCalledWith(url);
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(BootSplash.hide).toHaveBeenCalledTimes(1);
  });
});
