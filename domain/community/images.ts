import {IMAGE_LIMITS} from '../limits';

export const TOO_MANY_IMAGES = `A post can have up to ${IMAGE_LIMITS.perPost} photos.`;

interface ImageFacts {
  mimeType: string;
  bytes: number;
  width: number;
  height: number;
}

/** Why a picked file cannot be used, or undefined when it can. */
export function imageProblem({mimeType, bytes, width, height}: ImageFacts) {
  if (!/^image\/(jpe?g|png|webp|gif)$/.test(mimeType) || width * height === 0) {
    return 'That file is not a photo. Pick a JPEG or PNG.';
  }
  if (bytes > IMAGE_LIMITS.megabytes * 2 ** 20) {
    return `That photo is over ${IMAGE_LIMITS.megabytes} MB. Pick a smaller one.`;
  }
  return Math.max(width, height) > IMAGE_LIMITS.pixels
    ? `That photo is over ${IMAGE_LIMITS.pixels} pixels across. Pick a smaller one.`
    : undefined;
}
