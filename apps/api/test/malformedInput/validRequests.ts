import { randomUUID } from 'node:crypto';
import { AI_JOB_INPUT, sendChatMessage } from '../aiFixtures';
import { buildPosterExport } from '../exportFixtures';
import {
  buildBrandKit,
  buildDesign,
  buildDocument,
  buyProduct,
  buildPurchase,
  createDesign,
  createImage,
} from '../fixtures';
import { PREMIUM_TEMPLATE } from '../populatedAccount';
import { generateEmail, generatePhone } from '../testContext';
import { createVideoDesign, FREE_TRACK } from '../videoFixtures';
import { buildFullDocument } from './fullDocument';

const PASSWORD = 'a long password';
const FUTURE_TIMESTAMP = '2999-01-01T00:00:00.000Z';

/**
 * Returns, by operation id, functions that each prepare and return a request that succeeds. An
 * operation that succeeds without input needs no entry.
 */
export async function createRequestBuilders({ dependencies, requestCode, signIn }, account) {
  const { client, media, brandKit, design, posterExport, aiJob } = account;
  const { catalog } = dependencies;
  const template = catalog.listTemplates().find(({ tier }) => tier === 'free');
  const [occasionId] = catalog.thumbnails.keys();
  const file = await createImage(8, 8).png().toBuffer();
  const fullDocument = buildFullDocument(account);
  const emailAccount = await signIn(generateEmail(), PASSWORD);
  const previousRenderDesign = { id: randomUUID() };

  async function buildVerification(recipient, fields) {
    const code = await requestCode(recipient.phone ?? recipient.email);
    return { body: { ...recipient, ...fields, code } };
  }

  async function buildRefresh() {
    return { body: { refreshToken: (await signIn()).refreshToken } };
  }

  async function buildBrandKitEdit() {
    const body = buildBrandKit({
      id: brandKit.id,
      logoPath: media.url,
      updatedAt: FUTURE_TIMESTAMP,
    });
    const { body: storedKit } = await client.put('/brand-kits').send(body).expect(200);
    return {
      body,
      headers: { 'base-updated-at': storedKit.updatedAt, 'idempotency-key': randomUUID() },
    };
  }

  async function buildDesignEdit() {
    const { id, updatedAt } = await createDesign(client);
    const body = buildDesign({ id, layersJson: buildDocument([]), updatedAt: FUTURE_TIMESTAMP });
    return { body, headers: { 'base-updated-at': updatedAt } };
  }

  async function buildRender() {
    // Deleting the design cancels its render, of which a user can have three.
    await client.delete(`/designs/${previousRenderDesign.id}`).expect(204);
    const { id, updatedAt } = await createVideoDesign(client);
    previousRenderDesign.id = id;
    return { body: { designId: id, format: 'mp4', quality: 'hd', expectedUpdatedAt: updatedAt } };
  }

  async function buildBrandKitDeletion() {
    const { client: otherClient, accessToken } = await signIn();
    const { body } = await otherClient.put('/brand-kits').send(buildBrandKit()).expect(200);
    return { accessToken, params: { id: body.id } };
  }

  /** Buys the credits of each request, so that none ends at the balance check. */
  async function buildChargedRequest(request) {
    await buyProduct(client, 'credits-20');
    return request;
  }

  return {
    requestCode: [
      () => ({ body: { phone: generatePhone() } }),
      () => ({ body: { email: generateEmail() } }),
    ],
    verifyCode: [
      () => buildVerification({ phone: generatePhone() }),
      () => buildVerification({ email: generateEmail() }),
    ],
    logIn: [() => ({ body: { email: emailAccount.user.email, password: PASSWORD } })],
    refreshSession: [buildRefresh],
    signOut: [buildRefresh],
    updateProfile: [() => ({ body: { language: 'en' } })],
    deleteAccount: [async () => ({ accessToken: (await signIn()).accessToken })],
    saveBrandKit: [buildBrandKitEdit],
    deleteBrandKit: [buildBrandKitDeletion],
    uploadMedia: [() => ({ body: { id: randomUUID(), purpose: 'logo', file } })],
    downloadMedia: [() => ({ params: { id: media.id } })],
    saveDesign: [() => ({ body: buildDesign({ layersJson: fullDocument }) }), buildDesignEdit],
    deleteDesign: [async () => ({ params: { id: (await createDesign(client)).id } })],
    composeDesignCopy: [
      () => ({
        body: {
          templateId: template.id,
          layersJson: buildDocument([]),
          aspect: '1:1',
          language: 'hi',
        },
      }),
      () => ({
        body: { templateId: null, layersJson: fullDocument, aspect: '1:1', language: 'hi' },
      }),
    ],
    createExport: [async () => ({ body: await buildPosterExport(client, design) }), buildRender],
    getExport: [() => ({ params: { id: posterExport.id } })],
    deleteExport: [() => ({ params: { id: randomUUID() } })],
    downloadMusicTrack: [() => ({ params: FREE_TRACK })],
    verifyPurchase: [() => ({ body: buildPurchase() })],
    listTemplates: [
      () => ({}),
      () => ({ query: { query: 'offer' } }),
      () => ({ query: { pickDate: '2027-01-26' } }),
    ],
    listDailyPosters: [() => ({ query: { from: '2027-01-26', language: 'en' } })],
    getTemplate: [() => ({ params: template })],
    unlockTemplate: [
      () =>
        buildChargedRequest({
          params: PREMIUM_TEMPLATE,
          body: { designId: randomUUID(), brandKitId: brandKit.id },
        }),
    ],
    downloadTemplatePreview: [() => ({ params: template })],
    downloadOccasionThumbnail: [
      () => ({ params: { id: occasionId, contentHash: catalog.version } }),
    ],
    downloadArtwork: [() => ({ params: { artworkId: 'gift-pair' } })],
    downloadArtworkThumbnail: [
      () => ({ params: { id: 'gift-pair', contentHash: catalog.version } }),
    ],
    createAiJob: [() => buildChargedRequest({ body: AI_JOB_INPUT })],
    getAiJob: [() => ({ params: { id: aiJob.id } })],
    downloadAiResult: [() => ({ params: { id: aiJob.id, resultIndex: '0' } })],
    sendChatMessage: [() => ({ body: { text: 'What do I post this week?' } })],
    createReport: [
      () => ({
        body: { target: { kind: 'aiResult', jobId: aiJob.id, resultIndex: 0 }, reason: 'other' },
      }),
      async () => {
        const { body } = await sendChatMessage(client).expect(200);
        return {
          body: { target: { kind: 'assistantReply', messageId: body.reply.id }, reason: 'other' },
        };
      },
    ],
  };
}
