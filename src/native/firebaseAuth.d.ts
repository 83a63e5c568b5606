import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

// The package's React Native build exports this; its published types are the browser's.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
