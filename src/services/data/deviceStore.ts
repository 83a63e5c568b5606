import AsyncStorage from '@react-native-async-storage/async-storage';
import type {z} from 'zod';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

const stores: {load(): unknown; reset(): void}[] = [];

/**
 * State that outlives a relaunch, and ends at sign-out. Each field of `shape`
 * catches to its starting value, so one damaged field loses nothing else.
 */
export function deviceStore<State extends object>(
  name: string,
  shape: z.ZodType<State>,
) {
  const store = create<State>()(
    persist(() => shape.parse({}), {
      name: `store:${name}`,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      merge: (saved, current) => shape.safeParse(saved).data ?? current,
    }),
  );
  stores.push({
    load: store.persist.rehydrate,
    reset: () => store.setState(shape.parse({}), true),
  });
  return store;
}

export const loadDeviceStores = () =>
  Promise.all(stores.map(store => store.load()));

export const resetDeviceStores = () => stores.forEach(store => store.reset());
