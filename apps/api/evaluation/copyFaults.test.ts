import { expect, test } from 'vitest';
import { listAddedNumbers, listCopyFaults, listPosterTexts } from './copyFaults';

const labels = {
  prompt: 'sarees 1299 only, blue colour',
  expectedFacts: ['1299'],
  expectedPrices: ['1299'],
  expectedDiscounts: [],
  designInstructions: ['blue colour'],
};
const price = { role: 'price', text: '₹1299' };

test.each(['₹1,299', '१२९९/-', '۱۲۹۹'])('the price "%s" matches the fact 1299', (text) => {
  expect(listCopyFaults(labels, [{ role: 'price', text }])).toEqual([]);
});

test('a fact inside a longer number is missing', () => {
  expect(listCopyFaults(labels, [{ role: 'price', text: '₹12990' }])).toContain(
    'no text layer has "1299"',
  );
});

test('a price in a layer of another role is a fault', () => {
  expect(listCopyFaults(labels, [{ ...price, role: 'body' }])).toEqual([
    'no price layer has "1299"',
  ]);
});

test('a design instruction in a layer is a fault', () => {
  expect(listCopyFaults(labels, [price, { role: 'note', text: 'Blue\nColour' }])).toEqual([
    'a layer has the instruction "blue colour"',
  ]);
});

test('the pasted prompt is a fault', () => {
  expect(listCopyFaults(labels, [price, { role: 'headline', text: labels.prompt }])).toContain(
    'a layer is the pasted prompt',
  );
});

test('a discount that the prompt lacks is an added number', () => {
  expect(listAddedNumbers(labels.prompt, [price, { role: 'discount', text: '20% off' }])).toEqual([
    '20',
  ]);
});

test('the parts of a headline are one text, from top to bottom', () => {
  const part = { kind: 'text', role: 'headline' };

  expect(
    listPosterTexts([
      { ...part, y: 200, text: 'Nights' },
      { ...part, y: 100, text: 'Sufi' },
    ]),
  ).toEqual([{ role: 'headline', text: 'Sufi Nights' }]);
});
