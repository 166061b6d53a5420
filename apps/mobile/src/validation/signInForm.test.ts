import { createResolver } from './createResolver';
import { signInFormSchema } from './signInForm';

const resolveForm = createResolver(signInFormSchema);

test.each([
  ['91', '60000 00012', '+916000000012'],
  ['91', '91000 00012', '+919100000012'],
  ['91', '९०००० ०००१२', '+919000000012'],
  ['971', '050 123 4567', '+971501234567'],
])('with +%s, %j signs in as %s', (callingCode, phone, expectedPhone) => {
  expect(resolveForm({ callingCode, phone }).values).toEqual({ phone: expectedPhone });
});

test('an Indian landline cannot sign in', () => {
  const { errors } = resolveForm({ callingCode: '91', phone: '044 2345 6789' });

  expect(Object.keys(errors)).toEqual(['phone']);
});
