import { expect, test } from 'vitest';

import { createYuvFrame, writeYuvBox } from './yuvFrame';

const BOX = { x: 2, y: 2, width: 2, height: 2 };
const BLACK = [0, 0, 0, 255];
const RED = [255, 0, 0, 255];

function convertBlocks(...blocks) {
  const frame = createYuvFrame({ width: 4, height: 4 });
  blocks.forEach((pixels) => writeYuvBox(frame, BOX, Uint8ClampedArray.from(pixels.flat())));
  return frame.bytes;
}

test.each([0, 1, 2, 3])('a block is converted again when its pixel %d changes', (pixelIndex) => {
  const original = [BLACK, BLACK, BLACK, BLACK];
  const changed = original.with(pixelIndex, RED);

  expect(convertBlocks(original, changed)).toEqual(convertBlocks(changed));
  expect(convertBlocks(original, changed, original)).toEqual(convertBlocks(original));
});
