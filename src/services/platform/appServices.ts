import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import type {Device} from './device';
import type {MediaStore} from './media';
import type {PushService} from './push';

export interface Backend {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** Everything that an entry point hands to the app. */
export interface AppServices extends Backend {
  device: Device;
  /** Without one, Settings says that notifications are unavailable. */
  push?: PushService;
  /** Without one, photo controls are hidden. */
  media?: MediaStore;
  /** Where shared and sign-in links point, such as https://highpost.example. */
  linkOrigin: string;
  contactEmail: string;
  revokeAppleCode(authorizationCode: string): Promise<void>;
}

export const APP_ID = 'app.highpost';
