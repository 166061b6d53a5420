import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

import type { Viewport } from './captureRecords';

export type Tile = { label: string; imagePath: string };

export const MAX_TILE_COUNT = 10;

const COLUMN_COUNT = 5;
const GAP = 12;
const LABEL_HEIGHT = 28;

function drawLabel(label: string, width: number): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${LABEL_HEIGHT}">
      <text y="19" font-family="sans-serif" font-size="15" fill="white">${label}</text>
    </svg>`,
  );
}

export async function writeContactSheet(
  sheetPath: string,
  tiles: Tile[],
  viewport: Viewport,
): Promise<void> {
  const columnWidth = viewport.width + GAP;
  const rowHeight = LABEL_HEIGHT + viewport.height + GAP;
  const overlays = tiles.flatMap(({ label, imagePath }, index): OverlayOptions[] => {
    const left = GAP + (index % COLUMN_COUNT) * columnWidth;
    const top = Math.floor(index / COLUMN_COUNT) * rowHeight;
    return [
      { input: drawLabel(label, viewport.width), left, top },
      { input: imagePath, left, top: top + LABEL_HEIGHT },
    ];
  });
  const width = GAP + Math.min(tiles.length, COLUMN_COUNT) * columnWidth;
  const height = Math.ceil(tiles.length / COLUMN_COUNT) * rowHeight;
  await mkdir(path.dirname(sheetPath), { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: '#3B3B3B' } })
    .composite(overlays)
    .jpeg({ quality: 88 })
    .toFile(sheetPath);
}
