import {launchImageLibrary, type Asset} from 'react-native-image-picker';
import {IMAGE_LIMITS} from '../../domain/limits';
import type {PickedImage} from '../services/platform/device';

function toPickedImage({
  uri,
  type,
  fileSize,
  width,
  height,
}: Asset): PickedImage {
  if (!uri || !type || !fileSize || !width || !height) {
    throw new Error('The photo could not be read.');
  }
  // On iOS the library calls a JPEG "image/jpg", which is not a media type.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  return {uri, mimeType, bytes: fileSize, width, height};
}

export async function pickImages(most: number): Promise<PickedImage[]> {
  // To the library, a limit of 0 means no limit.
  if (most < 1) {
    return [];
  }
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: most,
    maxWidth: IMAGE_LIMITS.pixels,
    maxHeight: IMAGE_LIMITS.pixels,
    quality: 0.8,
    // Turns HEIC into JPEG, which every phone can show.
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  // Older Android pickers ignore the limit.
  return assets.slice(0, most).map(toPickedImage);
}
