import sharp from 'sharp';

type Bitmap = { data: Buffer; width: number; height: number };

const BLUR_SIGMA = 1.5;
const BLOCK_SIZE = 16;
const CHANNEL_COUNT = 3;
/** In pixels. Text engines round baselines and advances differently. */
const MAX_OFFSET = 2;
const OFFSETS = [-2, -1, 0, 1, 2];

async function decodeImage(image: Buffer): Promise<Bitmap> {
  const pipeline = sharp(image).removeAlpha().blur(BLUR_SIGMA).raw();
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Returns the mean channel difference of two blocks, given the index of their top left pixels. */
function compareBlocks(left: Bitmap, right: Bitmap, leftIndex: number, rightIndex: number): number {
  let sum = 0;
  for (let row = 0; row < BLOCK_SIZE; row++) {
    const leftStart = (leftIndex + row * left.width) * CHANNEL_COUNT;
    const rightStart = (rightIndex + row * left.width) * CHANNEL_COUNT;
    for (let column = 0; column < BLOCK_SIZE * CHANNEL_COUNT; column++) {
      sum += Math.abs(left.data[leftStart + column]! - right.data[rightStart + column]!);
    }
  }
  return sum / (BLOCK_SIZE ** 2 * CHANNEL_COUNT);
}

/**
 * Returns the difference (0 to 255) of the most different block of two images, where each block
 * may be offset by `MAX_OFFSET`. Small blocks keep one wrong mark from being averaged away.
 */
export async function measureLargestDifference(first: Buffer, second: Buffer): Promise<number> {
  const [left, right] = await Promise.all([decodeImage(first), decodeImage(second)]);
  const { width, height } = left;
  if (width !== right.width || height !== right.height) {
    throw new Error(`Sizes differ: ${width}×${height} and ${right.width}×${right.height}`);
  }

  const indexOffsets = OFFSETS.flatMap((y) => OFFSETS.map((x) => y * width + x));
  let largestDifference = 0;
  for (let y = MAX_OFFSET; y + BLOCK_SIZE + MAX_OFFSET <= height; y += BLOCK_SIZE) {
    for (let x = MAX_OFFSET; x + BLOCK_SIZE + MAX_OFFSET <= width; x += BLOCK_SIZE) {
      const index = y * width + x;
      const differences = indexOffsets.map((offset) =>
        compareBlocks(left, right, index, index + offset),
      );
      largestDifference = Math.max(largestDifference, Math.min(...differences));
    }
  }
  return largestDifference;
}
