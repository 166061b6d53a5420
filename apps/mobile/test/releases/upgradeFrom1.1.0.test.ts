// `sampleActivity.ts` is what the user did before the fixture was stored.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { SAMPLE_REPLY, storeBrandKit, storeDesign } from '../../dev/inMemoryBackend';
import { i18n } from '../../src/i18n';
import { tokenStorage } from '../../src/services/tokenStorage';
import { startAiJob } from '../../src/state/aiJobs';
import { listBrandKits } from '../../src/state/brandKitStore';
import { listVisibleDrafts } from '../../src/state/draftStore';
import { listVisibleExports } from '../../src/state/exportStore';
import { openTemplate } from '../../src/state/openTemplate';
import { requestRender } from '../../src/state/renderRequests';
import { unlockTemplate } from '../../src/state/templateUnlock';
import { getAccount, runAction } from '../accountActions';
import { layOutStage } from '../editorActions';
import stored from './1.1.0.json';
import { launchUpgradedApp, listWrites, readAccountValue, readRecords } from './launchUpgradedApp';

const DEVICE_STATE = readAccountValue(stored, 'deviceState').state;
const DRAFTS = readRecords(stored, 'draft');
const BRAND_KITS = readRecords(stored, 'brandKit');
const VIDEO = DRAFTS.find(({ design }) => design.type === 'video').design;

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => jest.requireActual('./1.1.0.json').keychain[key] ?? null,
}));

/** The backend has each record that is not new, in the version that the phone last received. */
function prepareBackend(records, user) {
  BRAND_KITS.filter(({ pendingChange }) => !pendingChange).forEach(({ brandKit }) =>
    storeBrandKit(records, user, brandKit),
  );
  DRAFTS.filter(({ baseUpdatedAt }) => baseUpdatedAt !== null).forEach(
    ({ design, baseUpdatedAt }) =>
      storeDesign(records, user, { ...design, updatedAt: baseUpdatedAt ?? design.updatedAt }),
  );
}

/** Replaces the stored interface language, so that the tests can name English labels. */
function launchOffline() {
  const values = { ...stored.values, interfaceLanguage: 'en' };
  return launchUpgradedApp({ ...stored, values }, prepareBackend);
}

async function launchOnline() {
  const app = await launchOffline();
  await app.setOnline(true);
  return app;
}

function listVisible(records, fieldName) {
  return records
    .filter(({ pendingChange }) => pendingChange !== 'delete')
    .map((record) => record[fieldName]);
}

test('the tokens and the queued revocation are read from the keychain', async () => {
  await AsyncStorage.multiSet(Object.entries(stored.values));

  expect(await tokenStorage.readTokens()).toEqual(stored.tokens);
  expect(await tokenStorage.readRevocationQueue()).toEqual(['signed-out-offline']);
});

test('offline, Home shows the active kit and the cached templates', async () => {
  await launchOffline();

  expect(screen.getByLabelText('Switch brand, शर्मा मिष्ठान')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^See all/ })).not.toEqual([]);
});

test('offline, every kit, draft and export is whole', async () => {
  await launchOffline();
  const { brandKits, drafts, exports } = getAccount();

  expect(new Set(listBrandKits(brandKits.getState()))).toEqual(
    new Set(listVisible(BRAND_KITS, 'brandKit')),
  );
  expect(new Set(listVisibleDrafts(drafts.getState().records).map(({ design }) => design))).toEqual(
    new Set(listVisible(DRAFTS, 'design')),
  );
  expect(new Set(listVisibleExports(exports.getState().records).map(({ item }) => item))).toEqual(
    new Set(listVisible(readRecords(stored, 'export'), 'item')),
  );
});

test('offline, the cursors, settings, conflicts and unsent texts are kept', async () => {
  await launchOffline();

  expect(getAccount().deviceState.getState()).toMatchObject(DEVICE_STATE);
});

test('offline, the Assistant shows the cached chat and the unsent message', async () => {
  const app = await launchOffline();

  await app.navigate('Assistant');

  expect(screen.getByText(SAMPLE_REPLY.text)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Mondays are slow')).toBeOnTheScreen();
});

test('offline, a draft opens in the editor with its photo and its QR code', async () => {
  const app = await launchOffline();
  const { design } = DRAFTS.find((record) => record.design.title === 'Made offline');
  const { mediaId } = design.layersJson.scenes[0].layers[0].source;

  await app.navigate('Editor', { designId: design.id });
  await layOutStage();

  const images = screen.getByTestId('editor-stage').findAllByType('Image');
  expect(images.map(({ props }) => props.source?.uri)).toContainEqual(
    expect.stringContaining(mediaId),
  );
  expect(screen.getAllByTestId(/^layer-code/, { includeHiddenElements: true })).not.toEqual([]);
});

test('offline, every viewed template opens', async () => {
  await launchOffline();

  for (const { template } of readRecords(stored, 'template')) {
    expect(await openTemplate(getAccount(), template.id)).toEqual(template);
  }
});

test('offline, every export has its file', async () => {
  await launchOffline();
  const { records, findFileUri } = getAccount().exports.getState();

  const uris = await Promise.all(listVisibleExports(records).map(({ item }) => findFileUri(item)));

  expect(uris.map((uri) => uri?.split('.').at(-1)).sort()).toEqual(['jpg', 'jpg', 'mp4']);
});

test("offline, the video's music plays", async () => {
  const app = await launchOffline();

  await app.navigate('Editor', { designId: VIDEO.id });
  await layOutStage();

  expect([...app.device.audioPlayers]).toMatchObject([
    { uri: expect.stringContaining('temple-dawn') },
  ]);
});

test('offline, the reminders are scheduled again', async () => {
  const { device } = await launchOffline();

  expect(device.notificationCenter.reminders).toMatchObject([{ occasionId: 'diwali' }]);
});

test('on reconnect, every pending change and upload is sent', async () => {
  const app = await launchOnline();

  expect(listWrites(app).sort()).toEqual([
    'createExport',
    'deleteDesign',
    'deleteExport',
    'saveBrandKit',
    'saveDesign',
    'saveDesign',
    'updateProfile',
    'uploadMedia',
    'uploadMedia',
    'uploadMedia',
  ]);
});

test('an unanswered AI request is repeated with its key', async () => {
  const { backend } = await launchOnline();

  await runAction((account) => startAiJob(account, DEVICE_STATE.aiForm));

  const [idempotencyKey] = Object.values(DEVICE_STATE.pendingAiRequests);
  expect(backend.listRequests('createAiJob')).toMatchObject([{ idempotencyKey }]);
});

test('an unanswered render is repeated with its key', async () => {
  const { backend } = await launchOnline();

  await runAction((account) => requestRender(account, { designId: VIDEO.id, quality: 'hd' }));

  const [{ idempotencyKey }] = Object.values(DEVICE_STATE.pendingRenders);
  expect(backend.listRequests('createExport').at(-1)).toMatchObject({ idempotencyKey });
});

test('an unanswered unlock is repeated with its design id', async () => {
  const { backend } = await launchOnline();
  const [[templateId, designId]] = Object.entries(DEVICE_STATE.pendingUnlocks);

  await runAction((account) => unlockTemplate(account, templateId, null));

  expect(backend.listRequests('unlockTemplate')).toMatchObject([{ body: { designId } }]);
});

test('the interface language is kept', async () => {
  await launchUpgradedApp(stored, prepareBackend);

  expect(i18n.language).toBe('hi');
});
