import { AxiosError } from 'axios';

import { ApiError, convertAxiosError, isTransientError } from './apiError';

function convertResponse(status, data) {
  return convertAxiosError(new AxiosError('Failed', '', {}, {}, { status, data, headers: {} }));
}

test("a proxy's HTML error page becomes an internal error", () => {
  expect(convertResponse(502, '<h1>Bad Gateway</h1>')).toMatchObject({ code: 'internal_error' });
});

test('a 401 with a binary body is recognized by its status', () => {
  expect(convertResponse(401, new ArrayBuffer(8))).toMatchObject({ code: 'unauthorized' });
});

test.each([
  [null, true],
  [429, true],
  [503, true],
  [404, false],
  [422, false],
])('isTransientError for status %s is %s', (status, expected) => {
  expect(isTransientError(new ApiError('internal_error', status))).toBe(expected);
});
