import type { Size } from '@toran/design';
import type { AxiosInstance } from 'axios';
import type { View } from 'react-native';

export type SessionTokens = { accessToken: string; refreshToken: string };

export type TokenStorage = {
  readTokens: () => Promise<SessionTokens | null>;
  writeTokens: (tokens: SessionTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
};

/**
 * Durable files. Each `path` is relative to the app's document directory, because iOS moves that
 * directory between launches. Writes create parent directories and never leave a partial file.
 */
export type FileStorage = {
  /** Returns a URI that is valid for this launch, or null if `path` does not exist. */
  findFileUri: (path: string) => Promise<string | null>;
  /** Returns the URI of the written file. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<string>;
  /** Copies the file at `sourceUri` to `path`, and returns the URI of the copy. */
  importFile: (sourceUri: string, path: string) => Promise<string>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath: (path: string) => Promise<void>;
  /** Appends the file at `path` to a multipart body. */
  appendFileToForm: (form: FormData, fieldName: string, path: string) => Promise<void>;
};

export type ImageFormat = 'jpg' | 'png';

export type ImageFile = Size & { uri: string; format: ImageFormat };

export type PickImageResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export type PhotoLibrary = {
  pickImage: () => Promise<PickImageResult>;
  saveImage: (image: ImageFile) => Promise<'saved' | 'denied'>;
};

export type Sharing = {
  /** Resolves when the share sheet closes, also on cancel. Ignored while a sheet is open. */
  shareImage: (image: ImageFile) => Promise<void>;
};

export type Printing = {
  /** Prints `image` on one page. Resolves on cancel too. */
  printImage: (image: ImageFile) => Promise<void>;
};

export type ViewCapture = {
  /**
   * Captures `view`, which is laid out at `size / PixelRatio.get()` points, to a temporary file of
   * exactly `size` pixels.
   */
  captureView: (view: View, size: Size, format: ImageFormat) => Promise<ImageFile>;
};

/** Everything that the entry point supplies to `createApp`. */
export type Services = {
  /** Has `baseURL` set to the API's address, and no interceptors. */
  http: AxiosInstance;
  tokenStorage: TokenStorage;
  files: FileStorage;
  photoLibrary: PhotoLibrary;
  sharing: Sharing;
  printing: Printing;
  viewCapture: ViewCapture;
};
