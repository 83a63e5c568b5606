import AsyncStorage from '@react-native-async-storage/async-storage';
import {sum} from 'd3-array';
import {attempt, noop, throttle} from 'es-toolkit';
import {z} from 'zod';
import type {Millis} from '../../../domain/time';

const FAMILY = 'cache:';
/** Raise it when a cached shape changes: entries of other versions are dropped and fetched again. */
const PREFIX = `${FAMILY}1:`;
export const CACHE_BOUNDS = {entries: 300, characters: 2_400_000};
const WRITE_EVERY = 300;

const entryShape = z.object({updatedAt: z.number(), data: z.unknown()});

/** JSON by storage key, least recently saved first. It is parsed only when a screen asks. */
const saved = new Map<string, string>();
const unsaved = new Map<string, z.infer<typeof entryShape>>();

export async function loadDeviceCache(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(key =>
    key.startsWith(FAMILY),
  );
  const entries = await AsyncStorage.getMany(
    keys.filter(key => key.startsWith(PREFIX)),
  );
  saved.clear();
  Object.entries(entries)
    .map(([key, json]) => [key, json ?? ''] as const)
    // Each entry's JSON opens with its time.
    .sort(([, a], [, b]) => (a < b ? -1 : 1))
    .forEach(([key, json]) => saved.set(key, json));
  await AsyncStorage.removeMany(keys.filter(key => !saved.has(key)));
}

/** Undefined for an entry that is missing or damaged. */
export function savedEntry(key: string) {
  const json = saved.get(PREFIX + key);
  return json
    ? (attempt(() => entryShape.parse(JSON.parse(json)))[1] ?? undefined)
    : undefined;
}

const flush = throttle(
  () => {
    for (const [key, entry] of unsaved) {
      const json = JSON.stringify(entry);
      saved.delete(key);
      if (json.length <= CACHE_BOUNDS.characters) {
        saved.set(key, json);
      }
    }
    const touched = [...unsaved.keys()];
    unsaved.clear();
    let characters = sum(saved.values(), json => json.length);
    for (const [key, json] of saved) {
      if (
        saved.size > CACHE_BOUNDS.entries ||
        characters > CACHE_BOUNDS.characters
      ) {
        saved.delete(key);
        touched.push(key);
        characters -= json.length;
      }
    }
    const kept = touched.filter(key => saved.has(key));
    AsyncStorage.removeMany(touched.filter(key => !saved.has(key)))
      .then(() =>
        AsyncStorage.setMany(
          Object.fromEntries(kept.map(key => [key, saved.get(key)!])),
        ),
      )
      // A full disk costs only the offline copy.
      .catch(noop);
  },
  WRITE_EVERY,
  {edges: ['trailing']},
);

export function saveEntry(key: string, data: unknown, updatedAt: Millis): void {
  unsaved.set(PREFIX + key, {updatedAt, data});
  flush();
}

export function clearDeviceCache(): Promise<void> {
  const keys = [...saved.keys()];
  saved.clear();
  unsaved.clear();
  return AsyncStorage.removeMany(keys);
}
