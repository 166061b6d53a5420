import { expect, test } from 'vitest';

import { createImageLayer, DEFAULT_CROP } from '../document/createLayer';
import { getImageBox, getZoomedBox, panCrop, zoomCrop } from './imageCrop';

const WIDE_IMAGE = { width: 800, height: 400 };

function buildLayer(crop, size = { width: 200, height: 200 }) {
  const source = { kind: 'media', mediaId: 'photo' };
  const box = { x: 30, y: 40, ...size };
  return createImageLayer({
    id: 'photo',
    role: 'photo',
    source,
    ...box,
    crop: { ...DEFAULT_CROP, ...crop },
  });
}

test.each([
  ['cover centres the overflow', {}, { x: -100, y: 0, width: 400, height: 200 }],
  ['contain shows the whole image', { fit: 'contain' }, { x: 0, y: 50, width: 200, height: 100 }],
  ['a focus of 1 aligns the far edge', { focusX: 1 }, { x: -200, y: 0, width: 400, height: 200 }],
  ['zoom enlarges about the focus', { zoom: 2 }, { x: -300, y: -100, width: 800, height: 400 }],
])('%s', (_, crop, expectedBox) => {
  expect(getImageBox(buildLayer(crop), WIDE_IMAGE)).toEqual(expectedBox);
});

test.each(['cover', 'contain'])(
  "with %s, the phone's fit inside the zoomed box equals the server's image box",
  (fit) => {
    const crop = { fit, zoom: 1.5, focusX: 0.25, focusY: 0.75 };
    const { x, y, ...zoomedSize } = getZoomedBox(buildLayer(crop));

    const innerBox = getImageBox(buildLayer({ ...crop, zoom: 1 }, zoomedSize), WIDE_IMAGE);

    expect({ ...innerBox, x: x + innerBox.x, y: y + innerBox.y }).toEqual(
      getImageBox(buildLayer(crop), WIDE_IMAGE),
    );
  },
);

test('a dragged image follows the finger along the axis on which it overflows', () => {
  const crop = panCrop(buildLayer({}), WIDE_IMAGE, { x: 50, y: 50 });

  expect(getImageBox(buildLayer(crop), WIDE_IMAGE)).toMatchObject({ x: -50, y: 0 });
});

test('a dragged image leaves no gap in its mask', () => {
  expect(panCrop(buildLayer({}), WIDE_IMAGE, { x: 5000, y: 0 }).focusX).toBe(0);
});

test('dragging a mirrored image moves its focus the other way', () => {
  const layer = { ...buildLayer({}), isMirrored: true };

  expect(panCrop(layer, WIDE_IMAGE, { x: 50, y: 0 }).focusX).toBe(0.75);
});

test('an image cannot be zoomed out beyond its box', () => {
  expect(zoomCrop(DEFAULT_CROP, 0.5).zoom).toBe(1);
});
