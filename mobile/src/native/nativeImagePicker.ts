import { ApiError, MAX_IMAGE_BYTES, MAX_IMAGE_PIXEL_COUNT } from '@wayfinch/common';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { ImagePicker, LocalImage } from '../adapters/imagePicker';
import { compressImage } from './compressImage';

declare global {
  interface FormData {
    /** React Native streams the file at `uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

function assertImageSize({ fileSize = 0, width, height }: ImagePickerAsset): void {
  if (fileSize > MAX_IMAGE_BYTES || width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ApiError('IMAGE_TOO_LARGE', `Image has ${fileSize} bytes at ${width}x${height}`);
  }
}

/** The system picker needs no photo library permission. */
export const nativeImagePicker: ImagePicker = {
  pickImages: async ({ maxCount, maxEdgePx, isSquare }) => {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      allowsEditing: isSquare,
      aspect: [1, 1],
    });
    // The document picker of older Android versions ignores selectionLimit.
    const selectedAssets = assets?.slice(0, maxCount) ?? [];
    selectedAssets.forEach(assertImageSize);

    // One at a time: a decoded photo takes up to 200 MB.
    const images: LocalImage[] = [];
    for (const { uri } of selectedAssets) images.push(await compressImage(uri, maxEdgePx));
    return images;
  },
  createUploadBody: ({ uri }) => {
    const body = new FormData();
    body.append('image', { uri, name: 'image.jpg', type: 'image/jpeg' });
    return Promise.resolve(body);
  },
};
