import { MIME_TYPES } from '../../src/services/mimeTypes';
import { buildPrintHtml } from '../../src/services/printHtml';
import type { ExportFile, ImageFile } from '../../src/services/types';
import { fetchBlob } from './fetchBlob';
import { isPhotoAccessDenied } from './photoAccess';

function getFileName(file: ExportFile): string {
  return `toran-export.${file.format}`;
}

function downloadFile(file: ExportFile): void {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = getFileName(file);
  link.click();
}

export async function saveFile(file: ExportFile): Promise<'saved' | 'denied'> {
  if (isPhotoAccessDenied()) {
    return 'denied';
  }
  downloadFile(file);
  return 'saved';
}

/** Opens the browser's share sheet, or downloads the file in a browser that has none. */
export async function shareFile(file: ExportFile): Promise<void> {
  const type = MIME_TYPES[file.format];
  const files = [new File([await fetchBlob(file.uri)], getFileName(file), { type })];
  if (!navigator.canShare?.({ files })) {
    downloadFile(file);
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
