// Writes the README's pictures. It reads the output of `npm run capture:screenshots`.
import { execFileSync } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

import { OUTPUT_DIRECTORY, REPOSITORY_DIRECTORY } from './directories';

const IMAGE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'docs/images');
const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots/english-390x844');
const JPEG_OPTIONS = { quality: 76, mozjpeg: true, chromaSubsampling: '4:4:4' };

const SCREEN_NAMES = ['home-filled', 'editor-filled', 'aiJob-filled', 'posterResultSheet-filled'];
const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const GAP = 24;
const CORNER_MASK = Buffer.from(
  `<svg xmlns="http://www.w3.org/2000/svg" width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}">
    <rect width="100%" height="100%" rx="20"/>
  </svg>`,
);

const TEMPLATE_IDS = [
  '80bc4fb2-f0a9-8f82-8da5-9995342dcd38', // dosa-combo, en
  '50eab205-4de4-88db-847b-e06864c56be3', // diwali-greeting, hi
  'c9f7d0d6-d6dc-83ee-84a5-1b18f274b89e', // pongal-greeting, ta
  'b24b7f3e-074a-8f17-8e58-bf292b428087', // eid-al-fitr-greeting, ur
  'dc65f5bd-c762-82f1-8a82-78ac3e212fdf', // onam-greeting, ml
  '3736802e-2fda-8312-8e43-dce9784587c3', // mega-sale, te
  '570cec5f-1789-8fc4-8a16-17c0a1438457', // holi-greeting, mr
  'fa397048-c733-83fc-8426-4610145dc9b2', // fresh-vegetables, kn
  'c04aac86-3525-857f-8296-3a9c5431be82', // tractor-hire, pa
  'eaa3ca69-16ab-83a4-8ea0-267b6c0f8f67', // good-morning, bn
  'ab846b12-9c19-869d-89a8-fd7c057ba784', // diwali-sale, gu
  'bf8e16a8-5a5e-8530-88ad-3a6a82459aaa', // hill-tour, en
];

async function loadScreen(name: string, index: number): Promise<OverlayOptions> {
  const input = await sharp(path.join(SCREENSHOT_DIRECTORY, `${name}.png`))
    .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
    .toBuffer();
  return { input, left: GAP + index * (SCREEN_WIDTH + GAP), top: GAP };
}

async function writeScreenStrip(): Promise<void> {
  const width = GAP + SCREEN_NAMES.length * (SCREEN_WIDTH + GAP);
  const height = SCREEN_HEIGHT + 2 * GAP;
  await sharp({ create: { width, height, channels: 3, background: '#D5CBBD' } })
    .composite(await Promise.all(SCREEN_NAMES.map(loadScreen)))
    .jpeg(JPEG_OPTIONS)
    .toFile(path.join(IMAGE_DIRECTORY, 'screens.jpg'));
}

async function writeTemplateSheet(): Promise<void> {
  const output = path.join(OUTPUT_DIRECTORY, 'readme-templates.jpg');
  const options = { id: TEMPLATE_IDS.join(','), language: 'all', width: 266, columns: 6, output };
  const args = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync('npm', ['run', 'catalog:render-contact-sheet', '--', ...args], {
    cwd: REPOSITORY_DIRECTORY,
    stdio: 'inherit',
  });
  await sharp(output).jpeg(JPEG_OPTIONS).toFile(path.join(IMAGE_DIRECTORY, 'templates.jpg'));
}

async function writeReadmeImages(): Promise<void> {
  await mkdir(IMAGE_DIRECTORY, { recursive: true });
  await writeScreenStrip();
  await writeTemplateSheet();
}

void writeReadmeImages();
