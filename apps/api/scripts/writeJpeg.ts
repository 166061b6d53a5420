import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Canvas } from '@napi-rs/canvas';

const JPEG_QUALITY = 90;

export async function writeJpeg(canvas: Canvas, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await writeFile(outputPath, await canvas.encode('jpeg', JPEG_QUALITY));
}
