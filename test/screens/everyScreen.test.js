/**
 * With the "node" condition, Firebase uses its Node build, which can reach the emulators from Jest.
 * @jest-environment node
 * @jest-environment-options {"customExportConditions": ["node", "require", "react-native"]}
 */
import './nativeModules';
import {render, screen} from '@testing-library/react-native';
import {
  inMemoryPersistence,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {terminate} from 'firebase/firestore';
import {Linking, View} from 'react-native';
import {App} from '../../App';
import {
  addressesAt,
  DEMO_CONTACT,
  DEMO_FIREBASE,
  TEST_PORT_OFFSET,
} from '../../dev/addresses';
import {credentialsOf, TEST_LOGINS} from '../../dev/demo/logins';
import {emulatorServer} from '../../dev/stack/emulatorServer';
import {connectToLocalServices} from '../../dev/standIns/localServices';
import {queryClient} from '../../src/services/data/cache';
import {createBackend} from '../../src/services/platform/backend';
import {linkFiller, SCREENS} from '../support/everyScreen';

const addresses = addressesAt(TEST_PORT_OFFSET);
const server = emulatorServer(addresses);
const backend = createBackend(DEMO_FIREBASE, inMemoryPersistence);
connectToLocalServices(backend, addresses);

const unasked = {check: async () => 'unasked'};
// As in a release build: no push service and no media store.
const services = {
  ...backend,
  linkOrigin: 'https://highpost.example',
  contactEmail: DEMO_CONTACT,
  device: {
    location: unasked,
    notifications: unasked,
    signInEmail: {read: async () => null},
    hideSplash: jest.fn(),
    DateTimeInput: View,
    PlaceMap: View,
  },
};

let fillLink;

async function expectToOpen(url, words) {
  const complaints = jest.spyOn(console, 'error').mockImplementation(() => {});
  Linking.getInitialURL.mockResolvedValue(url);
  render(<App services={services} />);
  expect(
    await screen.findAllByText(words, {}, {timeout: 30_000}),
  ).not.toHaveLength(0);
  // Listeners answer when they will, which React notes; anything else is a fault.
  expect(
    complaints.mock.calls.filter(
      ([message]) => !String(message).includes('act('),
    ),
  ).toEqual([]);
  complaints.mockClear();
}

beforeAll(async () => {
  const {email, password} = credentialsOf(TEST_LOGINS.Moderator);
  await signInWithEmailAndPassword(backend.auth, email, password);
  fillLink = await linkFiller(server);
});
afterAll(async () => {
  queryClient.clear();
  await Promise.all([terminate(backend.db), server.db.terminate()]);
});

test.each(Object.entries(SCREENS))('%s', (_, [link, words]) =>
  expectToOpen(services.linkOrigin + fillLink(link), words),
);

test('without vendors, notifications are unavailable and photo controls are hidden', async () => {
  await expectToOpen('highpost://profile', /Notifications are unavailable/);
  expect(screen.queryByText('Add a photo')).toBeNull();
  expect(services.device.hideSplash).toHaveBeenCalled();
});

test('sign-in, opened by a link that was asked for on another device', async () => {
  await signOut(backend.auth);
  await expectToOpen(
    `${services.linkOrigin}/__/auth/links?link=https%3A%2F%2Fexample.com`,
    /Confirm your e-mail/,
  );
});
