import { expect, test } from 'vitest';

import { layoutSample } from '../../test/layoutSample';

function listLineTexts(text, style) {
  return layoutSample(text, style).lines.map((line) => line.text.replace(/\u00a0/g, ' '));
}

test('text that fits keeps its size', () => {
  expect(layoutSample('Flat 30% Off').fontSize).toBe(100);
});

test.each([NaN, Infinity])('the layout of a font size of %d ends', (fontSize) => {
  expect(layoutSample('', { fontSize }).lines).toHaveLength(1);
});

test('text wraps at spaces before it shrinks', () => {
  expect(layoutSample('Flat 30% Off', { width: 400 })).toMatchObject({
    fontSize: 100,
    lines: [{ text: 'Flat 30%' }, { text: 'Off' }],
  });
});

test('a badge that is too narrow for its line shrinks the text and keeps the last word', () => {
  const { fontSize, lines } = layoutSample('Flat 30% Off', { width: 500, height: 130 });

  expect(lines).toMatchObject([{ text: 'Flat 30% Off' }]);
  expect(fontSize).toBeCloseTo(91, -1);
});

test('a word that is wider than the box shrinks instead of breaking', () => {
  const { lines } = layoutSample('கொண்டாட்டம்', { width: 275 });

  expect(lines).toHaveLength(1);
  expect(lines[0].width).toBeCloseTo(275, -1);
});

test.each([
  ['words', 'Sale today '.repeat(91).slice(0, 1000)],
  ['one word', 'W'.repeat(1000)],
  ['lines', 'Item 1234\n'.repeat(100)],
  ['Malayalam', 'ഓണാശംസകൾ! '.repeat(100)],
])('1,000 characters of %s fit the box with nothing dropped', (_, text) => {
  const { lines, height } = layoutSample(text, { width: 900, height: 300 });

  expect(height).toBeLessThan(301);
  expect(Math.max(...lines.map((line) => line.width))).toBeLessThan(901);
  expect(lines.flatMap((line) => line.text.split(' '))).toEqual(text.trim().split(/\s/));
});

test.each(['', ' \n\t ', '\u200f'])('the blank text %j has no run and a valid size', (text) => {
  expect(layoutSample(text)).toMatchObject({ fontSize: 100, lines: [{ width: 0, runs: [] }] });
});

test.each([
  ['CRLF', 'Big Sale\r\nToday'],
  ['CR', 'Big Sale\rToday'],
  ['a line separator', 'Big Sale\u2028Today'],
  ['direction marks', '\u202aBig\u200f Sale\u202c\n\u2066Today\u2069'],
  ['a BOM and a soft hyphen', '\ufeffBig Sale\nTo\u00adday'],
  ['tabs and extra spaces', ' Big \t Sale \n Today\n'],
])('pasted text with %s is laid out as clean text', (_, text) => {
  expect(layoutSample(text)).toEqual(layoutSample('Big Sale\nToday'));
});

test('an empty line between paragraphs is kept', () => {
  expect(listLineTexts('Sale\n\nToday')).toEqual(['Sale', '', 'Today']);
});

test('markup stays text', () => {
  expect(listLineTexts(`<b>A&B</b> "'; --`)).toEqual([`<b>A&B</b> "'; --`]);
});

test.each([
  '+91 90000 00012',
  '90000 00012',
  '090000 00012',
  '+91 9000000012',
  '+91 90000-00012',
  '+91 44 2345 6789',
  '۹۰۰۰۰ ۰۰۰۱۲',
])('the phone number %s is not broken across lines', (phone) => {
  expect(listLineTexts(`رابطہ ${phone} پر`, { width: 300 })).toEqual(['رابطہ', phone, 'پر']);
});

test('letter spacing widens Latin text', () => {
  expect(layoutSample('SALE', { letterSpacing: 0.25 })).toMatchObject({
    letterSpacing: 25,
    lines: [{ width: 300 }],
  });
});

test.each(['शिक्षा', 'SALE சலுகை', 'رعایت'])('letter spacing is ignored for %s', (text) => {
  expect(layoutSample(text, { letterSpacing: 0.25 })).toEqual(layoutSample(text));
});

test.each([
  ['left', 0],
  ['center', 400],
  ['right', 800],
])('%s alignment starts the line at %d', (alignment, x) => {
  expect(layoutSample('Sale', { width: 1000, alignment }).lines[0].runs[0].x).toBe(x);
});

test('Hindi in a Latin display font gets more room between lines, for its marks', () => {
  const style = { fontId: 'anton' };

  expect(layoutSample('पूर्ति', style).height).toBeGreaterThan(layoutSample('Sale', style).height);
});
