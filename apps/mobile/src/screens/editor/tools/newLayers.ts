import {
  createImageLayer,
  createTextLayer,
  getCanvasSize,
  LANGUAGES,
  SCRIPT_FONTS,
  type Box,
  type DesignDocument,
  type ImageLayer,
  type Size,
  type TextLayer,
} from '@toran/design';

const NEW_TEXT_SIZE = { width: 720, height: 150 };
const NEW_PHOTO_LONG_SIDE = 560;
const NEW_PHOTO_MIN_SIDE = 140;

function centerOnCanvas(document: DesignDocument, size: Size): Box {
  const canvas = getCanvasSize(document.aspect);
  return { ...size, x: (canvas.width - size.width) / 2, y: (canvas.height - size.height) / 2 };
}

/** White with a dark shadow, which is readable on any artwork. */
export function createNewTextLayer(document: DesignDocument, id: string, text: string): TextLayer {
  return createTextLayer({
    id,
    ...centerOnCanvas(document, NEW_TEXT_SIZE),
    role: 'body',
    text,
    fontId: SCRIPT_FONTS[LANGUAGES[document.language].script].display,
    fontSize: 96,
    color: '#FFFFFF',
    shadow: { color: '#000000', opacity: 0.7, offsetX: 0, offsetY: 0.03, blur: 0.12 },
  });
}

export function createNewPhotoLayer(
  document: DesignDocument,
  id: string,
  photo: Size & { mediaId: string },
): ImageLayer {
  const scale = NEW_PHOTO_LONG_SIDE / Math.max(photo.width, photo.height);
  const size = {
    width: Math.max(photo.width * scale, NEW_PHOTO_MIN_SIDE),
    height: Math.max(photo.height * scale, NEW_PHOTO_MIN_SIDE),
  };
  return createImageLayer({
    id,
    ...centerOnCanvas(document, size),
    role: 'photo',
    source: { kind: 'media', mediaId: photo.mediaId },
    mask: 'rounded',
  });
}
