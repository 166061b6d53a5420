import { searchByName } from './searchByName';

const CATEGORIES = [
  { id: 'sweets-bakery', name: { en: 'Sweets & bakery', ta: 'இனிப்பகம்' } },
  { id: 'jewellery', name: { en: 'Jewellery', hi: 'ज\u093Cेवर' } },
];

test.each([
  ['  BAKERY sweet ', ['sweets-bakery']],
  ['இனிப்', ['sweets-bakery']],
  ['\u095Bेवर', ['jewellery']],
  ['jewel(', ['jewellery']],
  ['', ['sweets-bakery', 'jewellery']],
  ['tailor', []],
])('searching for %j finds %j', (query, expectedIds) => {
  expect(searchByName(CATEGORIES, query).map(({ id }) => id)).toEqual(expectedIds);
});
