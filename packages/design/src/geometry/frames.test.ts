import { expect, test } from 'vitest';

import { dragFrameCorner, keepFrameOnCanvas, resizeFrame, scaleFrame } from './frames';

const FRAME = { x: 100, y: 200, width: 400, height: 100, rotation: 0 };
const CANVAS = { width: 1080, height: 1350 };

test('dragging a corner keeps the opposite corner in place', () => {
  const frame = dragFrameCorner(FRAME, { x: -1, y: -1 }, { x: 200, y: 50 });

  expect(frame).toEqual({ x: 300, y: 250, width: 200, height: 50, rotation: 0 });
});

test('a corner of a rotated frame follows the drag on the canvas', () => {
  const frame = dragFrameCorner({ ...FRAME, rotation: 90 }, { x: 1, y: 1 }, { x: -100, y: 400 });

  expect(frame.width).toBeCloseTo(800);
});

test('a rotated frame grows along its own axis', () => {
  const frame = resizeFrame(
    { ...FRAME, rotation: 90 },
    { width: 600, height: 100 },
    { x: -1, y: 0 },
  );

  expect([frame.x, frame.y]).toEqual([expect.closeTo(0), expect.closeTo(300)]);
});

test('a frame cannot be scaled to nothing', () => {
  expect(scaleFrame(FRAME, -3, { x: 0, y: 0 })).toMatchObject({ width: 96, height: 24 });
});

test('a frame cannot leave the canvas', () => {
  const frame = keepFrameOnCanvas({ ...FRAME, x: -5000, y: 5000 }, CANVAS);

  expect(frame).toMatchObject({ x: -300, y: 1250 });
});
