import {isRefusal} from '../data/failure';
import type {PickedImage} from '../platform/device';
import type {MediaStore} from '../platform/media';

/** A picture in a form: just picked, or the address of one already stored. */
export type FormImage = PickedImage | string;

export const uriOf = (image: FormImage) =>
  typeof image === 'string' ? image : image.uri;

/**
 * Uploads what is new and saves the addresses. If the save fails, the uploads
 * are removed again, unless `storedUrls` shows that only its answer was lost.
 */
export async function saveWithImages(
  media: MediaStore | undefined,
  images: readonly FormImage[],
  save: (urls: string[]) => Promise<unknown>,
  storedUrls: () => Promise<(string | null | undefined)[]>,
): Promise<void> {
  const uploaded: string[] = [];
  const urls: string[] = [];
  try {
    for (const image of images) {
      if (typeof image === 'string') {
        urls.push(image);
      } else if (media) {
        const url = await media.upload(image);
        uploaded.push(url);
        urls.push(url);
      }
    }
    await save(urls);
  } catch (error) {
    const mayHaveLanded =
      uploaded.length > 0 && urls.length === images.length && !isRefusal(error);
    // A stray file is a smaller harm than a published post with its pictures gone.
    const inUse = mayHaveLanded ? await storedUrls().catch(() => uploaded) : [];
    await Promise.allSettled(
      uploaded
        .filter(url => !inUse.includes(url))
        .map(url => media?.remove(url)),
    );
    throw error;
  }
}
