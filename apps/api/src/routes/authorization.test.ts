import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import openApiDocument from '../../openapi.json';
import { requestAiJob, sendChatMessage } from '../../test/aiFixtures';
import { findRowsContaining } from '../../test/databaseScan';
import { buildPosterExport } from '../../test/exportFixtures';
import { createFakeCatalog } from '../../test/fakeCatalog';
import {
  buildBrandKit,
  buildDesign,
  buildDocument,
  buildPhotoLayer,
  buyProduct,
  createImage,
  getOutcome,
  requestDesignCopy,
  uploadFile,
} from '../../test/fixtures';
import { populateAccount, PREMIUM_TEMPLATE } from '../../test/populatedAccount';
import { createTestContext } from '../../test/testContext';
import { requestRender } from '../../test/videoFixtures';
import { routes } from '.';

const { database, dependencies, anonymousClient, signIn, signInWithProduct } =
  await createTestContext(createFakeCatalog([PREMIUM_TEMPLATE]));
const owner = await populateAccount(dependencies, await signIn());
const imageFile = await createImage(8, 8, 'blue').png().toBuffer();

const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);
const privateOperations = operations.filter(({ security }) => security.length > 0);

const PUBLIC_OPERATION_IDS = [
  'downloadArtwork',
  'downloadArtworkThumbnail',
  'downloadMusicTrack',
  'downloadOccasionThumbnail',
  'downloadTemplatePreview',
  'getHealth',
  'getReadiness',
  'logIn',
  'refreshSession',
  'requestCode',
  'signOut',
  'verifyCode',
];

function unlockTemplate(client, overrides) {
  const body = { designId: randomUUID(), brandKitId: null, ...overrides };
  return client.post(`/templates/${PREMIUM_TEMPLATE.id}/unlock`).send(body);
}

async function sendPosterExport(client, overrides) {
  return client.post('/exports').send(await buildPosterExport(client, owner.design, overrides));
}

function reportTarget(client, target) {
  return client.post('/reports').send({ target, reason: 'offensive' });
}

/** For each private operation: what another user sends, the expected outcome, and the request. */
const CROSS_USER_CASES = {
  getProfile: [['no input', '200', (client) => client.get('/profile')]],
  updateProfile: [
    [
      "the owner's id",
      '200',
      (client) => client.patch('/profile').send({ id: owner.user.id, language: 'ur' }),
    ],
    [
      "the owner's brand kit",
      '422 brand_kit_not_found',
      (client) => client.patch('/profile').send({ defaultBrandKitId: owner.brandKit.id }),
    ],
  ],
  deleteAccount: [
    [
      "the owner's id",
      '204',
      (client) => client.delete('/account').send({ userId: owner.user.id }),
    ],
  ],
  listBrandKits: [['no input', '200', (client) => client.get('/brand-kits')]],
  saveBrandKit: [
    [
      "the owner's kit id",
      '404 not_found',
      (client) =>
        client
          .put('/brand-kits')
          .send(buildBrandKit({ id: owner.brandKit.id, updatedAt: undefined })),
    ],
    [
      "the owner's logo",
      '422 media_not_found',
      (client) => client.put('/brand-kits').send(buildBrandKit({ logoPath: owner.media.url })),
    ],
    [
      "the owner's id",
      '200',
      (client) => client.put('/brand-kits').send(buildBrandKit({ userId: owner.user.id })),
    ],
  ],
  deleteBrandKit: [
    [
      "the owner's kit id",
      '404 not_found',
      (client) => client.delete(`/brand-kits/${owner.brandKit.id}`),
    ],
  ],
  uploadMedia: [
    [
      "the owner's media id",
      '404 not_found',
      (client) => uploadFile(client, imageFile, { id: owner.media.id }),
    ],
  ],
  downloadMedia: [
    ["the owner's media id", '404 not_found', (client) => client.get(owner.media.url)],
    [
      "the owner's export file",
      '404 not_found',
      (client) => client.get(owner.posterExport.fileUrl),
    ],
    [
      "the owner's export thumbnail",
      '404 not_found',
      (client) => client.get(owner.posterExport.thumbnailUrl),
    ],
  ],
  listDesigns: [['no input', '200', (client) => client.get('/designs')]],
  composeDesignCopy: [
    [
      "the owner's AI job",
      '404 not_found',
      (client) =>
        requestDesignCopy(client, null, { aiResult: { jobId: owner.aiJob.id, resultIndex: 0 } }),
    ],
    [
      'the premium template that the owner unlocked',
      '402 premium_required',
      (client) => requestDesignCopy(client, PREMIUM_TEMPLATE.id),
    ],
  ],
  saveDesign: [
    [
      "the owner's design id",
      '404 not_found',
      (client) =>
        client
          .put('/designs')
          .send(buildDesign({ id: owner.design.id, updatedAt: new Date().toISOString() })),
    ],
    [
      "the owner's brand kit",
      '422 brand_kit_not_found',
      (client) => client.put('/designs').send(buildDesign({ brandKitId: owner.brandKit.id })),
    ],
    [
      "the owner's photo",
      '422 media_not_found',
      (client) =>
        client
          .put('/designs')
          .send(buildDesign({ layersJson: buildDocument([buildPhotoLayer(owner.media.id)]) })),
    ],
    [
      "the owner's id",
      '200',
      (client) => client.put('/designs').send(buildDesign({ userId: owner.user.id })),
    ],
  ],
  deleteDesign: [
    [
      "the owner's design id",
      '404 not_found',
      (client) => client.delete(`/designs/${owner.design.id}`),
    ],
  ],
  createExport: [
    [
      "the owner's export id",
      '404 not_found',
      (client) => sendPosterExport(client, { id: owner.posterExport.id }),
    ],
    [
      "the owner's media id",
      '422 media_not_found',
      (client) => sendPosterExport(client, { mediaId: owner.media.id }),
    ],
    [
      "the owner's design id for a poster",
      '422 design_not_found',
      (client) => sendPosterExport(client, {}),
    ],
    [
      "the owner's design id for a video",
      '422 design_not_found',
      (client) => requestRender(client, owner.design),
    ],
  ],
  listExports: [
    [
      "the owner's design id",
      '200',
      (client) => client.get('/exports').query({ designId: owner.design.id }),
    ],
  ],
  getExport: [
    [
      "the owner's export id",
      '404 not_found',
      (client) => client.get(`/exports/${owner.posterExport.id}`),
    ],
  ],
  deleteExport: [
    [
      "the owner's export id",
      '404 not_found',
      (client) => client.delete(`/exports/${owner.posterExport.id}`),
    ],
  ],
  listMusicTracks: [['no input', '200', (client) => client.get('/music')]],
  getCredits: [['no input', '200', (client) => client.get('/credits')]],
  verifyPurchase: [
    [
      "the owner's transaction id",
      '409 purchase_already_used',
      (client) => client.post('/purchases/verify').send(owner.purchase),
    ],
  ],
  createAiJob: [
    [
      "the owner's brand kit",
      '200',
      (client) => requestAiJob(client, { brandKitId: owner.brandKit.id }),
    ],
  ],
  listAiJobs: [['no input', '200', (client) => client.get('/ai/jobs')]],
  getAiJob: [
    ["the owner's job id", '404 not_found', (client) => client.get(`/ai/jobs/${owner.aiJob.id}`)],
  ],
  downloadAiResult: [
    ["the owner's result", '404 not_found', (client) => client.get(owner.aiJob.resultUrls[0])],
  ],
  listChatMessages: [['no input', '200', (client) => client.get('/assistant/messages')]],
  sendChatMessage: [
    [
      "the owner's brand kit",
      '200',
      async (client) => {
        await buyProduct(client, 'credits-20');
        return sendChatMessage(client, { brandKitId: owner.brandKit.id });
      },
    ],
  ],
  clearChat: [['no input', '204', (client) => client.delete('/assistant/messages')]],
  createReport: [
    [
      "the owner's result",
      '404 not_found',
      (client) => reportTarget(client, { kind: 'aiResult', jobId: owner.aiJob.id, resultIndex: 0 }),
    ],
    [
      "the owner's reply",
      '404 not_found',
      (client) =>
        reportTarget(client, { kind: 'assistantReply', messageId: owner.chatExchange.reply.id }),
    ],
  ],
  listArtwork: [['no input', '200', (client) => client.get('/artwork')]],
  listCategories: [['no input', '200', (client) => client.get('/categories')]],
  listDailyPosters: [
    ['no input', '200', (client) => client.get('/daily-posters?from=2027-01-26&language=en')],
  ],
  listOccasions: [['no input', '200', (client) => client.get('/occasions')]],
  listTemplates: [['no input', '200', (client) => client.get('/templates')]],
  getTemplate: [
    [
      'a template that the owner unlocked',
      '402 premium_required',
      (client) => client.get(`/templates/${PREMIUM_TEMPLATE.id}`),
    ],
  ],
  unlockTemplate: [
    [
      "the owner's design id",
      '404 not_found',
      (client) => unlockTemplate(client, { designId: owner.unlock.designId }),
    ],
    [
      "the owner's brand kit",
      '422 brand_kit_not_found',
      (client) => unlockTemplate(client, { brandKitId: owner.brandKit.id }),
    ],
    [
      "the owner's Idempotency-Key",
      '200',
      (client) => unlockTemplate(client).set('Idempotency-Key', owner.unlock.idempotencyKey),
    ],
  ],
};

async function readOwnerData() {
  const file = await owner.client.get(owner.media.url).expect(200);
  return { rows: await findRowsContaining(database, owner.privateValues), file: file.body };
}

function listOperationIds(items) {
  return items.map(({ operationId }) => operationId).sort();
}

test('openapi.json lists every route', () => {
  expect(listOperationIds(operations)).toEqual(listOperationIds(routes));
});

test('only the expected operations are public', () => {
  const publicOperations = operations.filter(({ security }) => security.length === 0);

  expect(listOperationIds(publicOperations)).toEqual(PUBLIC_OPERATION_IDS);
});

test.each(privateOperations)('$method $path refuses a missing token', async ({ method, path }) => {
  const response = await anonymousClient[method](path.replace(/\{\w+\}/g, randomUUID()));

  expect(getOutcome(response)).toBe('401 unauthorized');
});

test.each(privateOperations)('$operationId has a cross-user case', ({ operationId }) => {
  expect(CROSS_USER_CASES[operationId]?.length).toBeGreaterThan(0);
});

test.each(
  Object.entries(CROSS_USER_CASES).flatMap(([operationId, cases]) =>
    cases.map((testCase) => [operationId, ...testCase]),
  ),
)(
  "%s by another user, with %s, gives %s and neither reads nor changes the owner's data",
  async (_operationId, _description, expectedOutcome, sendRequest) => {
    const { client } = await signInWithProduct();
    const expectedData = await readOwnerData();

    const response = await sendRequest(client);

    expect(getOutcome(response)).toBe(expectedOutcome);
    // An error message may quote an id from the request.
    const { error, ...resource } = response.body;
    expect(owner.privateValues.filter((value) => JSON.stringify(resource).includes(value))).toEqual(
      [],
    );
    expect(await readOwnerData()).toEqual(expectedData);
  },
);
