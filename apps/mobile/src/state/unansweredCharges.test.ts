import {
  createInMemoryBackend,
  getBalance,
  insertLedgerEntry,
  SAMPLE_TEMPLATES,
} from '../../dev/inMemoryBackend';
import { AI_JOB_INPUT, buildBrandKit } from '../../test/fixtures';
import { signIn, signInOnNewDevice } from '../../test/openSession';
import { buildVideoDesign } from '../../test/videoFixtures';
import { startAiJob } from './aiJobs';
import { purchaseProduct, verifyUnfinishedPurchases } from './purchases';
import { requestRender } from './renderRequests';
import { unlockTemplate } from './templateUnlock';

let backend, services, session, account;

beforeEach(async () => {
  backend = createInMemoryBackend();
  ({ services, session, account } = await signInOnNewDevice(backend));
  insertLedgerEntry(backend.records, account.initialUser, { delta: 10, reason: 'purchase' });
});

async function loseResponse(operationId, sendRequest) {
  backend.dropNextResponse(operationId);
  await expect(sendRequest()).rejects.toMatchObject({ code: 'unreachable' });
}

async function signOutAndIn() {
  await session.getState().signOut(account);
  account = await signIn(session);
  await account.sync.syncNow();
}

async function expireSessionAndSignIn() {
  backend.revokeSessions();
  await expect(account.api.getProfile()).rejects.toThrow('unauthorized');
  await new Promise(setImmediate);
  account = await signIn(session);
}

const SESSION_ENDS = [
  ['signing out', signOutAndIn],
  ['a 401', expireSessionAndSignIn],
];

test.each(SESSION_ENDS)(
  'an AI request repeated after %s is charged once',
  async (_description, renewSession) => {
    await loseResponse('createAiJob', () => startAiJob(account, AI_JOB_INPUT));
    await renewSession();

    await startAiJob(account, AI_JOB_INPUT);

    expect(getBalance(backend.records, account.initialUser)).toBe(6);
  },
);

test.each(SESSION_ENDS)(
  'an unlock repeated after %s makes one design',
  async (_description, renewSession) => {
    const unlock = () => unlockTemplate(account, SAMPLE_TEMPLATES[0].id, null);
    await loseResponse('unlockTemplate', unlock);
    await renewSession();

    await unlock();

    expect(backend.records.designs).toHaveLength(1);
  },
);

test.each(SESSION_ENDS)(
  'an HD render repeated after %s is charged once',
  async (_description, renewSession) => {
    const brandKit = buildBrandKit();
    const design = { ...buildVideoDesign(), brandKitId: brandKit.id };
    await account.brandKits.getState().saveBrandKit(brandKit);
    await account.drafts.getState().saveDraft(design);
    const render = () => requestRender(account, { designId: design.id, quality: 'hd' });
    await loseResponse('createExport', render);
    await renewSession();

    await render();

    expect(getBalance(backend.records, account.initialUser)).toBe(8);
  },
);

test.each(SESSION_ENDS)(
  'a purchase left unverified by %s is credited',
  async (_description, renewSession) => {
    backend.failNextCall('verifyPurchase');
    await purchaseProduct(account, services.store, 'credits-20');
    await renewSession();

    await verifyUnfinishedPurchases(account, services.store);

    expect(getBalance(backend.records, account.initialUser)).toBe(30);
  },
);

test('signing out keeps the prompt of an unanswered AI request', async () => {
  await account.deviceState.setState({ aiForm: AI_JOB_INPUT });
  await loseResponse('createAiJob', () => startAiJob(account, AI_JOB_INPUT));

  await signOutAndIn();

  expect(account.deviceState.getState().aiForm).toEqual(AI_JOB_INPUT);
});

test('signing out clears the prompt of an answered AI request', async () => {
  await account.deviceState.setState({ aiForm: AI_JOB_INPUT });
  await startAiJob(account, AI_JOB_INPUT);

  await signOutAndIn();

  expect(account.deviceState.getState().aiForm.prompt).toBe('');
});
