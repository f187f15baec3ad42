/** A compressed JPEG in the cache directory of the app. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

interface PickImagesOptions {
  maxCount: number;
  maxEdgePx: number;
  /** Offers the system's square crop. Requires a `maxCount` of 1. */
  isSquare?: boolean;
}

export interface ImagePicker {
  /** Resolves to no images on cancellation. Rejects with IMAGE_TOO_LARGE or INVALID_IMAGE. */
  pickImages: (options: PickImagesOptions) => Promise<LocalImage[]>;
  /** Returns a multipart body with the file part `image`. */
  createUploadBody: (image: LocalImage) => Promise<FormData>;
}
