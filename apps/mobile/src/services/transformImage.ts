import type { Box, Size } from '@toran/design';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageFile, ImageFormat } from './types';

const SAVE_OPTIONS = {
  jpg: { format: SaveFormat.JPEG, compress: 0.92 },
  png: { format: SaveFormat.PNG },
};

type ImageTransform = {
  format: ImageFormat;
  /** Whole pixels inside the upright image. */
  crop?: Box;
  /** Receives the size of the upright, cropped image. */
  getOutputSize: (size: Size) => Size;
};

/** Android resamples bilinearly, which drops thin lines unless each step at most halves the size. */
function getResizeSteps(source: Size, output: Size): Size[] {
  if (source.width === output.width && source.height === output.height) {
    return [];
  }
  const doubled = { width: output.width * 2, height: output.height * 2 };
  return doubled.width < source.width ? [...getResizeSteps(source, doubled), output] : [output];
}

/** Re-encodes the image at `uri` to a new file in the cache directory, upright and without metadata. */
export async function transformImage(
  uri: string,
  { format, crop, getOutputSize }: ImageTransform,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  // Released at once, because a full-size bitmap can take hundreds of megabytes.
  const nativeObjects: { release: () => void }[] = [context];
  try {
    if (crop) {
      context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
    }
    const source = await context.renderAsync();
    nativeObjects.push(source);

    const sourceSize = { width: source.width, height: source.height };
    getResizeSteps(sourceSize, getOutputSize(sourceSize)).forEach((size) => context.resize(size));
    const output = await context.renderAsync();
    nativeObjects.push(output);

    const file = await output.saveAsync(SAVE_OPTIONS[format]);
    return { uri: file.uri, width: file.width, height: file.height, format };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}
