import {lightFormat} from 'date-fns/lightFormat';
import {lazy, Suspense, useState} from 'react';
import {showToast} from '../../src/hooks/app/toast';
import type {
  DateTimeInputProps,
  Device,
  PermissionGate,
} from '../../src/services/platform/device';
import {
  colors,
  fonts,
  radius,
  space,
  TAP_TARGET,
} from '../../src/styles/tokens';
import type {Addresses} from '../addresses';
import {pickImages} from './pickImages';

const BrowserMap = lazy(() => import('./BrowserMap'));

function gateFor(
  name: PermissionName,
  prompt: () => Promise<unknown>,
): PermissionGate {
  async function check() {
    const {state} = await navigator.permissions.query({name});
    return state === 'prompt' ? 'unasked' : state;
  }
  return {check, ask: () => prompt().then(check, check)};
}

const position = () =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject),
  );

function DateTimeInput({label, value, onChange}: DateTimeInputProps) {
  const [halfTyped, setHalfTyped] = useState(false);
  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={halfTyped ? '' : lightFormat(value, "yyyy-MM-dd'T'HH:mm")}
      onChange={({target}) => {
        setHalfTyped(!target.value);
        if (target.value) {
          onChange(new Date(target.value));
        }
      }}
      onBlur={() => setHalfTyped(false)}
      style={dateInputStyle}
    />
  );
}

/** The browser's stand-ins for what only a phone has. */
export const browserDevice = (addresses: Addresses): Device => ({
  signInEmail: {
    read: async () => localStorage.getItem('signInEmail'),
    save: async email => localStorage.setItem('signInEmail', email),
    clear: async () => localStorage.removeItem('signInEmail'),
  },
  apple: {
    // The Auth emulator takes plain claims in place of Apple's signed token.
    authorize: async () => ({
      identityToken: JSON.stringify({
        sub: 'invented-apple-id',
        email: 'apple@highpost.example',
      }),
      rawNonce: 'invented',
      authorizationCode: 'invented',
    }),
  },
  location: {
    ...gateFor('geolocation', position),
    currentPlace: () =>
      position().then(({coords}) => ({
        lat: coords.latitude,
        lng: coords.longitude,
      })),
  },
  notifications: gateFor('notifications', () =>
    Notification.requestPermission(),
  ),
  pickImages: most => pickImages(addresses, most),
  async openInAppBrowser(url) {
    window.open(url, '_blank', 'noopener');
  },
  openSettings: async () =>
    showToast('In a browser, change this in the site’s permissions.'),
  copyText: text => navigator.clipboard.writeText(text),
  shareLink: (_, url) =>
    navigator.clipboard.writeText(url).then(() => showToast('Link copied.')),
  hideSplash() {},
  DateTimeInput,
  PlaceMap: props => (
    <Suspense>
      <BrowserMap {...props} />
    </Suspense>
  ),
});

const dateInputStyle = {
  height: TAP_TARGET,
  padding: `0 ${space.md}px`,
  border: `1px solid ${colors.raised}`,
  borderRadius: radius.card,
  background: colors.card,
  color: colors.primary,
  font: `16px ${fonts.regular}`,
};
