import { layOutStage, readStoredDrafts } from '../../../test/editorActions';
import { buildDesign } from '../../../test/fixtures';
import { fillField, pressButton } from '../../../test/formActions';
import { renderApp } from '../../../test/renderApp';

test('a kit that is added in one editor leaves the design of the editor below it alone', async () => {
  const original = buildDesign({ title: 'Original' });
  const copy = buildDesign({ title: 'Copy' });
  const app = await renderApp({
    drafts: [original, copy].map(({ id, title }) => ({ id, title })),
  });
  const firstKitId = app.backend.records.brandKits[0].id;
  await app.navigate('Editor', { designId: original.id });
  await app.navigate('TemplateBrowser');
  await app.navigate('Editor', { designId: copy.id });
  await layOutStage();

  await pressButton(/^Switch brand/);
  await pressButton('Add a brand kit');
  await fillField('Business name (required)', 'Second Shop');
  await pressButton('Save brand kit');

  const drafts = await readStoredDrafts(app);
  const rebranded = drafts.filter(({ brandKitId }) => brandKitId !== firstKitId);
  expect(rebranded.map(({ title }) => title)).toEqual(['Copy']);
});
