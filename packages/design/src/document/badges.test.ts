import { expect, test } from 'vitest';

import { listGroupLayers, removeLayer } from './badges';
import { createShapeLayer, createTextLayer } from './createLayer';
import { duplicateLayer } from './edits';

const SEAL_BOX = { x: 700, y: 400, width: 280, height: 280 };
const TEXT = { ...SEAL_BOX, text: '₹99', fontId: 'anton', fontSize: 80, color: '#000000' };
const ELLIPSE = { kind: 'ellipse' };

const PANEL = createShapeLayer({ id: 'panel', geometry: ELLIPSE, ...SEAL_BOX, height: 900 });
const SHADOW = createShapeLayer({ id: 'shadow', geometry: ELLIPSE, ...SEAL_BOX, y: 408 });
const SEAL = createShapeLayer({ id: 'seal', geometry: ELLIPSE, ...SEAL_BOX });
const PRICE = createTextLayer({ ...TEXT, id: 'price', role: 'price' });
const NOTE = createTextLayer({ ...TEXT, id: 'note', role: 'note' });

test('a price is grouped with its seal and the other labels on it', () => {
  const layers = [PANEL, SHADOW, SEAL, PRICE, NOTE];

  expect(listGroupLayers(layers, PRICE)).toEqual([SHADOW, SEAL, PRICE, NOTE]);
});

test('a price on a large panel moves alone', () => {
  expect(listGroupLayers([PANEL, PRICE], PRICE)).toEqual([PRICE]);
});

test('text beside a seal moves alone', () => {
  const note = { ...NOTE, x: 0 };

  expect(listGroupLayers([SEAL, PRICE, note], note)).toEqual([note]);
});

test('added text that lies on a seal moves alone', () => {
  const addedText = { ...NOTE, role: 'body' };

  expect(listGroupLayers([SEAL, PRICE, addedText], addedText)).toEqual([addedText]);
});

test('removing the only label of a seal removes the seal', () => {
  expect(removeLayer([PANEL, SHADOW, SEAL, PRICE], 'price')).toEqual([PANEL]);
});

test('removing one of two labels keeps the seal', () => {
  expect(removeLayer([SEAL, PRICE, NOTE], 'note')).toEqual([SEAL, PRICE]);
});

test('other texts can lie between a seal and its price in the drawing order', () => {
  const headline = { ...PRICE, id: 'headline', role: 'headline', x: 0 };

  expect(listGroupLayers([SEAL, headline, PRICE], PRICE)).toEqual([SEAL, PRICE]);
});

test('a copy of a badge is separate from the badge that it overlaps', () => {
  const copies = [SEAL, PRICE].map((layer) => duplicateLayer(layer, `${layer.id}-copy`));

  expect(listGroupLayers([SEAL, PRICE, ...copies], PRICE)).toEqual([SEAL, PRICE]);
});
