import { parseCode } from './code';

test.each(['123456', '123 456', '१२३४५६', 'Valid for 10 minutes: 123456 is your Toran code.'])(
  'pasting %j gives the code',
  (text) => {
    expect(parseCode(text, '')).toBe('123456');
  },
);

test('a pasted code replaces the digits typed before it', () => {
  expect(parseCode('99123456', '99')).toBe('123456');
});

test('a typed digit is appended', () => {
  expect(parseCode('12௩', '12')).toBe('123');
});

test('deleting removes the last digit', () => {
  expect(parseCode('12345', '123456')).toBe('12345');
});

test('a seventh digit is ignored', () => {
  expect(parseCode('1234567', '123456')).toBe('123456');
});
