import {imageProblem} from '../../domain/community/images';
import {IMAGE_LIMITS} from '../../domain/limits';
import type {PickedImage} from '../../src/services/platform/device';
import type {Addresses} from '../addresses';
import {storeFile} from '../standIns/localServices';

function chooseFiles(multiple: boolean) {
  return new Promise<File[]>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function shrink(file: File) {
  const bitmap = await createImageBitmap(file).catch(() => null);
  const {width = 0, height = 0} = bitmap ?? {};
  const scale = IMAGE_LIMITS.pixels / Math.max(width, height);
  if (!bitmap || scale >= 1) {
    return {blob: file, width, height};
  }
  const canvas = new OffscreenCanvas(
    Math.round(width * scale),
    Math.round(height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return {
    blob: await canvas.convertToBlob({type: 'image/jpeg', quality: 0.85}),
    width: canvas.width,
    height: canvas.height,
  };
}

/** Like a phone's picker, it resizes and leaves a copy that outlives a relaunch. */
export async function pickImages(
  addresses: Addresses,
  most: number,
): Promise<PickedImage[]> {
  return Promise.all(
    (await chooseFiles(most > 1)).map(async file => {
      const {blob, ...size} = await shrink(file);
      const facts = {...size, mimeType: blob.type, bytes: blob.size};
      return {
        ...facts,
        uri: imageProblem(facts)
          ? ''
          : await storeFile(addresses, 'picked', blob),
      };
    }),
  );
}
