import type { ImagePicker, LocalImage } from '@wayfinch/mobile/src/adapters/imagePicker';

export const FAKE_IMAGE: LocalImage = { uri: 'file:///cache/image.jpg', width: 900, height: 1600 };

/** Picks FAKE_IMAGE. A test changes the result with `jest.mocked(imagePicker.pickImages)`. */
export function createFakeImagePicker(): ImagePicker {
  return {
    pickImages: jest.fn(() => Promise.resolve([FAKE_IMAGE])),
    createUploadBody: () => Promise.resolve(new FormData()),
  };
}
