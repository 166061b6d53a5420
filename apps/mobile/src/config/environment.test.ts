import { parseApiBaseUrl } from './environment';

test('the API address loses surrounding spaces and a trailing slash', () => {
  expect(parseApiBaseUrl(' https://api.toran.example/v1/ ')).toBe('https://api.toran.example/v1');
});

test.each([undefined, '', 'api.toran.example', 'https://', 'ftp://api.toran.example'])(
  'the API address %p fails with the name of the variable',
  (value) => {
    expect(() => parseApiBaseUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
