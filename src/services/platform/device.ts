import type {ComponentType} from 'react';
import type {Place} from '../../../domain/community/places';

export type Permission = 'granted' | 'denied' | 'unasked';

export interface PermissionGate {
  /** Never shows a prompt. */
  check(): Promise<Permission>;
  ask(): Promise<Permission>;
}

export interface PickedImage {
  uri: string;
  mimeType: string;
  bytes: number;
  width: number;
  height: number;
}

export interface AppleAuthorization {
  identityToken: string;
  rawNonce: string;
  authorizationCode: string;
}

export interface DateTimeInputProps {
  label: string;
  value: Date;
  onChange(value: Date): void;
}

/** Fills its parent, pans and zooms, and moves to `centre` when that changes. */
export interface PlaceMapProps {
  label: string;
  centre: Place;
  zoom: number;
  pin: Place | null;
  onPick?(place: Place): void;
}

/** What only a phone has. `src/native` implements it; entry points hand it in. */
export interface Device {
  signInEmail: {
    read(): Promise<string | null>;
    save(email: string): Promise<void>;
    clear(): Promise<void>;
  };
  /** Absent where Apple sign-in is unsupported. */
  apple?: {
    /** Null when the fan cancels. */
    authorize(): Promise<AppleAuthorization | null>;
  };
  location: PermissionGate & {currentPlace(): Promise<Place>};
  notifications: PermissionGate;
  /** Resized to the image limit; empty when the fan cancels. */
  pickImages(most: number): Promise<PickedImage[]>;
  openInAppBrowser(url: string): Promise<void>;
  openSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
  shareLink(title: string, url: string): Promise<void>;
  hideSplash(): void;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  PlaceMap: ComponentType<PlaceMapProps>;
}
