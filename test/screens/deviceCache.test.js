import './nativeModules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {range} from 'd3-array';
import {
  CACHE_BOUNDS,
  loadDeviceCache,
  savedEntry,
  saveEntry,
} from '../../src/services/data/deviceCache';

async function relaunch() {
  await jest.runAllTimersAsync();
  await loadDeviceCache();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  await loadDeviceCache();
});

test('past its bounds, the cache lets go of the oldest entries', async () => {
  range(CACHE_BOUNDS.entries + 5).forEach(number =>
    saveEntry(`small ${number}`, number, Date.now() + number),
  );
  await relaunch();
  expect([savedEntry('small 4'), savedEntry('small 5').data]).toEqual([
    undefined,
    5,
  ]);

  range(3).forEach(number =>
    saveEntry(
      `large ${number}`,
      'x'.repeat(CACHE_BOUNDS.characters * 0.4),
      Date.now(),
    ),
  );
  await relaunch();
  expect(await AsyncStorage.getAllKeys()).toEqual([
    'cache:1:large 1',
    'cache:1:large 2',
  ]);
});

test('another version’s cache is dropped, and her own data is left alone', async () => {
  await AsyncStorage.setMany({'cache:0:old': '{}', 'store:drafts': '{}'});
  await relaunch();
  expect(await AsyncStorage.getAllKeys()).toEqual(['store:drafts']);
});
