import type { ExportFile } from './types';

export const MIME_TYPES: Record<ExportFile['format'], string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  mp4: 'video/mp4',
};
