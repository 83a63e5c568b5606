import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {initializeAuth, type Persistence} from 'firebase/auth';
import {
  initializeFirestore,
  memoryLocalCache,
  memoryLruGarbageCollector,
} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import type {Backend} from './appServices';

export function createBackend(
  options: FirebaseOptions,
  persistence: Persistence,
): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, {persistence}),
    // Keeping documents after a listener detaches lets it resume without paying for them again.
    db: initializeFirestore(app, {
      localCache: memoryLocalCache({
        garbageCollector: memoryLruGarbageCollector(),
      }),
    }),
    functions: getFunctions(app),
  };
}
