import { onlineManager } from '@tanstack/react-query';

import { createInMemoryBackend } from '../../../dev/inMemoryBackend';
import { buildBrandKit, buildDesign, POSTER_IMAGE } from '../../../test/fixtures';
import { buildPhotoDocument, listDraftTitles, signInOnNewDevice } from '../../../test/openSession';
import { listPendingRecords } from '../records/recordStore';
import { startSyncSchedule } from './syncSchedule';

const SLOW_RESPONSE_MS = 10_000;
/** Longer than the timeout of an upload, and than the retry that follows it. */
const RECOVERY_MS = 20 * 60_000;

/** Each call of the sync that follows `makeOfflineChanges`. */
const OPERATION_IDS = [
  'listBrandKits',
  'listDesigns',
  'listExports',
  'uploadMedia',
  'saveBrandKit',
  'updateProfile',
  'saveDesign',
  'createExport',
  'deleteBrandKit',
  'deleteDesign',
  'deleteExport',
];

const SYNCED_STATE = {
  serverKitIds: ['new-kit'],
  serverDesignTitles: ['New'],
  serverExportCount: 1,
  serverUploadPurposes: ['photo'],
  serverLanguage: 'ta',
  draftTitles: ['New'],
  pendingCount: 0,
  conflicts: [],
};

let backend, account, stopSchedule;

function saveExport(design) {
  return account.exports
    .getState()
    .saveExport({ design, image: POSTER_IMAGE, quality: 'standard' });
}

/** Deletes one synced record of each kind, and adds another. */
async function makeOfflineChanges() {
  const [brandKits, drafts] = [account.brandKits.getState(), account.drafts.getState()];
  const oldDesign = buildDesign({ id: 'old-design', title: 'Old' });
  const newDesign = buildDesign({ id: 'new-design', title: 'New' });
  await brandKits.saveBrandKit(buildBrandKit({ id: 'old-kit' }));
  await drafts.saveDraft(oldDesign);
  const oldExport = await saveExport(newDesign);
  await account.sync.syncNow();

  await brandKits.saveBrandKit(buildBrandKit({ id: 'new-kit' }));
  await brandKits.deleteRecord('old-kit');
  await drafts.deleteDraft(oldDesign);
  const photoId = await account.imageFiles.importMedia('file:///cache/photo.jpg');
  const layersJson = buildPhotoDocument(photoId);
  await drafts.saveDraft({ ...newDesign, layersJson });
  await account.exports.getState().deleteExport(oldExport.id);
  await saveExport({ ...newDesign, layersJson });
  account.deviceState.setState({ pendingPreferences: { language: 'ta' } });
}

function readState() {
  const { brandKits, designs, exports, media, users } = backend.records;
  const isKept = ({ deletedAt }) => !deletedAt;
  const stores = [account.brandKits, account.drafts, account.exports];
  return {
    serverKitIds: brandKits.filter(isKept).map(({ id }) => id),
    serverDesignTitles: designs.filter(isKept).map(({ title }) => title),
    serverExportCount: exports.filter(isKept).length,
    serverUploadPurposes: media.map(({ purpose }) => purpose).filter((name) => name !== 'export'),
    serverLanguage: users[0].language,
    draftTitles: listDraftTitles(account),
    pendingCount: stores.flatMap((store) => listPendingRecords(store.getState().records)).length,
    conflicts: account.deviceState.getState().conflicts,
  };
}

async function syncFor(durationMs) {
  stopSchedule = startSyncSchedule(account);
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  backend = createInMemoryBackend();
  ({ account } = await signInOnNewDevice(backend));
  await makeOfflineChanges();
});

afterEach(() => {
  stopSchedule();
  jest.useRealTimers();
});

test.each(OPERATION_IDS)(
  'a sync waits 10 seconds for %s, and then completes',
  async (operationId) => {
    backend.delayNextResponse(operationId, SLOW_RESPONSE_MS);

    await syncFor(SLOW_RESPONSE_MS - 1);
    expect(account.sync.status.getState().isSyncing).toBe(true);
    await jest.advanceTimersByTimeAsync(2);

    expect(account.sync.status.getState()).toMatchObject({ runFailure: null, recordFailures: [] });
    expect(readState()).toEqual(SYNCED_STATE);
  },
);

test.each(OPERATION_IDS)('a sync recovers from a dropped response to %s', async (operationId) => {
  backend.dropNextResponse(operationId);

  await syncFor(RECOVERY_MS);

  expect(readState()).toEqual(SYNCED_STATE);
});

test.each(OPERATION_IDS)('a sync recovers when %s is never answered', async (operationId) => {
  backend.delayNextResponse(operationId, Infinity);

  await syncFor(RECOVERY_MS);

  expect(readState()).toEqual(SYNCED_STATE);
});

test('a sync waits 10 seconds for a new access token, and then completes', async () => {
  backend.expireAccessTokens();
  backend.delayNextResponse('refreshSession', SLOW_RESPONSE_MS);

  await syncFor(SLOW_RESPONSE_MS + 1);

  expect(backend.listRequests('refreshSession')).toHaveLength(1);
  expect(readState()).toEqual(SYNCED_STATE);
});
