import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { storeDesign } from '../../dev/inMemoryBackend';
import { layOutStage, openEditor } from '../../test/editorActions';
import { buildDesign } from '../../test/fixtures';
import { advanceTime, renderApp } from '../../test/renderApp';

const WEEK_MS = 7 * 86_400_000;
const HERO_URI = 'file:///documents/artwork/sample-hero.webp';

async function relaunchAfterWeekOffline(app) {
  await app.setOnline(false);
  jest.setSystemTime(Date.now() + WEEK_MS);
  await app.relaunch();
}

function listImageUris(root) {
  return root.findAllByType('Image').map(({ props }) => props.source?.uri);
}

async function openHeroUris(app, params) {
  await app.navigate('Editor', params);
  await layOutStage();
  return listImageUris(screen.getByTestId('editor-stage'));
}

function findPreview() {
  return screen.UNSAFE_root.findAllByType('Image').find(({ props }) =>
    props.recyclingKey?.includes('/previews/'),
  );
}

test('a viewed template opens with its artwork', async () => {
  const app = await openEditor();

  await relaunchAfterWeekOffline(app);

  expect(await openHeroUris(app, { templateId: 'restaurant-en' })).toContain(HERO_URI);
});

test("another phone's draft that was never opened here opens with its artwork", async () => {
  const app = await renderApp({
    beforeLaunch: ({ backend: { records } }) =>
      storeDesign(records, records.users[0], buildDesign({ id: 'design' })),
  });

  await relaunchAfterWeekOffline(app);

  expect(await openHeroUris(app, { designId: 'design' })).toContain(HERO_URI);
});

test('Home shows a preview that the image cache has purged', async () => {
  const app = await renderApp();
  jest.mocked(Image.getCachePathAsync).mockResolvedValueOnce('/cache/image');
  fireEvent(findPreview(), 'load');

  await relaunchAfterWeekOffline(app);
  fireEvent(findPreview(), 'error');
  await advanceTime();

  expect(findPreview().props.source.uri).toMatch(/^file:\/\/\/documents\/previews\//);
});
