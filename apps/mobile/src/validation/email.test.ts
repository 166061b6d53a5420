import { parseEmail } from './email';

test.each([' Owner@Example.COM ', '\u200Eowner@example.com\n', 'mailto:owner@example.com'])(
  '%j is read as owner@example.com',
  (text) => {
    expect(parseEmail(text)).toBe('owner@example.com');
  },
);

test.each(['', 'owner', 'owner@example', 'own er@example.com'])('%j is not an address', (text) => {
  expect(parseEmail(text)).toBeNull();
});

test('an address above 254 characters is rejected', () => {
  expect(parseEmail(`${'a'.repeat(243)}@example.com`)).toBeNull();
});
