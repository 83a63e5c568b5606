import which from 'which';
import {
  addressesAt,
  DEMO_FIREBASE,
  TEST_PORT_OFFSET,
} from '../../dev/addresses';
import {credentialsOf} from '../../dev/demo/logins';

export const addresses = addressesAt(TEST_PORT_OFFSET);

const executablePath =
  process.env.CHROMIUM || which.sync('chromium', {nothrow: true});
if (!executablePath) {
  throw new Error(
    'Chromium is not on your PATH; install it, or set CHROMIUM to its path.',
  );
}

// The map needs WebGL, which a machine without a graphics card draws in software.
export const launchOptions = {
  executablePath,
  args: ['--enable-unsafe-swiftshader'],
};

async function sessionOf(handle) {
  const response = await fetch(
    `http://${addresses.host}:${addresses.ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${DEMO_FIREBASE.apiKey}`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(credentialsOf(handle)),
    },
  );
  const {
    localId: uid,
    idToken: accessToken,
    refreshToken,
  } = await response.json();
  const user = {
    uid,
    emailVerified: true,
    isAnonymous: false,
    stsTokenManager: {
      accessToken,
      refreshToken,
      expirationTime: Date.now() + 3e6,
    },
  };
  return {
    name: `firebase:authUser:${DEMO_FIREBASE.apiKey}:[DEFAULT]`,
    value: JSON.stringify(user),
  };
}

/** A phone of its own, already signed in as `handle` if there is one. */
export async function newPhone(browser, {handle, ...options} = {}) {
  const localStorage = handle ? [await sessionOf(handle)] : [];
  const context = await browser.newContext({
    baseURL: addresses.app,
    viewport: {width: 390, height: 844},
    timezoneId: 'America/New_York',
    storageState: {
      cookies: [],
      origins: [{origin: addresses.app, localStorage}],
    },
    ...options,
  });
  return context.newPage();
}

export const pressDevControl = (path, body = {}) =>
  fetch(addresses.devServer + path, {
    method: 'POST',
    body: JSON.stringify(body),
  });
