import { expect, test } from 'vitest';
import { buildWording } from '../../../test/posterBriefs';
import { normalizeWording } from './normalizeWording';

test('a short Urdu headline is set on one line', () => {
  const copy = { headline: 'خصوصی\nآفر', items: [], itemPrices: [] };

  const wording = normalizeWording({ copy, factFields: [], extraOffers: [], notes: [] });

  expect(wording.copy.headline).toBe('خصوصی آفر');
});

test('characters that no bundled font has are removed', () => {
  expect(normalizeWording(buildWording({ body: 'Momos 饺子 ₹80 🥟' })).copy.body).toBe(
    'Momos ₹80 🥟',
  );
});

test('an invisible note is removed', () => {
  expect(normalizeWording(buildWording({}, { notes: ['\u200d ', 'Today'] })).notes).toEqual([
    'Today',
  ]);
});

test('the items of prices that are facts are facts too', () => {
  const wording = buildWording(
    { items: ['Tea'], itemPrices: ['₹10'] },
    { factFields: ['itemPrices'] },
  );

  expect(normalizeWording(wording).factFields).toContain('items');
});
