import { createShapeLayer, TRANSITIONS, updateSceneLayers } from '@toran/design';
import { expect, test } from 'vitest';

import { drawReferenceFrame } from '../../../test/drawReferenceFrame';
import { getMaxBlockDifference } from '../../../test/pixels';
import { buildFrameSource } from '../../../test/sampleVideoJob';
import { createArtworkLoader } from '../../catalog/artworkLoader';
import { getImagePath } from '../../catalog/imagePaths';
import { renderScene } from '../renderScene';
import { createFrameDrawer, getFrameSize } from './frameDrawer';

async function drawFrames(source, frameIndices) {
  const { canvas, drawFrame } = await createFrameDrawer(source, getImagePath);
  for (const frameIndex of frameIndices) {
    await drawFrame(frameIndex);
  }
  return canvas.data();
}

test.each([
  ['1:1', 720, 720],
  ['4:5', 720, 900],
  ['4:5', 1080, 1350],
  ['9:16', 720, 1280],
  ['9:16', 1080, 1920],
])('a %s frame of width %d has the even height %d', (aspect, outputWidth, height) => {
  expect(getFrameSize({ document: { aspect }, outputWidth })).toEqual({
    width: outputWidth,
    height,
  });
});

test('frame 0 is the poster', async () => {
  const source = buildFrameSource();
  const poster = await renderScene(source.document, {
    ...source,
    loadImage: createArtworkLoader(360),
  });

  expect(getMaxBlockDifference(await drawFrames(source, [0]), poster.data(), 360)).toBeLessThan(12);
});

test.each(TRANSITIONS)('a frame during the transition %s shows its state', async (transition) => {
  const source = buildFrameSource({ transition, particles: 'confetti' });

  const pixels = await drawFrames(source, [87]);

  expect(getMaxBlockDifference(pixels, await drawReferenceFrame(source, 87), 360)).toBeLessThan(20);
});

test.each(['slide', 'wipe'])('an Urdu frame during a %s shows its state', async (transition) => {
  const { document, ...rest } = buildFrameSource({ transition });
  const source = { ...rest, document: { ...document, language: 'ur' } };

  const pixels = await drawFrames(source, [83, 84]);

  expect(getMaxBlockDifference(pixels, await drawReferenceFrame(source, 84), 360)).toBeLessThan(20);
});

test.each([20, 88, 100])('redrawing only what changed gives frame %d whole', async (frameIndex) => {
  const source = buildFrameSource({ particles: 'petals' });

  const redrawn = await drawFrames(source, [...Array(frameIndex + 1).keys()]);

  expect(getMaxBlockDifference(redrawn, await drawFrames(source, [frameIndex]), 360)).toBeLessThan(
    2,
  );
});

test('a frame in which only a star and a gift move redraws less than a third', async () => {
  const { drawFrame } = await createFrameDrawer(buildFrameSource(), getImagePath);
  await drawFrame(60);

  const boxes = await drawFrame(61);

  expect(boxes.reduce((area, box) => area + box.width * box.height, 0)).toBeLessThan(
    (360 * 450) / 3,
  );
});

test.each([0, 20_000])('moving layers of %d units are drawn', async (side) => {
  const source = buildFrameSource();
  const layers = [1, 2, 3].map((number) =>
    createShapeLayer({
      id: `shape-${number}`,
      x: -number,
      y: 0,
      width: side,
      height: side,
      geometry: { kind: 'rectangle', cornerRadius: 0 },
      fill: { kind: 'solid', color: '#0000FF' },
      animation: { entrance: 'none', motion: 'pulse' },
    }),
  );
  const document = updateSceneLayers(source.document, 0, () => layers);

  const pixels = await drawFrames({ ...source, document }, [10]);

  const offset = (100 * 360 + 100) * 4;
  expect([...pixels.subarray(offset, offset + 3)]).toEqual(side ? [0, 0, 255] : [142, 15, 53]);
});
