import { expect, test } from 'vitest';
import { parseTypedCode, parseTypedRecipient } from './typedInput';

test.each([
  ['90000 00012', '+919000000012'],
  ['090000 00012', '+919000000012'],
  ['0091 90000-00012', '+919000000012'],
  ['९०००० ०००१२', '+919000000012'],
  ['௯௦௦௦௦ ௦௦௦௧௨', '+919000000012'],
  ['\u202A+91 (90000) 00012\u202C', '+919000000012'],
  ['91000 00012', '+919100000012'],
  ['+971 50 123 4567', '+971501234567'],
])('"%s" is the phone %s', (text, phone) => {
  expect(parseTypedRecipient(text)).toEqual({ phone });
});

test('an e-mail address is trimmed and lowercased', () => {
  expect(parseTypedRecipient(' Owner@Example.COM ')).toEqual({ email: 'owner@example.com' });
});

test.each(['', '90000', 'owner', 'owner@'])('"%s" is no recipient', (text) => {
  expect(parseTypedRecipient(text)).toBeUndefined();
});

test.each([
  [' 042 917 ', '042917'],
  ['042-917', '042917'],
  ['०४२९१७', '042917'],
  ['04291', undefined],
])('the code "%s" is parsed as %s', (text, expectedCode) => {
  expect(parseTypedCode(text)).toBe(expectedCode);
});
