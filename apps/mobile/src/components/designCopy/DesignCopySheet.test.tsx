import { screen } from '@testing-library/react-native';

import { layOutStage, openEditor, readStoredDrafts } from '../../../test/editorActions';
import { openTab, pressButton, selectOption } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

test('a resized copy is saved beside the untouched original', async () => {
  const app = await renderApp({ drafts: [{ title: 'Dosa' }] });
  await openTab('My Designs');
  await pressButton('Options for Dosa');
  await pressButton('Copy in another size');

  await selectOption('Square 1:1');
  await pressButton('Make copy');

  const drafts = await readStoredDrafts(app);
  expect(drafts.map(({ title, layersJson }) => [title, layersJson.aspect]).sort()).toEqual([
    ['Dosa (Square 1:1)', '1:1'],
    ['Dosa', '4:5'],
  ]);
});

test('a translated copy opens Quick edit with the kept texts marked', async () => {
  await openEditor();
  await pressButton('Language');

  await pressButton('Make copy and edit text');

  expect(screen.getByLabelText('Headline (your own text)')).toBeOnTheScreen();
});

test('offline, the sheet says that it needs a connection', async () => {
  const app = await openEditor();
  await app.setOnline(false);

  await pressButton('Resize');

  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Make copy' })).toBeDisabled();
});

test('the sheet explains that a template has left the catalog', async () => {
  const app = await openEditor();
  app.backend.failNextCall('composeDesignCopy', { status: 404, code: 'not_found' });

  await pressButton('Resize');

  expect(screen.getByText(/template is no longer available/)).toBeOnTheScreen();
});

test('a blank design has no Resize tool', async () => {
  const app = await renderApp();

  await app.navigate('Editor', { blankAspect: '1:1' });
  await layOutStage();

  expect(screen.getByRole('button', { name: 'Add text' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resize' })).toBeNull();
});
