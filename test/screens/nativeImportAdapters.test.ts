import { MAX_IMAGE_BYTES } from '@wayfinch/common';
import { nativeImagePicker } from '@wayfinch/mobile/src/native/nativeImagePicker';
import { nativeShareReceiver } from '@wayfinch/mobile/src/native/nativeShareReceiver';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import type { SharePayload } from 'expo-sharing';
import { FAKE_IMAGE } from './support/fakeImagePicker';

const PHOTO = { uri: 'file:///photo.heic', width: 3000, height: 4000 };
const LINK_PAYLOAD: SharePayload = { shareType: 'url', value: 'https://youtu.be/Zx9_Qw-41pL' };
const IMAGE_PAYLOAD: SharePayload = { shareType: 'image', value: PHOTO.uri };

const mockPayloads: SharePayload[] = [];
const mockContext = { resize: jest.fn(), renderAsync: jest.fn(), release: jest.fn() };
const releaseImage = jest.fn();
const saveAsync = jest.fn(() => Promise.resolve(FAKE_IMAGE));

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => [...mockPayloads],
  clearSharedPayloads: () => mockPayloads.splice(0),
}));

function pickPhoto(fields: Partial<ImagePickerAsset> = {}) {
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...PHOTO, ...fields }] });
  return nativeImagePicker.pickImages({ maxCount: 1, maxEdgePx: 1600 });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockContext.renderAsync.mockResolvedValue({ ...PHOTO, saveAsync, release: releaseImage });
});

describe('nativeImagePicker', () => {
  it('re-encodes a HEIC photo as JPEG', async () => {
    await pickPhoto();

    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('scales the longer edge down to maxEdgePx', async () => {
    await pickPhoto();

    expect(mockContext.resize).toHaveBeenCalledWith({ height: 1600 });
  });

  it('releases every bitmap that it rendered', async () => {
    await pickPhoto();

    expect(releaseImage).toHaveBeenCalledTimes(mockContext.renderAsync.mock.calls.length);
  });

  it('decodes no second photo before the first is saved', async () => {
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue({ canceled: false, assets: [PHOTO, PHOTO] });

    await nativeImagePicker.pickImages({ maxCount: 2, maxEdgePx: 4000 });

    const [firstSaveOrder = Infinity] = saveAsync.mock.invocationCallOrder;
    expect(mockContext.renderAsync.mock.invocationCallOrder[1]).toBeGreaterThan(firstSaveOrder);
  });

  it.each([{ fileSize: MAX_IMAGE_BYTES + 1 }, { width: 20_000 }])(
    'refuses a photo with %o',
    async (fields) => {
      await expect(pickPhoto(fields)).rejects.toHaveProperty('code', 'IMAGE_TOO_LARGE');
    },
  );

  it('refuses a photo that does not decode', async () => {
    mockContext.renderAsync.mockRejectedValue(new Error('Decoding failed'));

    await expect(pickPhoto()).rejects.toHaveProperty('code', 'INVALID_IMAGE');
  });
});

describe('nativeShareReceiver', () => {
  it('returns nothing when the app resumes a second time', async () => {
    mockPayloads.push(LINK_PAYLOAD);
    await nativeShareReceiver.takeSharedContent();

    expect(await nativeShareReceiver.takeSharedContent()).toBeNull();
  });

  it('compresses a shared image', async () => {
    mockPayloads.push(IMAGE_PAYLOAD);

    expect(await nativeShareReceiver.takeSharedContent()).toEqual({ image: FAKE_IMAGE });
  });

  it('prefers a link to its preview image', async () => {
    mockPayloads.push(IMAGE_PAYLOAD, LINK_PAYLOAD);

    expect(await nativeShareReceiver.takeSharedContent()).toEqual({ text: LINK_PAYLOAD.value });
  });
});
