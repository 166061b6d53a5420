import { expect, test } from 'vitest';
import { tokenize } from './tokenize';

test('vowel signs and viramas stay in their word', () => {
  expect(tokenize('दिवाली, பிரியாணி!')).toEqual(['दिवाली', 'பிரியாணி']);
});

test.each([
  ['case', 'SAREE', 'saree'],
  ['an apostrophe', 'Women’s', 'womens'],
  ['an accent', 'café', 'cafe'],
  ['native digits', '५० ௫௦ ۵۰', '50 50 50'],
  ['decomposed vowels', 'பொங்கல்'.normalize('NFD'), 'பொங்கல்'.normalize('NFC')],
  ['a joiner', 'ಆಫರ್\u200Cಗಳು', 'ಆಫರ್ಗಳು'],
  ['a nukta', 'ऑफ़र', 'ऑफर'],
  ['a chillu typed with a joiner', 'ഓഫര്\u200D', 'ഓഫർ'],
  ['an Arabic keyboard', 'عيد مبارك', 'عید مبارک'],
])('%s does not change the words', (_difference, typedText, plainText) => {
  expect(tokenize(typedText)).toEqual(tokenize(plainText));
});
