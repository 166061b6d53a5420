import { expect, test } from 'vitest';
import { loadContent } from './content/loadContent';
import { listPosterVariants } from './variants';
import { computeVersion } from './version';

const content = loadContent();
const variants = listPosterVariants(content);
const version = computeVersion(content, variants);

test('editing copy changes the version', () => {
  const editedContent = structuredClone(content);

  editedContent.languageFiles.ta.messages['dosa-combo'].headline = 'மசாலா தோசை';

  expect(computeVersion(editedContent, variants)).not.toBe(version);
});

test('reordering variants changes the version', () => {
  const [first, second, ...rest] = variants;

  expect(computeVersion(content, [second, first, ...rest])).not.toBe(version);
});
