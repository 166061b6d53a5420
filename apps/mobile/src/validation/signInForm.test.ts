import * as v from 'valibot';

import { signInFormSchema } from './signInForm';

test.each([
  ['91', '60000 00012', '+916000000012'],
  ['91', '91000 00012', '+919100000012'],
  ['91', '९०००० ०००१२', '+919000000012'],
  ['971', '050 123 4567', '+971501234567'],
])('with +%s, %j signs in as %s', (callingCode, phone, expectedPhone) => {
  expect(v.parse(signInFormSchema, { callingCode, phone })).toEqual({ phone: expectedPhone });
});

test('an Indian landline cannot sign in', () => {
  const { issues } = v.safeParse(signInFormSchema, { callingCode: '91', phone: '044 2345 6789' });

  expect(issues?.map(v.getDotPath)).toEqual(['phone']);
});
