import { FONT_IDS, FONTS } from '@toran/design';

test('each font id has the file that FONTS names', () => {
  // Jest gives every asset the same value, so each file is replaced with its own specifier.
  FONT_IDS.forEach((fontId) => jest.doMock(FONTS[fontId].file, () => FONTS[fontId].file));

  const { POSTER_FONT_ASSETS } = jest.requireActual('./fontAssets');

  expect(POSTER_FONT_ASSETS).toEqual(
    Object.fromEntries(FONT_IDS.map((fontId) => [fontId, FONTS[fontId].file])),
  );
});
