import { Platform } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { imagesByUri, SIGNATURES } from '../../test/fakeImageManipulator';
import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const POSTER_SIZE = { width: 1080, height: 1350 };
const CAPTURE_URI = 'file:///tmp/ReactNative/capture.png';
const CAPTURE_RESULT = Platform.OS === 'ios' ? '/tmp/ReactNative/capture.png' : CAPTURE_URI;

/** Captures a view laid out for `density`, which the platform draws `extraPixels` too large. */
function capturePoster({ density = 2, extraPixels = 0, format = 'png' } = {}) {
  jest.mocked(captureRef).mockImplementation(async (view, options) => {
    const optionScale = Platform.OS === 'ios' ? density : 1;
    const getPixels = (side) =>
      options[side] ? options[side] * optionScale : Math.round(view[side] * density) + extraPixels;
    imagesByUri.set(CAPTURE_URI, {
      signature: SIGNATURES.png,
      width: getPixels('width'),
      height: getPixels('height'),
    });
    return CAPTURE_RESULT;
  });
  const view = { width: POSTER_SIZE.width / density, height: POSTER_SIZE.height / density };
  return viewCapture.captureView(view, POSTER_SIZE, format);
}

test.each([2, 2.75, 3])(
  'at density %p the poster is drawn at 1080×1350, not rescaled',
  async (density) => {
    const image = await capturePoster({ density });

    expect(imagesByUri.get(image.uri)).toMatchObject({ ...POSTER_SIZE, operations: [] });
  },
);

test.each([1, -1])(
  'a capture that is %i pixel off is corrected to 1080×1350',
  async (extraPixels) => {
    expect(await capturePoster({ density: 2.75, extraPixels })).toMatchObject(POSTER_SIZE);
  },
);

test.each(['jpg', 'png'])('a %s capture has a file URI with that extension', async (format) => {
  const image = await capturePoster({ format });

  expect(image.uri).toMatch(new RegExp(`^file:///.+\\.${format}$`));
});

test('the intermediate capture file is released', async () => {
  await capturePoster();

  expect(releaseCapture).toHaveBeenCalledWith(CAPTURE_RESULT);
});
