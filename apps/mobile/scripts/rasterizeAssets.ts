// Renders assets/masters/<directory>/<name>.svg to assets/<directory>/<name>.webp, or to .png
// for app-icon. Each master's width and height attributes set the output size in pixels.
// Usage: npx tsx apps/mobile/scripts/rasterizeAssets.ts
import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const MASTERS_DIRECTORY = path.join(ASSETS_DIRECTORY, 'masters');
// Four times the default 72 DPI. Downscaling antialiases the edges that SVG filters leave jagged.
const SUPERSAMPLING_DENSITY = 288;

async function rasterizeMaster(relativePath: string): Promise<void> {
  const { dir: directory, name } = path.parse(relativePath);
  const outputDirectory = path.join(ASSETS_DIRECTORY, directory);
  await mkdir(outputDirectory, { recursive: true });

  const masterPath = path.join(MASTERS_DIRECTORY, relativePath);
  const { width } = await sharp(masterPath).metadata();
  const supersampledPng = await sharp(masterPath, { density: SUPERSAMPLING_DENSITY }).toBuffer();
  const image = sharp(supersampledPng).resize(width);

  if (directory === 'app-icon') {
    // The App Store rejects an icon that has an alpha channel.
    const icon = name === 'icon' ? image.removeAlpha() : image;
    await icon.png({ compressionLevel: 9 }).toFile(path.join(outputDirectory, `${name}.png`));
  } else {
    await image
      .webp({ quality: 88, effort: 6, smartSubsample: true })
      .toFile(path.join(outputDirectory, `${name}.webp`));
  }
}

async function rasterizeAssets(): Promise<void> {
  const relativePaths = await readdir(MASTERS_DIRECTORY, { recursive: true });
  const masterPaths = relativePaths.filter((relativePath) => relativePath.endsWith('.svg'));
  await Promise.all(masterPaths.map(rasterizeMaster));
  console.log(`Rasterized ${masterPaths.length} SVG masters into ${ASSETS_DIRECTORY}`);
}

void rasterizeAssets();
