import { formatInternationalPhone, parsePhone } from './phone';

test.each([
  '90000 00012',
  '090000 00012',
  '0091 90000-00012',
  '91 90000 00012',
  '+91 (0) 90000.00012',
  '\u202A+91\u00A090000\u201100012\u202C',
  'tel:+919000000012',
])('%j is read as +919000000012', (text) => {
  expect(parsePhone(text, '91')?.number).toBe('+919000000012');
});

test.each([
  ['Devanagari', '९८७६५ ४३२१०'],
  ['Bengali', '৯৮৭৬৫ ৪৩২১০'],
  ['Gurmukhi', '੯੮੭੬੫ ੪੩੨੧੦'],
  ['Gujarati', '૯૮૭૬૫ ૪૩૨૧૦'],
  ['Odia', '୯୮୭୬୫ ୪୩୨୧୦'],
  ['Tamil', '௯௮௭௬௫ ௪௩௨௧௦'],
  ['Telugu', '౯౮౭౬౫ ౪౩౨౧౦'],
  ['Kannada', '೯೮೭೬೫ ೪೩೨೧೦'],
  ['Malayalam', '൯൮൭൬൫ ൪൩൨൧൦'],
  ['Urdu', '۹۸۷۶۵ ۴۳۲۱۰'],
  ['Arabic', '٩٨٧٦٥ ٤٣٢١٠'],
])('%s digits are read as ASCII digits', (_script, text) => {
  expect(parsePhone(text, '91')?.number).toBe('+919876543210');
});

test('a national number that starts with 91 keeps those digits', () => {
  expect(parsePhone('91000 00012', '91')?.number).toBe('+919100000012');
});

test('a landline with its STD code is accepted', () => {
  expect(parsePhone('0452-2345678', '91')?.number).toBe('+914522345678');
});

test.each(['+971 50 123 4567', '00971 50 123 4567'])(
  'the calling code in %j overrides the default',
  (text) => {
    expect(parsePhone(text, '1')?.number).toBe('+971501234567');
  },
);

test('without a default calling code, a national number is rejected', () => {
  expect(parsePhone('90000 00012')).toBeNull();
});

test.each(['', '90000 0001', '90000 000123', 'call me', '90000 00012, 90000 00013'])(
  '%j is not a phone number',
  (text) => {
    expect(parsePhone(text, '91')).toBeNull();
  },
);

test('a number is displayed in the digit groups of its country', () => {
  expect(formatInternationalPhone('+971501234567')).toBe('+971 50 123 4567');
});
