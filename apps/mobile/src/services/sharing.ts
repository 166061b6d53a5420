import { shareAsync } from 'expo-sharing';

import { ignoreConcurrentCalls } from './ignoreConcurrentCalls';
import { MIME_TYPES } from './imageFormats';
import type { ImageFile, Sharing } from './types';

function shareImage(image: ImageFile): Promise<void> {
  return shareAsync(image.uri, { mimeType: MIME_TYPES[image.format] });
}

export const sharing: Sharing = { shareImage: ignoreConcurrentCalls(shareImage) };
