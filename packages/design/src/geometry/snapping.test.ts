import { expect, test } from 'vitest';

import { listCanvasSnapTargets, snapFrame, snapRotation } from './snapping';

const FRAME = { x: 200, y: 300, width: 400, height: 100, rotation: 0 };
const CANVAS_TARGETS = listCanvasSnapTargets({ width: 1080, height: 1350 });

test('a frame near the centre of the canvas snaps to it', () => {
  expect(snapFrame({ ...FRAME, x: 333 }, CANVAS_TARGETS, 10)).toEqual({
    frame: { ...FRAME, x: 340 },
    guides: { x: 540, y: null },
  });
});

test('a frame near the margin snaps to it', () => {
  expect(snapFrame({ ...FRAME, y: 70 }, CANVAS_TARGETS, 10).frame.y).toBe(64);
});

test('a frame snaps to the nearest edge among other layers', () => {
  const targets = [
    { ...FRAME, x: 208, width: 50 },
    { ...FRAME, x: 197, width: 50 },
  ];

  expect(snapFrame(FRAME, targets, 10).guides.x).toBe(197);
});

test('a rotated frame snaps by the box around it', () => {
  const { frame } = snapFrame({ ...FRAME, x: -80, rotation: 90 }, CANVAS_TARGETS, 10);

  expect(frame.x).toBeCloseTo(-86);
});

test('a frame far from every target stays where it is', () => {
  expect(snapFrame(FRAME, CANVAS_TARGETS, 10).frame).toEqual(FRAME);
});

test.each([
  [3, 0],
  [-87, -90],
  [20, 20],
])('a rotation of %d degrees becomes %d', (rotation, expected) => {
  expect(snapRotation({ ...FRAME, rotation }).frame.rotation).toBe(expected);
});
