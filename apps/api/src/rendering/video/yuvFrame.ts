// The coefficients are those of BT.709 in limited range. A pixel is little-endian RGBA.
import type { Box, Size } from '@toran/design';

type YuvFrame = Size & {
  /** Planar yuv420p: the luma plane, then the blue and the red chroma planes at half the size. */
  bytes: Uint8Array;
  /** The RGBA pixels that `bytes` was converted from, two in each element. */
  sourcePairs: BigInt64Array;
};

export function createYuvFrame({ width, height }: Size): YuvFrame {
  return {
    width,
    height,
    bytes: new Uint8Array(width * height * 1.5),
    sourcePairs: new BigInt64Array((width * height) / 2),
  };
}

/** `16.5 + (47·red + 157·green + 16·blue) / 256`, summed in the top byte to save a multiplication. */
function getLuma(pixel: number): number {
  const redAndBlue = Math.imul(pixel & 0xff00ff, (47 << 16) | 16);
  return (redAndBlue + Math.imul(pixel & 0xff00, 157 << 8) + (33 << 23)) >>> 24;
}

/**
 * Converts the opaque `rgba` pixels of `box`, whose coordinates are even, into `frame`. It skips
 * unchanged blocks of 2 × 2 pixels, because comparing takes a quarter of the time of converting.
 */
export function writeYuvBox(frame: YuvFrame, box: Box, rgba: Uint8ClampedArray): void {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4);
  const pairs = new BigInt64Array(rgba.buffer, rgba.byteOffset, rgba.length / 8);
  const { bytes, sourcePairs } = frame;
  // `| 0` makes V8 compute the indices as integers, which halves the time.
  const stride = frame.width | 0;
  const width = box.width | 0;
  const lumaLength = (stride * frame.height) | 0;
  const chromaLength = lumaLength >> 2;
  for (let row = 0; row < box.height; row += 2) {
    let lumaIndex = ((box.y + row) * stride + box.x) | 0;
    let chromaIndex = lumaLength + ((box.y + row) >> 1) * (stride >> 1) + (box.x >> 1);
    const rowEnd = (row + 1) * width;
    for (let index = row * width; index < rowEnd; index += 2, lumaIndex += 2, chromaIndex += 1) {
      const topPair = pairs[index >> 1]!;
      const bottomPair = pairs[(index + width) >> 1]!;
      const topIndex = lumaIndex >> 1;
      const bottomIndex = (lumaIndex + stride) >> 1;
      if (topPair === sourcePairs[topIndex] && bottomPair === sourcePairs[bottomIndex]) {
        continue;
      }
      sourcePairs[topIndex] = topPair;
      sourcePairs[bottomIndex] = bottomPair;

      const topLeft = pixels[index]!;
      const topRight = pixels[index + 1]!;
      const bottomLeft = pixels[index + width]!;
      const bottomRight = pixels[index + width + 1]!;
      bytes[lumaIndex] = getLuma(topLeft);
      bytes[lumaIndex + 1] = getLuma(topRight);
      bytes[lumaIndex + stride] = getLuma(bottomLeft);
      bytes[lumaIndex + stride + 1] = getLuma(bottomRight);

      // Sums of four pixels: red in the low half of `redAndBlue`, and blue in its high half.
      const redAndBlue =
        (topLeft & 0xff00ff) +
        (topRight & 0xff00ff) +
        (bottomLeft & 0xff00ff) +
        (bottomRight & 0xff00ff);
      const green =
        ((topLeft & 0xff00) +
          (topRight & 0xff00) +
          (bottomLeft & 0xff00) +
          (bottomRight & 0xff00)) >>
        8;
      const red = redAndBlue & 0xffff;
      const blue = redAndBlue >> 16;
      bytes[chromaIndex] = (28784 * blue - 6596 * red - 22188 * green + (257 << 17)) >> 18;
      bytes[chromaIndex + chromaLength] =
        (28784 * red - 26145 * green - 2639 * blue + (257 << 17)) >> 18;
    }
  }
}
