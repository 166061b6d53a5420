import { shareAsync } from 'expo-sharing';

import { ignoreConcurrentCalls } from './ignoreConcurrentCalls';
import { MIME_TYPES } from './mimeTypes';
import type { ExportFile, Sharing } from './types';

function shareFile(file: ExportFile): Promise<void> {
  return shareAsync(file.uri, { mimeType: MIME_TYPES[file.format] });
}

export const sharing: Sharing = { shareFile: ignoreConcurrentCalls(shareFile) };
