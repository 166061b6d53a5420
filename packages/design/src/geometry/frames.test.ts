import { expect, test } from 'vitest';

import {
  clipFrameToCanvas,
  dragFrameCorner,
  dragRotationHandle,
  keepFrameOnCanvas,
  resizeFrame,
  rotateFrame,
  scaleFrame,
  transformFrame,
} from './frames';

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

test('a wide frame that is turned upright cannot leave the canvas sideways', () => {
  const frame = keepFrameOnCanvas({ ...FRAME, x: -5000, rotation: 90 }, CANVAS);

  expect(frame.x + frame.width / 2).toBeGreaterThan(0);
});

test('dragging the rotation handle from below to the left turns the frame clockwise', () => {
  expect(dragRotationHandle(FRAME, 100, { x: -100, y: -100 }).rotation).toBeCloseTo(90);
});

test('a rotation stays within half a turn', () => {
  expect(rotateFrame({ ...FRAME, rotation: 170 }, 30).rotation).toBe(-160);
});

test('a frame keeps its position relative to a frame that is scaled and rotated', () => {
  const source = { x: -50, y: -50, width: 100, height: 100, rotation: 0 };
  const target = { x: -100, y: -100, width: 200, height: 200, rotation: 90 };

  const frame = transformFrame({ ...source, x: 50 }, source, target);

  expect(frame).toEqual({ ...target, x: expect.closeTo(-100), y: expect.closeTo(100) });
});

test('a frame that overhangs the canvas is clipped to it', () => {
  expect(clipFrameToCanvas({ ...FRAME, x: -100 }, CANVAS)).toEqual({ ...FRAME, x: 0, width: 300 });
});
