import {DAY} from '../../../domain/time';
import {refuse} from './refusal';
import type {Server} from './server';
import {collection, expiresIn, type Writer} from './store';

const FILE_NAME = /^\w[\w.-]*$/;

/** Only her own uploads: otherwise deleting her post would remove another fan's picture. */
export function mustBeOwnImages(
  {mediaPrefix}: Server,
  uid: string,
  urls: readonly (string | null)[],
): void {
  const folder = `${mediaPrefix}${uid}/`;
  const isHers = (url: string) =>
    mediaPrefix &&
    url.startsWith(folder) &&
    FILE_NAME.test(url.slice(folder.length));
  if (urls.some(url => url !== null && !isHers(url))) {
    refuse(
      'invalid-argument',
      'That photo did not upload. Add it again.',
      'images',
    );
  }
}

export function queueImageRemoval(
  server: Server,
  writer: Writer,
  urls: readonly (string | null | undefined)[],
): void {
  for (const url of urls) {
    if (url) {
      writer.set(collection(server, 'outbox').doc(), {
        kind: 'removeImage',
        url,
        delivered: false,
        expireAt: expiresIn(server, 30 * DAY),
      });
    }
  }
}
