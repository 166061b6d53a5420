import { parseWebsite } from './website';

test.each([
  ['samplecafe.example', 'https://samplecafe.example'],
  ['WWW.Samplecafe.example/', 'https://www.samplecafe.example'],
  [' \u200FHTTP://samplecafe.example ', 'http://samplecafe.example'],
  ['samplecafe.example:8443/Menu?day=Mon', 'https://samplecafe.example:8443/Menu?day=Mon'],
  ['दुकान.भारत', 'https://दुकान.भारत'],
])('%j is saved as %s', (text, expectedWebsite) => {
  expect(parseWebsite(text)).toBe(expectedWebsite);
});

test.each([
  '',
  'javascript:alert(1)',
  'javascript://samplecafe.example/%0Aalert(1)',
  'ftp://samplecafe.example',
  'https://',
  'samplecafe',
  'sample cafe.example',
  'owner@samplecafe.example',
  'samplecafe.example:99999',
])('%j is not a website', (text) => {
  expect(parseWebsite(text)).toBeNull();
});

test('the limit of 200 characters includes the added scheme', () => {
  expect(parseWebsite('samplecafe.example/'.padEnd(192, 'a'))).toHaveLength(200);
  expect(parseWebsite('samplecafe.example/'.padEnd(193, 'a'))).toBeNull();
});
