import {
  createImageLayer,
  createTextLayer,
  ensureReadable,
  getBackgroundColor,
  getCanvasSize,
  LANGUAGES,
  SCRIPT_FONTS,
  type Box,
  type DesignDocument,
  type ImageLayer,
  type Scene,
  type Size,
  type TextLayer,
} from '@toran/design';

import { TEXT_SHADOWS } from './textShadows';

const DARK_TEXT_COLOR = '#231A20';
const NEW_TEXT_SIZE = { width: 720, height: 150 };
const NEW_IMAGE_LONG_SIDE = 560;
const NEW_PHOTO_MIN_SIDE = 140;

function centerOnCanvas(document: DesignDocument, size: Size): Box {
  const canvas = getCanvasSize(document.aspect);
  return { ...size, x: (canvas.width - size.width) / 2, y: (canvas.height - size.height) / 2 };
}

/** On a scene with pictures, the text is white with a dark shadow, which is readable on any. */
export function createNewTextLayer(
  document: DesignDocument,
  id: string,
  text: string,
  scene: Scene,
): TextLayer {
  const hasImages = scene.layers.some((layer) => layer.kind === 'image');
  const plainColor = ensureReadable(DARK_TEXT_COLOR, getBackgroundColor(scene, document.aspect));
  return createTextLayer({
    id,
    ...centerOnCanvas(document, NEW_TEXT_SIZE),
    role: 'body',
    text,
    fontId: SCRIPT_FONTS[LANGUAGES[document.language].script].display,
    fontSize: 96,
    color: hasImages ? '#FFFFFF' : plainColor,
    shadow: hasImages ? TEXT_SHADOWS.soft : null,
  });
}

function fitNewImage({ width, height }: Size): Size {
  const scale = NEW_IMAGE_LONG_SIDE / Math.max(width, height);
  return { width: width * scale, height: height * scale };
}

export function createNewPhotoLayer(
  document: DesignDocument,
  id: string,
  photo: Size & { mediaId: string },
): ImageLayer {
  const { width, height } = fitNewImage(photo);
  return createImageLayer({
    id,
    ...centerOnCanvas(document, {
      width: Math.max(width, NEW_PHOTO_MIN_SIDE),
      height: Math.max(height, NEW_PHOTO_MIN_SIDE),
    }),
    role: 'photo',
    source: { kind: 'media', mediaId: photo.mediaId },
    mask: 'rounded',
  });
}

export function createNewArtworkLayer(
  document: DesignDocument,
  id: string,
  artwork: Size & { id: string },
): ImageLayer {
  return createImageLayer({
    id,
    ...centerOnCanvas(document, fitNewImage(artwork)),
    role: 'hero',
    source: { kind: 'artwork', artworkId: artwork.id },
  });
}
