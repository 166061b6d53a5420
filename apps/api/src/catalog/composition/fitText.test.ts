import { expect, test } from 'vitest';
import { fitText, fitTextsUniformly } from './fitText';

const style = {
  id: 'body',
  role: 'body',
  fontId: 'poppins-medium',
  fontSize: 40,
  color: '#000000',
};

test('short text keeps its size on one line', () => {
  const fitted = fitText('Open today', { ...style, maxLineCount: 3 }, 600);

  expect(fitted).toMatchObject({ text: 'Open today', fontSize: 40 });
});

test('long text breaks into lines of similar width', () => {
  const fitted = fitText('one two one two one two one two', { ...style, maxLineCount: 3 }, 520);

  expect(fitted.text).toBe('one two one two\none two one two');
});

test('text takes an extra line instead of shrinking below the minimum size', () => {
  const text = 'one two one two one two one two';

  const fitted = fitText(text, { ...style, extraLineCount: 3 }, 300);

  expect(fitted.text).toBe('one two one two\none two one two');
});

test('a no-break space keeps its words on one line', () => {
  const fitted = fitText(
    'Open 10\u00a0am\u00a0to\u00a06\u00a0pm',
    { ...style, maxLineCount: 2 },
    320,
  );

  expect(fitted.text.split('\n')[0]).toBe('Open');
});

test('a word that is too wide shrinks to the width', () => {
  expect(fitText('Congratulations', style, 250).width).toBeLessThanOrEqual(250);
});

test('list items all take the size of the longest', () => {
  const [short, long] = fitTextsUniformly(['Tea', 'Paneer Butter Masala'], style, 360);

  expect(short.fontSize).toBe(long.fontSize);
});
