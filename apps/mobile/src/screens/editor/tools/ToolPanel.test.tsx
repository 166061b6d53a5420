import { act, screen } from '@testing-library/react-native';
import { createBlankDocument, createShapeLayer, updateSceneLayers } from '@toran/design';
import { BackHandler, Platform } from 'react-native';

import {
  layOutStage,
  openEditor,
  readStoredDrafts,
  readStoredLayer,
  selectLayer,
} from '../../../../test/editorActions';
import {
  fillField,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
} from '../../../../test/formActions';
import { advanceTime, renderApp } from '../../../../test/renderApp';

const HEADLINE = 'Text: Weekend Thali';

async function readStoredDocument(app) {
  const [design] = await readStoredDrafts(app);
  return design.layersJson;
}

async function openFullDesign(params) {
  const style = { geometry: { kind: 'ellipse' }, fill: { kind: 'solid', color: '#FFCF5C' } };
  const layers = Array.from({ length: 100 }, (_value, index) =>
    createShapeLayer({ ...style, id: `dot-${index}`, x: 0, y: 0, width: 10, height: 10 }),
  );
  const layersJson = updateSceneLayers(createBlankDocument('4:5', 'en'), 0, () => layers);
  const app = await renderApp({ drafts: [{ id: 'full', layersJson }] });
  await app.navigate('Editor', { designId: 'full', ...params });
  await layOutStage();
  return app;
}

test('Quick edit changes a text by its role', async () => {
  const app = await openEditor();
  await pressButton('Quick edit');

  await fillField('Headline', 'Sunday Feast');

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ text: 'Sunday Feast' });
});

test('the fonts on offer suit the script that was typed', async () => {
  await openEditor();
  await pressButton('Weekend Thali');
  await fillField('Poster text', 'கொண்டாட்டம்');
  await pressButton('Done');

  await openTab('Font');

  expect(screen.getByRole('radio', { name: 'Baloo' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Poppins' })).toBeNull();
});

test('a shadow is added to the selected text', async () => {
  const app = await openEditor();
  await selectLayer(HEADLINE);
  await openTab('Shadow');

  await selectOption('Sharp');

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ shadow: { blur: 0 } });
});

test('a typed colour code recolours the selected text', async () => {
  const app = await openEditor();
  await selectLayer(HEADLINE);
  await pressButton('More colours');
  await fillField('Colour code', ' 0a7 ');

  await pressButton('Use');

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ color: '#00AA77' });
});

test('an invalid colour code is explained', async () => {
  await openEditor();
  await selectLayer(HEADLINE);
  await pressButton('More colours');
  await fillField('Colour code', 'green');

  await pressButton('Use');

  expect(screen.getByText('Enter a code such as #CC1269.')).toBeOnTheScreen();
});

test('Flip mirrors the selected picture', async () => {
  const app = await openEditor();
  await selectLayer('Picture');

  await pressButton('Flip');

  expect(await readStoredLayer(app, 'hero')).toMatchObject({ isMirrored: true });
});

test('Duplicate adds a copy on top', async () => {
  const app = await openEditor();
  await selectLayer(HEADLINE);

  await pressButton('Duplicate');

  const { layers } = (await readStoredDocument(app)).scenes[0];
  expect(layers[3]).toMatchObject({ text: 'Weekend Thali', x: 122 });
});

test('a layer beyond the limit is refused with the limit', async () => {
  await openFullDesign();

  await pressButton('Add text');

  expect(screen.getByText(/^A poster can hold up to 100 items/)).toBeOnTheScreen();
});

test('a suggestion adds no layer beyond the limit', async () => {
  const app = await openFullDesign({ suggestion: { kind: 'headline', text: 'Idli' } });

  expect((await readStoredDocument(app)).scenes[0].layers).toHaveLength(100);
});

test('the layers list brings a layer forward', async () => {
  const app = await openEditor();
  await openTab('Layers');
  await selectOption('Picture');

  await pressButton('Bring forward');

  const { layers } = (await readStoredDocument(app)).scenes[0];
  expect(layers.map(({ id }) => id)).toEqual(['headline', 'hero', 'body']);
});

test('a locked layer is reached through the layers list', async () => {
  await openEditor();
  await openTab('Layers');
  await toggleSwitch('Lock Picture');
  expect(screen.queryByRole('button', { name: 'Picture' })).toBeNull();

  await selectOption('Picture');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Replace' })).toBeOnTheScreen();
});

test('artwork that was found by a search is added', async () => {
  const app = await openEditor();
  await openTab('Artwork');
  await fillField('Search artwork', 'Diya ');
  await advanceTime(500);

  await pressButton('A clay lamp');

  const { layers } = (await readStoredDocument(app)).scenes[0];
  expect(layers[3].source).toEqual({ kind: 'artwork', artworkId: 'diya' });
});

test('the artwork list says that it needs a connection', async () => {
  const app = await openEditor();
  await app.setOnline(false);

  await openTab('Artwork');

  expect(screen.getByText(/Artwork needs a connection/)).toBeOnTheScreen();
});

test('a swatch changes the background', async () => {
  const app = await openEditor();
  await openTab('Background');

  await selectOption('Colour #19703F');

  expect((await readStoredDocument(app)).scenes[0].backgroundColor).toBe('#19703F');
});

test('the brand sheet sets the style of the overlay', async () => {
  const app = await openEditor();
  await pressButton('Brand');

  await selectOption('Card');

  expect((await readStoredDocument(app)).brandOverlay.style).toBe('card');
});

test('the brand sheet gives the overlay the brand colour', async () => {
  const app = await openEditor();
  await pressButton('Brand');

  await toggleSwitch('Use my brand colour');

  expect((await readStoredDocument(app)).brandOverlay.usesBrandColor).toBe(true);
});

async function openBlankStory() {
  const app = await renderApp();
  await app.navigate('TemplateBrowser');
  await pressButton('Blank design');
  await pressButton('Story');
  await layOutStage();
  return app;
}

test('a blank design has the chosen aspect', async () => {
  const app = await openBlankStory();

  await pressButton('Save draft');

  expect(await readStoredDrafts(app)).toMatchObject([
    { source: 'blank', layersJson: { aspect: '9:16' } },
  ]);
});

test('new text is dark on the light background of a blank design', async () => {
  const app = await openBlankStory();

  await pressButton('Add text');

  expect((await readStoredDocument(app)).scenes[0].layers).toMatchObject([{ color: '#231A20' }]);
});

if (Platform.OS === 'android') {
  test('the Android back button closes the layers list before it clears the selection', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openEditor();
    await selectLayer(HEADLINE);
    await openTab('Layers');
    const [, handleBack] = addListener.mock.lastCall;

    await act(async () => handleBack());
    expect(screen.getByRole('heading', { name: 'Text colour' })).toBeOnTheScreen();

    await act(async () => handleBack());
    expect(screen.getByRole('heading', { name: 'Tap to change' })).toBeOnTheScreen();
  });
}
