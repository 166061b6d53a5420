import { createQrCodeLayer, getMediaPath } from '@toran/design';

import { advanceRender, finishAiJob, storeDesign } from '../../dev/inMemoryBackend';
import { startAiJob } from '../../src/state/aiJobs';
import { listBrandKits } from '../../src/state/brandKitStore';
import { updateDeviceState } from '../../src/state/deviceStateStore';
import { requestRender } from '../../src/state/renderRequests';
import { unlockTemplate } from '../../src/state/templateUnlock';
import { getAccount, runAction } from '../accountActions';
import { buildBrandKit, buildDesign } from '../fixtures';
import { openTab } from '../formActions';
import { buildPhotoDocument } from '../openSession';
import { advanceTime } from '../renderApp';
import { buildVideoDesign } from '../videoFixtures';

export const AI_JOB_INPUT = {
  prompt: 'दिवाली पर काजू कतली पर 20% छूट',
  categoryId: 'restaurant',
  language: 'hi',
  style: 'festive',
  aspect: '4:5',
};
export const PREMIUM_TEMPLATE_ID = 'general-hi';

const SYNC_WAIT_MS = 5000;
const VIDEO = buildVideoDesign({ music: { trackId: 'temple-dawn', startSec: 2 } });
const QR_CODE_BOX = { x: 700, y: 700, width: 240, height: 300 };

async function savePoster({ imageFiles, drafts, brandKits }, title) {
  const layersJson = buildPhotoDocument(await imageFiles.importMedia('file:///cache/photo.jpg'));
  layersJson.scenes[0].layers.push(
    createQrCodeLayer({ id: 'code', target: 'upi', color: '#8E0F35', ...QR_CODE_BOX }),
  );
  const brandKitId = listBrandKits(brandKits.getState()).at(-1).id;
  const design = buildDesign({ title, layersJson, brandKitId });
  await drafts.getState().saveDraft(design);
  return design;
}

function savePosterExport({ exports }, design) {
  const image = { uri: 'file:///cache/capture.jpg', width: 1080, height: 1350, format: 'jpg' };
  return exports.getState().saveExport({ design, image, quality: 'standard', caption: 'ऑफ़र 🎉' });
}

async function saveBrandKit({ imageFiles, brandKits }, name) {
  const logoPath = getMediaPath(await imageFiles.importMedia('file:///cache/logo.png'));
  const brandKit = buildBrandKit({ name, logoPath, phone: '+919000000012', upiId: 'cafe@okbank' });
  await brandKits.getState().saveBrandKit(brandKit);
}

function findDesign({ drafts }, title) {
  return Object.values(drafts.getState().records).find(({ design }) => design.title === title)
    .design;
}

/** Adds a kit, posters with exports, a video with its MP4 file and an AI job, all synced. */
export async function addSyncedRecords({ backend: { records } }) {
  await runAction(async (account) => {
    await saveBrandKit(account, 'शर्मा मिष्ठान');
    await savePosterExport(account, await savePoster(account, 'Synced'));
    await savePosterExport(account, await savePoster(account, 'Deleted offline'));
    await savePoster(account, 'Edited on two phones');
    await account.drafts.getState().saveDraft({ ...VIDEO, title: 'Video' });
  });
  await advanceTime(SYNC_WAIT_MS);

  const request = { designId: VIDEO.id, quality: 'standard' };
  const { id } = await runAction((account) => requestRender(account, request));
  const video = advanceRender(records, id, { status: 'ready' });
  await runAction(({ exports }) => exports.getState().putExport(video));
  await runAction(({ exports }) => exports.getState().loadFileUri(video));
  await runAction((account) => startAiJob(account, { ...AI_JOB_INPUT, style: 'minimal' }));
  finishAiJob(records, 'succeeded');
}

export async function addConflict({ backend: { records } }) {
  const design = findDesign(getAccount(), 'Edited on two phones');
  storeDesign(records, records.users[0], {
    ...design,
    title: 'Other phone',
    updatedAt: new Date().toISOString(),
  });
  await runAction(({ drafts }) => drafts.getState().saveDraft({ ...design, title: 'This phone' }));
  await advanceTime(SYNC_WAIT_MS);
}

/** Fills the query cache and the template cache. */
export async function visitScreens(app) {
  for (const tab of ['Create with AI', 'My Designs', 'Profile']) {
    await openTab(tab);
  }
  await app.navigate('AiJob', { jobId: app.backend.records.aiJobs[0].id });
  for (const route of [
    'Assistant',
    'FestivalCalendar',
    'TemplateBrowser',
    'Store',
    'CreditHistory',
  ]) {
    await app.navigate(route);
  }
  await app.navigate('Editor', { templateId: 'restaurant-ta' });
  await app.relaunch();
}

/** The server applies each request, and the phone keeps its idempotency key. */
export async function addUnansweredRequests(app) {
  ['createAiJob', 'unlockTemplate', 'createExport', 'saveDesign'].forEach(
    app.backend.dropNextResponse,
  );
  await runAction((account) =>
    Promise.allSettled([
      startAiJob(account, AI_JOB_INPUT),
      unlockTemplate(account, PREMIUM_TEMPLATE_ID, null),
      requestRender(account, { designId: VIDEO.id, quality: 'hd' }),
    ]),
  );
  await runAction(async (account) => {
    const design = findDesign(account, 'Synced');
    await account.drafts.getState().saveDraft({ ...design, title: 'Sent without an answer' });
    await account.sync.syncDesign(design.id);
  });
}

export function addOfflineChanges() {
  return runAction(async (account) => {
    await saveBrandKit(account, 'Added offline');
    await savePosterExport(account, await savePoster(account, 'Made offline'));
    await account.drafts.getState().deleteDraft(findDesign(account, 'Deleted offline'));
    await updateDeviceState(account.deviceState, {
      activeBrandKitId: listBrandKits(account.brandKits.getState())[1].id,
      pendingPreferences: { categoryId: 'salon' },
      aiForm: AI_JOB_INPUT,
      chatDraft: 'Mondays are slow',
      reminderSettings: { includesObserved: true, overrides: { holi: false } },
    });
  });
}
