import type { ImageFormat } from './types';

export const MIME_TYPES: Record<ImageFormat, string> = { jpg: 'image/jpeg', png: 'image/png' };
