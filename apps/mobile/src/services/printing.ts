import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';

import { ignoreConcurrentCalls } from './ignoreConcurrentCalls';
import { MIME_TYPES } from './mimeTypes';
import { buildPrintHtml } from './printHtml';
import type { ImageFile, Printing } from './types';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

/** iOS rejects when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

async function printImage(image: ImageFile): Promise<void> {
  // The web view that lays out the page cannot read local files on iOS.
  const dataUrl = `data:${MIME_TYPES[image.format]};base64,${await new File(image.uri).base64()}`;
  try {
    await printAsync({ html: buildPrintHtml(dataUrl, image), ...A4_SIZE_IN_POINTS });
  } catch (error) {
    if (!isCancellation(error)) {
      throw error;
    }
  }
}

export const printing: Printing = { printImage: ignoreConcurrentCalls(printImage) };
