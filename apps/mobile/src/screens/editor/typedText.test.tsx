import { screen, within } from '@testing-library/react-native';
import { hasGlyphs } from '@toran/design';
import { StyleSheet } from 'react-native';

import { openEditor, readStoredLayer } from '../../../test/editorActions';
import { fillField, pressButton } from '../../../test/formActions';
import { CHARACTER_WIDTH_EM } from '../../../test/renderApp';

async function typeHeadline(text) {
  const app = await openEditor();
  await pressButton('Weekend Thali');
  await fillField('Poster text', text);
  return app;
}

/** Returns the text and the style of each run that the canvas draws, from left to right. */
function listHeadlineRuns() {
  const options = { includeHiddenElements: true };
  return within(screen.getByTestId('layer-headline', options))
    .getAllByText(/./, options)
    .map(({ props }) => ({ text: props.children, ...StyleSheet.flatten(props.style) }));
}

test.each([
  ['पूर्ति में छूट', 'noto-sans-devanagari'],
  ['शिक्षा की नई किरण', 'noto-sans-devanagari'],
  ['கொண்டாட்டம்', 'noto-sans-tamil'],
])('%s is shaped as one run of %s, with room for its marks', async (text, fontFamily) => {
  await typeHeadline(text);

  const runs = listHeadlineRuns();
  expect(runs).toMatchObject([{ text, fontFamily }]);
  expect(runs[0].lineHeight).toBeGreaterThan(3 * runs[0].fontSize);
});

test('Tamil, a price, a symbol and an emoji each get a font that has their glyphs', async () => {
  await typeHeadline('சலுகை ₹499 OFF ★ 🎉');

  const runs = listHeadlineRuns();
  const systemFontRuns = runs.filter(({ fontFamily }) => fontFamily === undefined);
  const incompleteRuns = runs.filter(
    ({ fontFamily, text }) => fontFamily && !hasGlyphs(fontFamily, text),
  );
  expect(systemFontRuns).toMatchObject([{ text: '🎉' }]);
  expect(incompleteRuns).toEqual([]);
});

test('a phone number inside Urdu text keeps its digit groups in order', async () => {
  await typeHeadline('رابطہ 90000 00012 کریں');

  expect(listHeadlineRuns()).toContainEqual(
    expect.objectContaining({
      text: expect.stringMatching(/^90000\s00012$/),
      writingDirection: 'ltr',
    }),
  );
});

test('bold text has spare width, so that a wider device font drops no word', async () => {
  await typeHeadline('Flat 30% Off');

  const [run] = listHeadlineRuns();
  expect(run.text).toBe('Flat 30% Off');
  expect(run.width).toBeGreaterThan(1.15 * run.text.length * CHARACTER_WIDTH_EM * run.fontSize);
});

test('a text that reaches 1,000 characters is told the limit', async () => {
  await typeHeadline('Sale '.repeat(200));

  expect(screen.getByText('Use 1000 characters or fewer.')).toBeOnTheScreen();
});

test('markup and quotes are drawn and stored as text', async () => {
  const text = `<b>A&B</b> "'; --`;

  const app = await typeHeadline(text);

  expect(listHeadlineRuns()).toMatchObject([{ text }]);
  expect(await readStoredLayer(app, 'headline')).toMatchObject({ text });
});
