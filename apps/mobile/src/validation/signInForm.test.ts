import { signInFormSchema } from './signInForm';

test.each([
  ['91', '60000 00012', '+916000000012'],
  ['91', '91000 00012', '+919100000012'],
  ['91', '९०००० ०००१२', '+919000000012'],
  ['971', '050 123 4567', '+971501234567'],
])('with +%s, %j signs in as %s', (callingCode, phone, expectedPhone) => {
  expect(signInFormSchema.parse({ callingCode, phone })).toEqual({ phone: expectedPhone });
});

test('an Indian landline cannot sign in', () => {
  const { error } = signInFormSchema.safeParse({ callingCode: '91', phone: '044 2345 6789' });

  expect(error?.issues).toMatchObject([{ path: ['phone'] }]);
});
