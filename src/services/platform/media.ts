import type {PickedImage} from './device';

export interface MediaStore {
  /** Resolves to an address under `MEDIA_URL_PREFIX` + the fan's uid + `/`. */
  upload(file: PickedImage): Promise<string>;
  remove(url: string): Promise<void>;
}
