import { expect, test } from 'vitest';

import { measureShapedText } from '../../test/fontFiles';
import { DEFAULT_BRAND_OVERLAY } from '../document/createBlankDocument';
import { ASPECTS, BRAND_OVERLAY_STYLES, getCanvasSize } from '../document/document';
import { layoutText } from '../text/layoutText';
import { getBrandZones, resolveBrandLayers } from './resolveBrandLayers';

const TOLERANCE = 0.6;
const OPTIONAL_FIELDS = ['logoPath', 'phone', 'email', 'website', 'address', 'tagline'];

const TYPICAL_BRAND = {
  name: 'Sample Cafe',
  logoPath: '/media/logo',
  phone: '+919000000012',
  email: 'owner@samplecafe.example',
  website: 'https://samplecafe.example/',
  address: '12 Market Road, Madurai',
  tagline: 'Fresh every morning',
};

function repeatMalayalam(length) {
  return 'ശ്രീകൃഷ്ണ വസ്ത്രാലയം തിരുവനന്തപുരം '.repeat(10).slice(0, length);
}

const LONGEST_BRAND = {
  name: repeatMalayalam(60),
  logoPath: '/media/logo',
  phone: '+999123456789012',
  email: `${'m'.repeat(64)}@${'w'.repeat(181)}.example`,
  website: `https://${'w'.repeat(184)}.example`,
  address: repeatMalayalam(160),
  tagline: repeatMalayalam(80),
};

const FIELD_SUBSETS = OPTIONAL_FIELDS.reduce(
  (subsets, field) => [...subsets, ...subsets.map((subset) => [...subset, field])],
  [[]],
);

const OVERLAY_CASES = BRAND_OVERLAY_STYLES.flatMap((style) =>
  ASPECTS.map((aspect) => {
    const inset = aspect === '9:16' ? 200 : 0;
    const overlay = { ...DEFAULT_BRAND_OVERLAY, style, topInset: inset, bottomInset: inset };
    return { style, aspect, overlay };
  }),
);

function keepFields(brand, fields) {
  const emptyFields = OPTIONAL_FIELDS.filter((field) => !fields.includes(field));
  return { ...brand, ...Object.fromEntries(emptyFields.map((field) => [field, null])) };
}

function resolveLayers(brand, { overlay, aspect } = OVERLAY_CASES[0]) {
  return resolveBrandLayers(overlay, brand, aspect, measureShapedText);
}

/** Returns the layers of each subset of the fields, with typical and with the longest values. */
function resolveEveryKit(overlayCase) {
  return [TYPICAL_BRAND, LONGEST_BRAND].flatMap((brand) =>
    FIELD_SUBSETS.map((fields) => resolveLayers(keepFields(brand, fields), overlayCase)),
  );
}

function isContent(layer) {
  return layer.kind !== 'shape' || layer.id.endsWith('-icon');
}

function containsBox(outer, inner) {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}

function overlapsBox(first, second) {
  return (
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x) >
      TOLERANCE &&
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y) >
      TOLERANCE
  );
}

function getFieldText(brand, field) {
  return resolveLayers(brand).find(({ id }) => id === `brand-${field}`).text;
}

test.each(OVERLAY_CASES)('$style at $aspect shows exactly the filled fields', (overlayCase) => {
  for (const fields of FIELD_SUBSETS) {
    const layers = resolveLayers(keepFields(TYPICAL_BRAND, fields), overlayCase);

    const shownFields = OPTIONAL_FIELDS.filter((field) =>
      layers.some(({ id }) => id.startsWith(`brand-${field.replace('Path', '')}`)),
    );
    expect(shownFields).toEqual(fields);
  }
});

test.each(OVERLAY_CASES)('$style at $aspect shows a name without other fields', (overlayCase) => {
  const layers = resolveLayers(keepFields(TYPICAL_BRAND, []), overlayCase);

  expect(layers.filter(isContent)).toMatchObject([{ text: 'Sample Cafe' }]);
});

test.each(OVERLAY_CASES)('$style at $aspect leaves no gap around only a name', (overlayCase) => {
  const layers = resolveLayers(keepFields(TYPICAL_BRAND, []), overlayCase);
  const name = layers.find(isContent);
  const panelHeight = layers.find(({ id }) => id === 'brand-panel')?.height ?? 0;
  expect(panelHeight - overlayCase.overlay.bottomInset).toBeLessThanOrEqual(name.height + 60);
});

test.each(OVERLAY_CASES)('$style at $aspect never overlaps two fields', (overlayCase) => {
  for (const layers of resolveEveryKit(overlayCase)) {
    const content = layers.filter(isContent);

    const overlaps = content.flatMap((first, index) =>
      content
        .slice(index + 1)
        .flatMap((second) => (overlapsBox(first, second) ? [first.id, second.id] : [])),
    );
    expect(overlaps).toEqual([]);
  }
});

test.each(OVERLAY_CASES)('$style at $aspect stays inside its zones', (overlayCase) => {
  const zones = getBrandZones(overlayCase.overlay, overlayCase.aspect);
  const layers = resolveEveryKit(overlayCase).flat();

  expect(layers.filter((layer) => !zones.some((zone) => containsBox(zone, layer)))).toEqual([]);
});

test.each(OVERLAY_CASES)(
  'the zones of $style at $aspect are on the canvas',
  ({ overlay, aspect }) => {
    const canvas = { x: 0, y: 0, ...getCanvasSize(aspect) };

    expect(getBrandZones(overlay, aspect).filter((zone) => !containsBox(canvas, zone))).toEqual([]);
  },
);

test.each(OVERLAY_CASES)('$style at $aspect clips no field of maximum length', (overlayCase) => {
  const textLayers = resolveLayers(LONGEST_BRAND, overlayCase).filter(
    ({ kind }) => kind === 'text',
  );

  expect(textLayers).toHaveLength(6);
  for (const layer of textLayers) {
    const { height, lines } = layoutText(layer, measureShapedText);
    expect(height).toBeLessThan(layer.height + TOLERANCE);
    expect(Math.max(...lines.map(({ width }) => width))).toBeLessThan(layer.width + TOLERANCE);
  }
});

test.each(OVERLAY_CASES)(
  '$style at $aspect keeps a long e-mail address and website legible',
  (overlayCase) => {
    const brand = {
      ...LONGEST_BRAND,
      email: 'reservations.and.catering@srivenkateswaramahalakshmi.example',
      website: 'https://srivenkateswaramahalakshmi.example/branches/madurai/weekend-menu',
    };

    const fontSizes = resolveLayers(brand, overlayCase)
      .filter(({ id }) => ['brand-email', 'brand-website'].includes(id))
      .map((layer) => layoutText(layer, measureShapedText).fontSize);

    expect(Math.min(...fontSizes)).toBeGreaterThan(14);
  },
);

test.each(OVERLAY_CASES)(
  '$style at $aspect shows a typical e-mail address beside the website',
  (overlayCase) => {
    const layers = resolveLayers(TYPICAL_BRAND, overlayCase);

    const [email, website] = ['brand-email', 'brand-website'].map((layerId) =>
      layers.find(({ id }) => id === layerId),
    );
    expect(email.y).toBe(website.y);
  },
);

test('a field of white space is hidden', () => {
  expect(resolveLayers({ ...TYPICAL_BRAND, tagline: ' \n' })).toEqual(
    resolveLayers({ ...TYPICAL_BRAND, tagline: null }),
  );
});

test('the website is shown without its scheme', () => {
  expect(getFieldText(TYPICAL_BRAND, 'website')).toBe('samplecafe.example');
});

test.each([
  ['+919000000012', '+91 90000 00012'],
  ['+914423456789', '+91 4423456789'],
  ['+971501234567', '+971501234567'],
])('the phone %s is shown as %s', (phone, expectedText) => {
  expect(getFieldText({ ...TYPICAL_BRAND, phone }, 'phone')).toBe(expectedText);
});

test('an address of several lines is shown as one', () => {
  const brand = { ...TYPICAL_BRAND, address: '12 Market Road,\r\nMadurai' };

  expect(getFieldText(brand, 'address')).toBe('12 Market Road, Madurai');
});

test('every brand layer is locked', () => {
  expect(new Set(resolveLayers(TYPICAL_BRAND).map(({ isLocked }) => isLocked))).toEqual(
    new Set([true]),
  );
});

test('a hidden overlay has no layer', () => {
  const overlay = { ...DEFAULT_BRAND_OVERLAY, isVisible: false };

  expect(resolveLayers(TYPICAL_BRAND, { overlay, aspect: '1:1' })).toEqual([]);
});

test('a design without a brand kit has no brand layer', () => {
  expect(resolveLayers(null)).toEqual([]);
});
