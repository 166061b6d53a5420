import { expect, test } from 'vitest';
import { wrapText } from './wrapText';

const style = {
  id: 'note',
  role: 'note',
  fontId: 'poppins-medium',
  fontSize: 40,
  color: '#000000',
};

test('a phone number stays on one line', () => {
  expect(wrapText('Call +91 90000 00014 today', style, 380).text).toBe(
    'Call\n+91 90000 00014\ntoday',
  );
});

test('text shrinks before a word breaks', () => {
  expect(wrapText('Thiruvananthapuram', style, 360).text).toBe('Thiruvananthapuram');
});

test('a word that is too wide at the minimum size breaks between graphemes', () => {
  const lines = wrapText('कि'.repeat(60), style, 300).text.split('\n');

  expect(lines.filter((line) => !/^(कि)+$/.test(line))).toEqual([]);
});
