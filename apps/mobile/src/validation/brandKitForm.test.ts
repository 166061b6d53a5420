import { createBrandKitFormSchema, getFormValues, getPreviewDetails } from './brandKitForm';
import { createResolver } from './createResolver';

const resolveForm = createResolver(createBrandKitFormSchema('91'));
const NAME_ONLY = getFormValues({ name: 'Sample Cafe', primaryColor: '#CC1269' });

function parseForm(values) {
  return resolveForm(values).values;
}

function listErrors(values) {
  const { errors } = resolveForm({ ...NAME_ONLY, ...values });
  return Object.entries(errors).map(([field, { message }]) => `${field}: ${message}`);
}

test('blank optional fields are saved as null', () => {
  expect(parseForm({ ...NAME_ONLY, address: '  ', phone: '\u200E' })).toEqual({
    name: 'Sample Cafe',
    logoPath: null,
    phone: null,
    email: null,
    website: null,
    address: null,
    tagline: null,
    upiId: null,
    primaryColor: '#CC1269',
  });
});

test('a name of spaces and invisible characters is missing', () => {
  expect(listErrors({ name: ' \u200B\u202A ' })).toEqual(['name: Enter your business name.']);
});

test.each([
  ['name', 60],
  ['address', 160],
  ['tagline', 80],
])('the %s holds %i code points', (field, maxLength) => {
  expect(listErrors({ [field]: '🎉'.repeat(maxLength) })).toEqual([]);
  expect(listErrors({ [field]: '🎉'.repeat(maxLength + 2) })).toEqual([
    `${field}: Remove 2 characters. The limit is ${maxLength}.`,
  ]);
});

test('pasted line breaks, NUL and lone surrogates leave one clean line', () => {
  const address = ' 12, Market Road,\r\n\0Madurai\uD83C ';

  expect(parseForm({ ...NAME_ONLY, address }).address).toBe('12, Market Road, Madurai');
});

test.each(['<b>A&B</b> "\'; --', 'അവന്\u200D കട', 'दुकान नं. १२'])(
  'the name %j is saved unchanged',
  (name) => {
    expect(parseForm({ ...NAME_ONLY, name }).name).toBe(name);
  },
);

test('a saved kit is unchanged after a pass through the form', () => {
  const brandKit = {
    ...parseForm(NAME_ONLY),
    phone: '+971501234567',
    website: 'http://samplecafe.example/Menu',
  };

  expect(parseForm(getFormValues(brandKit))).toEqual(brandKit);
});

test('the preview hides a contact that would not be saved', () => {
  const values = { ...NAME_ONLY, phone: '9000', email: 'owner@', website: 'javascript:alert(1)' };

  expect(getPreviewDetails(values, '91')).toMatchObject({
    phone: null,
    email: null,
    website: null,
  });
});

test('the preview cuts overlong text at its limit', () => {
  expect(getPreviewDetails({ ...NAME_ONLY, name: 'a'.repeat(5000) }, '91').name).toHaveLength(60);
});
