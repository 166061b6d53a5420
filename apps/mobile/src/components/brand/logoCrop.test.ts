import { getCropRegion, getMaxZoom, getWholeImageCrop, panCrop, zoomCrop } from './logoCrop';

const WORDMARK = { width: 1200, height: 300 };
const WHOLE_CROP = getWholeImageCrop(WORDMARK);
const FILLING_CROP = zoomCrop(WHOLE_CROP, WORDMARK, 4);

test('the starting square contains a whole wordmark, centred', () => {
  expect(getCropRegion(WHOLE_CROP, WORDMARK)).toEqual({ x: 0, y: -450, width: 1200, height: 1200 });
});

test('the starting square contains a whole tall image, centred', () => {
  const image = { width: 300, height: 900 };

  expect(getCropRegion(getWholeImageCrop(image), image)).toMatchObject({
    x: -300,
    y: 0,
    width: 900,
  });
});

test('zooming keeps the centre', () => {
  expect(getCropRegion(FILLING_CROP, WORDMARK)).toEqual({ x: 450, y: 0, width: 300, height: 300 });
});

test('dragging to the right reveals the left of the image', () => {
  expect(getCropRegion(panCrop(FILLING_CROP, WORDMARK, 0.5, 0), WORDMARK).x).toBe(300);
});

test('dragging stops at the edges of the image', () => {
  const crop = panCrop(FILLING_CROP, WORDMARK, -10, 10);

  expect(getCropRegion(crop, WORDMARK)).toMatchObject({ x: 900, y: 0 });
});

test('an image that is shorter than the square stays centred', () => {
  expect(panCrop(WHOLE_CROP, WORDMARK, 0.3, 0.3)).toEqual(WHOLE_CROP);
});

test('zooming out from an edge returns to the whole image', () => {
  const cropAtEdge = panCrop(FILLING_CROP, WORDMARK, 10, 0);

  expect(zoomCrop(cropAtEdge, WORDMARK, 0.2)).toEqual(WHOLE_CROP);
});

test('zooming in stops at the maximum', () => {
  expect(zoomCrop(WHOLE_CROP, WORDMARK, 500).zoom).toBe(getMaxZoom(WORDMARK));
});
