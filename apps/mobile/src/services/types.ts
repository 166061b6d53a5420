import type { Size } from '@toran/design';
import type { AxiosInstance } from 'axios';
import type { View } from 'react-native';

import type { ProductId } from '../api/types';

export type SessionTokens = { accessToken: string; refreshToken: string };

export type TokenStorage = {
  readTokens: () => Promise<SessionTokens | null>;
  writeTokens: (tokens: SessionTokens) => Promise<void>;
  clearTokens: () => Promise<void>;
  /** The refresh tokens of ended sessions that the server has yet to revoke. */
  readRevocationQueue: () => Promise<string[]>;
  writeRevocationQueue: (refreshTokens: string[]) => Promise<void>;
};

/** `modifiedAt` is in milliseconds since the epoch. */
export type FileEntry = { name: string; byteLength: number; modifiedAt: number };

/**
 * Durable files. Each `path` is relative to the app's document directory, because iOS moves that
 * directory between launches. Writes create parent directories and never leave a partial file.
 */
export type FileStorage = {
  /** Returns a URI that is valid for this launch, or null if `path` does not exist. */
  findFileUri: (path: string) => Promise<string | null>;
  /** Reads any local file, such as a picked one in the cache directory. */
  readBytes: (uri: string) => Promise<Uint8Array>;
  /** Returns the URI of the written file. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<string>;
  /** Copies the file at `sourceUri` to `path`, and returns the URI of the copy. */
  importFile: (sourceUri: string, path: string) => Promise<string>;
  /** Returns the names of the entries of the directory `path`, or none if it is missing. */
  listFileNames: (path: string) => Promise<string[]>;
  /** Returns the files in the directory `path`. Slower than `listFileNames`. */
  listFiles: (path: string) => Promise<FileEntry[]>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath: (path: string) => Promise<void>;
  /** Appends the file at `path` to a multipart body. */
  appendFileToForm: (form: FormData, fieldName: string, path: string) => Promise<void>;
};

export type ImageFormat = 'jpg' | 'png';

export type ImageFile = Size & { uri: string; format: ImageFormat };

/** A local file, whose name ends in `format`. */
export type ExportFile = { uri: string; format: ImageFormat | 'mp4' };

export type PickImageResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export type PhotoLibrary = {
  pickImage: () => Promise<PickImageResult>;
  saveFile: (file: ExportFile) => Promise<'saved' | 'denied'>;
};

export type Sharing = {
  /** Resolves when the share sheet closes, also on cancel. Ignored while a sheet is open. */
  shareFile: (file: ExportFile) => Promise<void>;
};

export type Printing = {
  /** Prints `image` on one page. Resolves on cancel too. */
  printImage: (image: ImageFile) => Promise<void>;
};

export type Clipboard = { copyText: (text: string) => Promise<void> };

export type ViewCapture = {
  /**
   * Captures `view`, which is laid out at `size / PixelRatio.get()` points, to a temporary file of
   * exactly `size` pixels.
   */
  captureView: (view: View, size: Size, format: ImageFormat) => Promise<ImageFile>;
  /** Deletes the temporary file of a capture. */
  releaseImage: (image: ImageFile) => void;
};

export type AudioListener = {
  /** Called several times a second while sound is playing, but not while it is buffering. */
  onProgress?: (positionSec: number) => void;
  /** Called at the end of the file, and when it cannot be played. */
  onEnd?: () => void;
};

export type AudioPlayer = {
  playFrom: (positionSec: number) => void;
  pause: () => void;
  /** From 0 to 1. */
  setVolume: (volume: number) => void;
  /** Stops the sound. The player cannot be used afterwards. */
  release: () => void;
};

/** Plays local files, also while the phone is in silent mode, but never in the background. */
export type Audio = { createPlayer: (uri: string, listener: AudioListener) => AudioPlayer };

export type StoreProduct = {
  id: ProductId;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
};

export type StoreTransaction = {
  productId: ProductId;
  storeTransactionId: string;
  /** The `userId` that was passed to `purchase`. A renewal repeats it. */
  userId: string;
};

export type StorePurchaseResult =
  | { status: 'paid'; transaction: StoreTransaction }
  /** If the payment settles later, it becomes an unfinished transaction. */
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The phone's app store. It keeps a paid transaction, across launches, until it is finished. */
export type Store = {
  /** Empty when nothing can be bought. */
  getProducts: () => Promise<StoreProduct[]>;
  /** Rejects when the payment fails. */
  purchase: (productId: ProductId, userId: string) => Promise<StorePurchaseResult>;
  /** Returns the subscriptions of the phone's store account. Stores do not restore credit packs. */
  restore: () => Promise<StoreTransaction[]>;
  listUnfinishedTransactions: () => Promise<StoreTransaction[]>;
  /** Finishing a transaction again is not an error. */
  finishTransaction: (transaction: StoreTransaction) => Promise<void>;
};

/** `undetermined` means that the system's prompt can still be shown. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** `triggerAt` is in milliseconds since the epoch. */
export type Reminder = { occasionId: string; title: string; body: string; triggerAt: number };

/** Local notifications. No push token is requested. */
export type Notifications = {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Cancels every scheduled reminder and schedules `reminders`. Calls are applied in order. */
  replaceReminders: (reminders: Reminder[]) => Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: (occasionId: string) => void) => () => void;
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
  clipboard: Clipboard;
  viewCapture: ViewCapture;
  audio: Audio;
  notifications: Notifications;
  store: Store;
};
