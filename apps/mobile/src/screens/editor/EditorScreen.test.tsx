import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  dragGesture,
  layOutStage,
  openEditor,
  readStoredDrafts,
  readStoredLayer,
  selectLayer,
} from '../../../test/editorActions';
import { createPickedPhoto } from '../../../test/fixtures';
import { pressButton, selectOption, toggleSwitch } from '../../../test/formActions';
import { advanceTime, renderApp } from '../../../test/renderApp';

const HEADLINE = 'Text: Weekend Thali';

function queryPosterText(text) {
  const canvas = screen.getByTestId('editor-canvas');
  return within(canvas).queryByText(text, { includeHiddenElements: true });
}

async function typeHeadline(...texts) {
  await pressButton(/^Weekend Thali$/);
  for (const text of texts) {
    fireEvent.changeText(screen.getByLabelText('Poster text'), text);
    await advanceTime();
  }
}

test('a template opens with the active brand on the canvas', async () => {
  await openEditor();

  expect(queryPosterText('Sample Cafe')).toBeOnTheScreen();
});

test('a design that no longer exists leads to My Designs', async () => {
  const app = await renderApp();
  await app.navigate('Editor', { designId: 'deleted-design' });

  await pressButton('Go to My Designs');

  expect(screen.getByText('Your designs appear here')).toBeOnTheScreen();
});

test('leaving an untouched template makes no draft', async () => {
  const app = await openEditor();

  await pressButton('Back');

  expect(await readStoredDrafts(app)).toEqual([]);
});

test('Save draft stores an untouched template', async () => {
  const app = await openEditor();

  await pressButton('Save draft');

  expect(await readStoredDrafts(app)).toMatchObject([{ templateId: 'restaurant-en' }]);
});

test('typed text is drawn on the canvas', async () => {
  await openEditor();

  await typeHeadline('Sunday Feast');

  expect(queryPosterText('Sunday Feast')).toBeOnTheScreen();
});

test('Tamil typed into an English layer is drawn in a Tamil font', async () => {
  await openEditor();

  await typeHeadline('கொண்டாட்டம்');

  expect(queryPosterText('கொண்டாட்டம்')).toHaveStyle({ fontFamily: 'noto-sans-tamil' });
});

test('half of an emoji is not stored', async () => {
  const app = await openEditor();

  await typeHeadline('Sale 🎉\ud83c');

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ text: 'Sale 🎉' });
});

test('an edit made just before leaving is stored', async () => {
  const app = await openEditor();
  await typeHeadline('Sunday Feast');

  await pressButton('Back');

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ text: 'Sunday Feast' });
});

test('an edit is stored at once when the app goes to the background', async () => {
  await openEditor();
  await typeHeadline('Sunday Feast');
  const changeListeners = AppState.addEventListener.mock.calls.filter(
    ([type]) => type === 'change',
  );
  AsyncStorage.setItem.mockClear();

  await act(async () => changeListeners.forEach(([, listener]) => listener('background')));

  expect(AsyncStorage.setItem).toHaveBeenCalledWith(
    expect.any(String),
    expect.stringContaining('Sunday Feast'),
  );
});

test('an edit made offline opens after a relaunch', async () => {
  const app = await openEditor();
  await app.setOnline(false);
  await typeHeadline('Sunday Feast');
  const [draft] = await readStoredDrafts(app);

  await app.relaunch();
  await app.navigate('Editor', { designId: draft.id });
  await layOutStage();

  expect(queryPosterText('Sunday Feast')).toBeOnTheScreen();
});

test('a failed save is shown', async () => {
  await openEditor();
  await advanceTime(2000);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));

  await pressButton('Save draft');

  expect(screen.getByText(/could not be saved on this phone/)).toBeOnTheScreen();
});

test('one undo reverts a run of keystrokes', async () => {
  const app = await openEditor();
  await typeHeadline('S', 'Su', 'Sun');

  await pressButton('Undo');

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ text: 'Weekend Thali' });
});

test('redo restores an undone edit', async () => {
  const app = await openEditor();
  await typeHeadline('Sunday Feast');
  await pressButton('Undo');

  await pressButton('Redo');

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ text: 'Sunday Feast' });
});

test('a drag moves the layer', async () => {
  const app = await openEditor();

  await dragGesture('drag-headline', 30, 50);

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ x: 150, y: 260 });
});

test('dragging a corner scales the text', async () => {
  const app = await openEditor();
  await selectLayer(HEADLINE);

  await dragGesture('handle(1,1)', -225, -50);

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ width: 450, fontSize: 48 });
});

test('dragging a side changes the width but not the font size', async () => {
  const app = await openEditor();
  await selectLayer(HEADLINE);

  await dragGesture('handle(1,0)', -100, 0);

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ width: 700, fontSize: 96 });
});

test('a VoiceOver double tap selects the focused layer', async () => {
  await openEditor();

  fireEvent(screen.getByRole('button', { name: HEADLINE }), 'accessibilityTap');

  expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
});

test('a swatch recolours the selected text', async () => {
  const app = await openEditor();
  await selectLayer(HEADLINE);

  await selectOption('Colour #FFCF5C');

  expect(await readStoredLayer(app, 'headline')).toMatchObject({ color: '#FFCF5C' });
});

test('Delete removes the selected layer', async () => {
  await openEditor();
  await selectLayer(HEADLINE);

  await pressButton('Delete');

  expect(queryPosterText('Weekend Thali')).toBeNull();
});

test('a replaced image reaches the server with its photo', async () => {
  const { backend, device } = await openEditor();
  device.pickImageResult = createPickedPhoto();
  await selectLayer('Picture');

  await pressButton('Replace');
  await advanceTime(500);
  await advanceTime(2000);

  expect(backend.records.designs[0].layersJson.scenes[0].layers[0].source).toEqual({
    kind: 'media',
    mediaId: backend.records.media[0].id,
  });
});

test('an unreadable photo is explained', async () => {
  const { device } = await openEditor();
  device.pickImageResult = createPickedPhoto({ isDecodable: false });
  await selectLayer('Picture');

  await pressButton('Replace');

  expect(screen.getByText(/not a photo that Toran can open/)).toBeOnTheScreen();
});

test('the brand switch hides the overlay', async () => {
  await openEditor();

  await toggleSwitch('Show brand');

  expect(queryPosterText('Sample Cafe')).toBeNull();
});

test('choosing another kit changes the brand on the canvas', async () => {
  await openEditor({ brandKits: [{}, { name: 'Sample Salon' }] });

  await pressButton('Switch brand, now Sample Cafe');
  await selectOption('Sample Salon');

  expect(queryPosterText('Sample Salon')).toBeOnTheScreen();
});

test('a template that was never opened needs a connection', async () => {
  const app = await renderApp();
  await app.setOnline(false);

  await app.navigate('Editor', { templateId: 'restaurant-en' });

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
