import { expect, test } from 'vitest';

import { createBlankDocument } from './createBlankDocument';
import { migrateDocument } from './migrateDocument';

test('a stored document of the current version is unchanged', () => {
  const document = createBlankDocument('4:5', 'ta');

  expect(migrateDocument(JSON.parse(JSON.stringify(document)))).toEqual(document);
});

test.each([
  [{ version: 2 }, '2'],
  [{ version: 0 }, '0'],
  [{}, 'undefined'],
  [null, 'undefined'],
])('%j is refused with its version', (value, version) => {
  expect(() => migrateDocument(value)).toThrow(`Unknown document version ${version}; expected 1`);
});
