import { audio } from './audio';
import { clipboard } from './clipboard';
import { fileStorage } from './fileStorage';
import { createHttpClient } from './httpClient';
import { createNotifications } from './notifications';
import { photoLibrary } from './photoLibrary';
import { printing } from './printing';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';
import type { Services } from './types';
import { unconfiguredStore } from './unconfiguredStore';
import { viewCapture } from './viewCapture';

export function createDeviceServices(apiBaseUrl: string): Services {
  return {
    http: createHttpClient(apiBaseUrl),
    tokenStorage,
    files: fileStorage,
    photoLibrary,
    sharing,
    printing,
    clipboard,
    viewCapture,
    audio,
    notifications: createNotifications(),
    store: unconfiguredStore,
  };
}
