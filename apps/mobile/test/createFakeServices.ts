import type { AxiosInstance } from 'axios';

import { sandboxStore } from '../dev/sandboxStore';
import type {
  ExportFile,
  FileEntry,
  FileStorage,
  ImageFile,
  PickImageResult,
  Services,
  SessionTokens,
} from '../src/services/types';
import { createFakeAudio, type FakeAudioPlayer } from './fakeAudio';
import { readFakeImage } from './fakeImageManipulator';
import {
  createFakeNotificationCenter,
  createFakeNotifications,
  type FakeNotificationCenter,
} from './fakeNotifications';

const DOCUMENT_DIRECTORY_URI = 'file:///documents/';

/** The state of the fake phone. Tests set its inputs and read what the app did. */
export type FakeDevice = {
  tokens: SessionTokens | null;
  revocationQueue: string[];
  /** An imported file holds its source URI as UTF-8. */
  bytesByPath: Map<string, Uint8Array>;
  pickImageResult: PickImageResult;
  hasSavePermission: boolean;
  capturedImages: ImageFile[];
  releasedImages: ImageFile[];
  clipboardText: string | null;
  savedFiles: ExportFile[];
  sharedFiles: ExportFile[];
  printedImages: ImageFile[];
  audioPlayers: Set<FakeAudioPlayer>;
  notificationCenter: FakeNotificationCenter;
};

export type FakeServices = Services & { device: FakeDevice };

function createFakeFileStorage(bytesByPath: Map<string, Uint8Array>): FileStorage {
  async function writeFile(path: string, bytes: Uint8Array): Promise<string> {
    bytesByPath.set(path, bytes);
    return DOCUMENT_DIRECTORY_URI + path;
  }

  /** A file that was written later is newer. */
  function listFiles(path: string): FileEntry[] {
    return [...bytesByPath]
      .filter(([storedPath]) => storedPath.startsWith(`${path}/`))
      .map(([storedPath, { byteLength }], modifiedAt) => ({
        name: storedPath.slice(path.length + 1),
        byteLength,
        modifiedAt,
      }));
  }

  return {
    findFileUri: async (path) => (bytesByPath.has(path) ? DOCUMENT_DIRECTORY_URI + path : null),
    readBytes: readFakeImage,
    writeFile,
    importFile: (sourceUri, path) => writeFile(path, new TextEncoder().encode(sourceUri)),
    listFileNames: async (path) => listFiles(path).map(({ name }) => name),
    listFiles: async (path) => listFiles(path),
    async deletePath(path) {
      [...bytesByPath.keys()]
        .filter((storedPath) => `${storedPath}/`.startsWith(`${path}/`))
        .forEach((storedPath) => bytesByPath.delete(storedPath));
    },
    async appendFileToForm(form, fieldName, path) {
      if (!bytesByPath.has(path)) {
        throw new Error(`No file at path "${path}"`);
      }
      form.append(fieldName, DOCUMENT_DIRECTORY_URI + path);
    },
  };
}

/** In-memory device services for screen tests. Pass the same result to `createApp` again to relaunch. */
export function createFakeServices(http: AxiosInstance): FakeServices {
  const device: FakeDevice = {
    tokens: null,
    revocationQueue: [],
    bytesByPath: new Map(),
    pickImageResult: { status: 'cancelled' },
    hasSavePermission: true,
    capturedImages: [],
    releasedImages: [],
    clipboardText: null,
    savedFiles: [],
    sharedFiles: [],
    printedImages: [],
    audioPlayers: new Set(),
    notificationCenter: createFakeNotificationCenter(),
  };

  return {
    device,
    http,
    store: sandboxStore,
    audio: createFakeAudio(device.audioPlayers),
    notifications: createFakeNotifications(device.notificationCenter),
    tokenStorage: {
      readTokens: async () => device.tokens,
      async writeTokens(tokens) {
        device.tokens = tokens;
      },
      async clearTokens() {
        device.tokens = null;
      },
      readRevocationQueue: async () => device.revocationQueue,
      async writeRevocationQueue(refreshTokens) {
        device.revocationQueue = refreshTokens;
      },
    },
    files: createFakeFileStorage(device.bytesByPath),
    photoLibrary: {
      pickImage: async () => device.pickImageResult,
      async saveFile(file) {
        if (!device.hasSavePermission) {
          return 'denied';
        }
        device.savedFiles.push(file);
        return 'saved';
      },
    },
    sharing: {
      async shareFile(file) {
        device.sharedFiles.push(file);
      },
    },
    printing: {
      async printImage(image) {
        device.printedImages.push(image);
      },
    },
    clipboard: {
      async copyText(text) {
        device.clipboardText = text;
      },
    },
    viewCapture: {
      releaseImage: (image) => void device.releasedImages.push(image),
      async captureView(_view, { width, height }, format) {
        const uri = `file:///cache/capture-${device.capturedImages.length}.${format}`;
        const image = { uri, width, height, format };
        device.capturedImages.push(image);
        return image;
      },
    },
  };
}
