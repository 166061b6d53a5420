import { expect, test } from 'vitest';
import { loadContent } from './content/loadContent';
import { computeVersion } from './version';

test('editing copy changes the version', () => {
  const content = loadContent();
  const version = computeVersion(content);

  content.languageFiles.ta.messages['dosa-combo'].headline = 'மசாலா தோசை';

  expect(computeVersion(content)).not.toBe(version);
});
