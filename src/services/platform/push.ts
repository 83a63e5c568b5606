import type {NotifyKind} from '../../../domain/account/models';

export interface PushMessage {
  title: string;
  body: string;
  /** The screen's link, such as `/games/wnba_401620219`. */
  path: string;
  /** True when the fan tapped it outside the app, false when it arrives inside. */
  tapped: boolean;
}

export interface PushService {
  /** Records this device's token on the signed-in fan's user document. */
  register(): Promise<void>;
  /** Returns the function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  setEnabled(kind: NotifyKind, on: boolean): Promise<void>;
}
