import { MIME_TYPES } from '../../src/services/imageFormats';
import { buildPrintHtml } from '../../src/services/printHtml';
import type { ImageFile } from '../../src/services/types';
import { fetchBlob } from './fetchBlob';

function getFileName(image: ImageFile): string {
  return `toran-poster.${image.format}`;
}

export async function saveImage(image: ImageFile): Promise<'saved'> {
  const link = document.createElement('a');
  link.href = image.uri;
  link.download = getFileName(image);
  link.click();
  return 'saved';
}

/** Opens the browser's share sheet, or downloads the image in a browser that has none. */
export async function shareImage(image: ImageFile): Promise<void> {
  const type = MIME_TYPES[image.format];
  const files = [new File([await fetchBlob(image.uri)], getFileName(image), { type })];
  if (!navigator.canShare?.({ files })) {
    await saveImage(image);
    return;
  }
  try {
    await navigator.share({ files });
  } catch (error) {
    const isCancellation = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancellation) {
      throw error;
    }
  }
}

export async function printImage(image: ImageFile): Promise<void> {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; visibility: hidden';
  frame.srcdoc = buildPrintHtml(image.uri, image);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow?.print();
}
