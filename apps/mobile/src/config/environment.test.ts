import { parseApiBaseUrl } from './environment';

test('the API address loses surrounding spaces and a trailing slash', () => {
  expect(parseApiBaseUrl(' https://api.toran.example/v1/ ', true)).toBe(
    'https://api.toran.example/v1',
  );
});

test.each([undefined, '', 'api.toran.example', 'https://', 'ftp://api.toran.example'])(
  'the API address %p fails with the name of the variable',
  (value) => {
    expect(() => parseApiBaseUrl(value, false)).toThrow('EXPO_PUBLIC_API_URL');
  },
);

test('a release build refuses an http address', () => {
  expect(() => parseApiBaseUrl('http://api.toran.example', true)).toThrow('https');
});

test('a debug build accepts an http address', () => {
  expect(parseApiBaseUrl('http://192.168.1.2:4000', false)).toBe('http://192.168.1.2:4000');
});
