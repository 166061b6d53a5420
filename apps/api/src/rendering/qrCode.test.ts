import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createBlankDocument,
  createQrCodeLayer,
  createShapeLayer,
  LANGUAGE_CODES,
  layoutText,
  QR_TARGETS,
  resolveQrCodeLayers,
} from '@toran/design';
import jsQR from 'jsqr';
import { afterAll, expect, test } from 'vitest';

import { buildFrameSource } from '../../test/sampleVideoJob';
import { getImagePath } from '../catalog/imagePaths';
import { designDocumentSchema } from '../schemas/document';
import { encodeQrCode } from './encodeQrCode';
import { measureText } from './measureText';
import { renderScene } from './renderScene';
import { encodeVideo } from './video/encodeVideo';
import { createFrameDrawer } from './video/frameDrawer';

const WIDTH = 720;
const BRAND = { ...buildFrameSource().brand, upiId: 'store@okbank', website: 'https://a.example' };
const directory = mkdtempSync(path.join(tmpdir(), 'toran-qr-'));

afterAll(() => rmSync(directory, { recursive: true }));

function buildCode(fields = {}) {
  const box = { x: 403, y: 501, width: 240, height: 300 };
  return createQrCodeLayer({ id: 'code', target: 'upi', color: '#111111', ...box, ...fields });
}

function buildPoster(layers, language = 'en') {
  const document = createBlankDocument('1:1', language);
  return { ...document, scenes: [{ id: 'scene', backgroundColor: '#000000', layers }] };
}

function decodePixels(pixels) {
  return jsQR(Uint8ClampedArray.from(pixels), WIDTH, pixels.length / 4 / WIDTH)?.data;
}

async function scanPoster(layers, brand = BRAND) {
  const canvas = await renderScene(buildPoster(layers), { outputWidth: WIDTH, brand });
  return decodePixels(canvas.data());
}

/** A video with confetti, whose scenes have codes for `targets`. */
function buildVideo(targets, brand = BRAND) {
  const { document } = buildFrameSource({ particles: 'confetti' });
  const scenes = document.scenes.map((scene, index) => ({
    ...scene,
    durationSec: 1,
    layers: [buildCode({ target: targets[index] }), ...scene.layers],
  }));
  return { document: { ...document, scenes }, brand, outputWidth: WIDTH };
}

test('the schema accepts a document with a code unchanged', () => {
  const document = buildPoster([buildCode()]);

  expect(designDocumentSchema.parse(document)).toEqual(document);
});

test('a code changes with the brand kit', async () => {
  const layers = [buildCode({ target: 'whatsApp' })];

  expect(await scanPoster(layers)).toBe('https://wa.me/919000000021');
  expect(await scanPoster(layers, { ...BRAND, phone: '+14155550100' })).toBe(
    'https://wa.me/14155550100',
  );
});

test('a code scans although it is stored tiny, faint, rotated and outside the canvas', async () => {
  const fields = { x: -90, width: 30, height: 5, opacity: 0.1, rotation: 30 };

  expect(await scanPoster([buildCode({ target: 'website', ...fields })])).toBe(BRAND.website);
});

test('a code scans below another layer and the brand overlay', async () => {
  const code = buildCode({ target: 'website', y: 780 });
  const cover = createShapeLayer({
    ...{ id: 'cover', x: 0, y: 0, width: 1080, height: 1080 },
    geometry: { kind: 'rectangle', cornerRadius: 0 },
    fill: { kind: 'solid', color: '#138808' },
  });

  expect(await scanPoster([code, cover])).toBe(BRAND.website);
});

test('a code for the longest website scans', async () => {
  const website = 'https://a.example/'.padEnd(200, 'मेनू');

  expect(await scanPoster([buildCode({ target: 'website' })], { ...BRAND, website })).toBe(website);
});

test.each(LANGUAGE_CODES)('the captions in %s are readable on the smallest code', (language) => {
  const codes = QR_TARGETS.map((target) => buildCode({ target }));

  const fontSizes = resolveQrCodeLayers(codes, buildPoster([], language), BRAND, encodeQrCode)
    .filter(({ kind }) => kind === 'text')
    .map((caption) => layoutText(caption, measureText).fontSize);

  expect(fontSizes).toHaveLength(QR_TARGETS.length);
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(18);
});

test('neither particles nor a transition change a pixel of a code', async () => {
  const { canvas, drawFrame } = await createFrameDrawer(buildVideo(['upi', 'upi']), getImagePath);
  const pictures = new Set();

  for (const frameIndex of [0, 10, 20, 35, 39, 45, 59]) {
    await drawFrame(frameIndex);
    const { data } = canvas.getContext('2d').getImageData(280, 345, 138, 138);
    pictures.add(Buffer.from(data).toString('base64'));
  }

  expect(pictures.size).toBe(1);
});

test("frames of a 720 px MP4 hold each scene's code, even the densest payment link", async () => {
  const brand = { ...BRAND, name: 'श्री गणेश मिष्ठान्न भंडार और रेस्टोरेंट' };
  const outputPath = path.join(directory, 'clip.mp4');
  const { signal } = new AbortController();

  await encodeVideo(
    { ...buildVideo(['upi', 'whatsApp'], brand), mediaPaths: {}, musicPath: null, outputPath },
    { ffmpegPath: 'ffmpeg', getImagePath, signal, onProgress() {} },
  );

  const payloads = [20, 42].map((frameIndex) => {
    const filters = `select=eq(n\\,${frameIndex}),format=rgba`;
    const options = ['-vf', filters, '-frames:v', '1', '-f', 'rawvideo', '-'];
    return decodePixels(
      execFileSync('ffmpeg', ['-v', 'error', '-i', outputPath, ...options], { maxBuffer: 2 ** 24 }),
    );
  });
  expect(payloads).toEqual([
    `upi://pay?pa=store@okbank&pn=${encodeURIComponent('श्री गणेश')}&cu=INR`,
    'https://wa.me/919000000021',
  ]);
});
