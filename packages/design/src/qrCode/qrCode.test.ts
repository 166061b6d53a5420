import { expect, test } from 'vitest';

import { createBlankDocument } from '../document/createBlankDocument';
import { createQrCodeLayer, createTextLayer } from '../document/createLayer';
import { migrateDocument } from '../document/migrateDocument';
import { getOverlapArea } from '../geometry/boxes';
import { placeQrCode } from './placeQrCode';
import { buildQrPayload } from './qrPayload';
import { resolveQrCodeLayers } from './resolveQrCodeLayers';
import { traceModules } from './traceModules';

const BRAND = { name: 'A&B Cafe #1', phone: '+919000000021', website: null, upiId: 'ab@okbank' };
const DOCUMENT = createBlankDocument('1:1', 'hi');
const BOX = { x: 100, y: 100, width: 240, height: 300 };

function buildCode(target, box = BOX) {
  return createQrCodeLayer({ id: 'code', target, color: '#8E0F35', ...box });
}

function buildText(box) {
  return createTextLayer({ id: 'text', role: 'body', text: 'Sale', ...box });
}

function resolveCode(target, brand = BRAND, document = DOCUMENT) {
  const encodeQrCode = () => Array(21).fill(Array(21).fill(true));
  return resolveQrCodeLayers([buildCode(target)], document, brand, encodeQrCode);
}

test('a WhatsApp link has only the digits of the phone number', () => {
  expect(buildQrPayload('whatsApp', BRAND)).toBe('https://wa.me/919000000021');
});

test('a payment link encodes the payee name', () => {
  expect(buildQrPayload('upi', BRAND)).toBe('upi://pay?pa=ab@okbank&pn=A%26B%20Cafe%20%231&cu=INR');
});

test('a payee name of one long word is cut between code points', () => {
  const link = buildQrPayload('upi', { ...BRAND, name: '🎉'.repeat(60) });

  expect(new URL(link).searchParams.get('pn')).toBe('🎉'.repeat(10));
});

test.each([
  ['its field is empty', 'website', BRAND],
  ['the kit was stored without a UPI field', 'upi', { ...BRAND, upiId: undefined }],
  ['the design has no brand', 'whatsApp', null],
])('a code is omitted when %s', (_description, target, brand) => {
  expect(resolveCode(target, brand)).toEqual([]);
});

test('a code is omitted while the brand is switched off', () => {
  const brandOverlay = { ...DOCUMENT.brandOverlay, isVisible: false };

  expect(resolveCode('upi', BRAND, { ...DOCUMENT, brandOverlay })).toEqual([]);
});

test('a code has a quiet zone of four modules', () => {
  const [, plate, modules] = resolveCode('upi');

  expect((modules.x - plate.x) / (modules.width / 21)).toBeCloseTo(4);
});

test("the caption is in the poster's language", () => {
  expect(resolveCode('upi').at(-1).text).toBe('स्कैन कर भुगतान करें');
});

test('adjacent modules are traced as one outline', () => {
  expect(traceModules([[true, true]])).toBe('M0 0L1 0L2 0L2 1L1 1L0 1L0 0Z');
});

test('a new code takes the only area without text', () => {
  const texts = [
    buildText({ x: 0, y: 0, width: 1080, height: 400 }),
    buildText({ x: 340, y: 400, width: 740, height: 680 }),
  ];

  const box = placeQrCode(DOCUMENT, texts);

  expect(texts.map((text) => getOverlapArea(box, text))).toEqual([0, 0]);
});

test('a second code does not cover the first', () => {
  const first = buildCode('upi', placeQrCode(DOCUMENT, []));

  expect(getOverlapArea(placeQrCode(DOCUMENT, [first]), first)).toBe(0);
});

test('a document with a code stays at version 1, which release 1.0.0 opens', () => {
  const document = { ...DOCUMENT, scenes: [{ ...DOCUMENT.scenes[0], layers: [buildCode('upi')] }] };

  expect(migrateDocument(structuredClone(document))).toEqual({ ...document, version: 1 });
});
