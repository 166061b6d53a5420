import './coveredScreens';
import './fontFaces';
import './textAreaHeight';
import './textInputState';

import { audio } from '../../src/services/audio';
import { clipboard } from '../../src/services/clipboard';
import { createHttpClient } from '../../src/services/httpClient';
import { ignoreConcurrentCalls } from '../../src/services/ignoreConcurrentCalls';
import type { Services } from '../../src/services/types';
import { fileStorage } from './fileStorage';
import { printImage, saveFile, shareFile } from './imageOutput';
import { notifications } from './notifications';
import { pickImage } from './photoAccess';
import { tokenStorage } from './tokenStorage';
import { captureView } from './viewCapture';

export function createBrowserServices(apiBaseUrl: string): Omit<Services, 'store'> {
  return {
    http: createHttpClient(apiBaseUrl),
    tokenStorage,
    files: fileStorage,
    photoLibrary: { pickImage, saveFile },
    sharing: { shareFile: ignoreConcurrentCalls(shareFile) },
    printing: { printImage: ignoreConcurrentCalls(printImage) },
    clipboard,
    viewCapture: { captureView, releaseImage: ({ uri }) => URL.revokeObjectURL(uri) },
    audio,
    notifications,
  };
}
