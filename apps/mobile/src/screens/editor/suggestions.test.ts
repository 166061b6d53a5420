import { createTextLayer } from '@toran/design';

import { fillSuggestion } from './suggestions';

const BOX = { x: 0, y: 0, width: 600, height: 200, fontSize: 100, color: '#000000' };
const LINES = ['Dosa', 'Combo'].map((text, index) =>
  createTextLayer({ ...BOX, id: `headline-${index + 1}`, role: 'headline', text }),
);

function fillFirstLine(suggestion) {
  return fillSuggestion(LINES, LINES[0], suggestion).map(({ text }) => text);
}

test('a headline is spread over the lines of the old headline', () => {
  const texts = fillFirstLine({ kind: 'headline', text: 'A sweet start to Pongal' });

  expect(texts).toEqual(['A sweet start', 'to Pongal']);
});

test('a headline of one word removes the second line', () => {
  expect(fillFirstLine({ kind: 'headline', text: 'Pongal' })).toEqual(['Pongal']);
});

test('an offer fills only the target line', () => {
  expect(fillFirstLine({ kind: 'offer', text: 'Half price' })).toEqual(['Half price', 'Combo']);
});
