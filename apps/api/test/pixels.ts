import type { Box } from '@toran/design';

/** Returns the largest mean difference of two RGBA pictures in any 8 × 8 block of `box`, 0 to 255. */
export function getMaxBlockDifference(
  first: Uint8Array,
  second: Uint8Array,
  rowWidth: number,
  box: Box = { x: 0, y: 0, width: rowWidth, height: first.length / 4 / rowWidth },
): number {
  const sums = new Float64Array(first.length / 32);
  for (let y = box.y; y < box.y + box.height; y += 1) {
    for (let x = box.x; x < box.x + box.width; x += 1) {
      const blockIndex = (y >> 3) * Math.ceil(rowWidth / 8) + (x >> 3);
      for (let index = (y * rowWidth + x) * 4; index % 4 < 3; index += 1) {
        sums[blockIndex]! += Math.abs(first[index]! - second[index]!);
      }
    }
  }
  return sums.reduce((max, sum) => Math.max(max, sum)) / (8 * 8 * 3);
}
