import { expect, test } from 'vitest';
import { buildWording } from '../../../test/posterBriefs';
import { LAYOUTS } from '../../catalog/layouts';
import { adaptWording } from './adaptWording';

test('a date and a note move to the body of a layout without those fields', () => {
  const wording = buildWording({ date: '5 March' }, { notes: ['Free delivery'] });

  expect(adaptWording(wording, LAYOUTS.arch)?.body).toBe('5 March • Free delivery');
});

test('a name moves to the subheadline of a greeting', () => {
  expect(adaptWording(buildWording({ personName: 'Rohit' }), LAYOUTS.arch)?.subheadline).toBe(
    'Rohit',
  );
});

test('a field without a fact is omitted where the layout lacks it', () => {
  const wording = buildWording({ callToAction: 'Shop now' }, { factFields: [] });

  expect(adaptWording(wording, LAYOUTS.arch)).toEqual({
    headline: 'Big\nSale',
    items: [],
    itemPrices: [],
  });
});

test.each([
  ['a fact without a field', buildWording({ items: ['Tea'] })],
  ['a fact above the copy limits', buildWording({ body: 'long words '.repeat(20) })],
  ['a second price', buildWording({}, { extraOffers: [{ role: 'price', text: '₹499' }] })],
  ['a note beside a body with a fact', buildWording({ body: 'On sarees' }, { notes: ['Today'] })],
])('a catalog layout is unusable for %s', (_description, wording) => {
  expect(adaptWording(wording, LAYOUTS.arch)).toBeNull();
});
