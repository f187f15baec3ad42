import type { ImagePicker } from '@wayfinch/mobile/src/adapters/imagePicker';
import { nativeImagePicker } from '@wayfinch/mobile/src/native/nativeImagePicker';

/** Picking and compressing work in a browser, but its FormData takes a Blob instead of a URI. */
export const previewImagePicker: ImagePicker = {
  pickImages: nativeImagePicker.pickImages,
  createUploadBody: async ({ uri }) => {
    const response = await fetch(uri);
    const body = new FormData();
    body.append('image', await response.blob(), 'image.jpg');
    return body;
  },
};
