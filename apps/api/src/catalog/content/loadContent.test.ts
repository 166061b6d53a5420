import { getContrastRatio, LANGUAGE_CODES } from '@toran/design';
import { expect, test } from 'vitest';
import { acceptsCopyFields } from '../openSets';
import { listOversizedFields } from './copyLimits';
import { getCopy, loadContent } from './loadContent';
import { listCopyFields } from './schemas';

const content = loadContent();
const palettes = Object.values(content.palettes);

test.each(palettes)(
  'text on the accent and brand colours of $id has a contrast of 4.5',
  (palette) => {
    const { brand } = palette;
    const ratios = [
      getContrastRatio(palette.accentText, palette.accent),
      getContrastRatio(brand.textColor, brand.backgroundColor),
      getContrastRatio(brand.accentTextColor, brand.accentColor),
    ];

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);

test.each(palettes)('the text colours of $id are readable on its whole background', (palette) => {
  const ratios = [palette.headline, palette.highlight, palette.eyebrow, palette.body].flatMap(
    (color) => palette.background.map((stop) => getContrastRatio(color, stop)),
  );

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
});

test.each(LANGUAGE_CODES)("the layouts of a message's sets declare its %s fields", (language) => {
  const mismatches = Object.values(content.messages).flatMap(({ id, artworkSetIds }) => {
    const fields = listCopyFields(getCopy(content, id, language));
    return artworkSetIds
      .filter((artworkSetId) => !acceptsCopyFields(content.artworkSets[artworkSetId], fields))
      .map((artworkSetId) => `${id} in ${artworkSetId}`);
  });

  expect(mismatches).toEqual([]);
});

test('every slot holds artwork of its kind', () => {
  const mismatches = Object.values(content.artworkSets).flatMap(({ slots }) =>
    Object.entries(slots).filter(
      ([slot, artworkId]) => content.artwork[artworkId]?.kind !== (slot === 'side' ? 'hero' : slot),
    ),
  );

  expect(mismatches).toEqual([]);
});

test('copy combines the words of a language with the figures of the message', () => {
  expect(getCopy(content, 'dosa-combo', 'ta')).toMatchObject({
    headline: 'தோசை\nகாம்போ',
    offer: { role: 'price', text: '₹99' },
  });
});

test.each(['biryani', 'constructor'])('the unknown message id %s is named in the error', (id) => {
  expect(() => getCopy(content, id, 'en')).toThrow(`no message with id "${id}"`);
});

test.each(LANGUAGE_CODES)('%s copy is within the limits of the layouts', (language) => {
  const oversizedFields = Object.keys(content.messages).flatMap((messageId) =>
    listOversizedFields(getCopy(content, messageId, language)).map(
      (field) => `${messageId} ${field}`,
    ),
  );

  expect(oversizedFields).toEqual([]);
});
