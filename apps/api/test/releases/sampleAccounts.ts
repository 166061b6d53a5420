import { randomUUID } from 'node:crypto';
import { createQrCodeLayer } from '@toran/design';
import { requestAiJob, sendChatMessage } from '../aiFixtures';
import { createPosterExport } from '../exportFixtures';
import {
  buildPhotoLayer,
  buildTextLayer,
  createBrandKit,
  createDesign,
  createMedia,
} from '../fixtures';
import { createVideoDesign, requestRender } from '../videoFixtures';
import { waitForStatus } from '../waitForStatus';

const POSTER_FORMAT = { language: 'hi', aspect: '4:5' };
const MUSIC = { trackId: 'morning-chai', startSec: 2 };
const QR_CODE_LAYERS = ['whatsApp', 'upi', 'website'].map((target, index) => {
  const box = { x: 60 + 320 * index, y: 700, width: 240, height: 300 };
  return createQrCodeLayer({ id: target, target, color: '#8E0F35', ...box });
});

async function findTemplate(client, filter) {
  const query = { ...POSTER_FORMAT, categoryId: 'sweets-bakery', ...filter };
  return (await client.get('/templates').query(query).expect(200)).body.items[0];
}

export async function createTemplateDesign(client, filter, fields = {}) {
  const { id, type } = await findTemplate(client, filter);
  const { layersJson } = (await client.get(`/templates/${id}`).expect(200)).body;
  return createDesign(client, { templateId: id, source: 'template', type, layersJson, ...fields });
}

/** Adds a kit with every field, a plain one and a deleted one. Returns the id of the first. */
export async function addBrandKits(client) {
  const { id } = await createBrandKit(client, {
    name: 'शर्मा मिष्ठान',
    logoPath: (await createMedia(client, { purpose: 'logo' })).url,
    phone: '+919000000001',
    email: 'sharma@example.com',
    website: 'https://sharma.example',
    address: 'सदर बाज़ार, जयपुर',
    tagline: 'शुद्ध देसी घी 🪔',
    upiId: 'sharma@okbank',
  });
  await createBrandKit(client);
  await client.delete(`/brand-kits/${(await createBrandKit(client)).id}`).expect(204);
  return id;
}

/** Adds a poster with a photo and QR codes, its exports and its copy, an unlock and a tombstone. */
export async function addPosters(client, brandKitId) {
  const poster = await createTemplateDesign(client, { type: 'poster', tier: 'free' });
  const photo = await createMedia(client);
  poster.layersJson.scenes[0].layers.push(buildPhotoLayer(photo.id), ...QR_CODE_LAYERS);
  const edit = { ...poster, brandKitId, updatedAt: new Date().toISOString() };
  await client.put('/designs').set('Idempotency-Key', 'edit').send(edit).expect(200);
  await createPosterExport(client, poster, { brandKitId, caption: 'खास ऑफ़र 🎉' });
  await client.delete(`/exports/${(await createPosterExport(client, poster)).id}`).expect(204);

  const { templateId, layersJson } = poster;
  const copyInput = { templateId, layersJson, aspect: '1:1', language: 'ta' };
  const copy = await client.post('/design-copies').send(copyInput).expect(200);
  await createDesign(client, { templateId, source: 'template', layersJson: copy.body.layersJson });

  const premiumTemplate = await findTemplate(client, { type: 'poster', tier: 'premium' });
  await client
    .post(`/templates/${premiumTemplate.id}/unlock`)
    .set('Idempotency-Key', 'unlock')
    .send({ designId: randomUUID(), brandKitId })
    .expect(200);
  await client.delete(`/designs/${(await createDesign(client)).id}`).expect(204);
}

/** A video with music, a photo and a QR code. It is plain, so that its MP4 file is small. */
export async function createShortVideo(client, brandKitId) {
  const photo = await createMedia(client);
  const layers = [buildPhotoLayer(photo.id), buildTextLayer(), QR_CODE_LAYERS[1]];
  return createVideoDesign(client, { music: MUSIC, layers }, { brandKitId });
}

/** Adds a paid render of `video`, and waits until it has `status`. */
export async function addRender(client, video, status) {
  const { body } = await requestRender(client, video).set('Idempotency-Key', status).expect(200);
  await waitForStatus(client, `/exports/${body.id}`, status);
}

/** Adds a finished job, a design from one result, a chat, and a report of each. */
export async function addAiContent(client, brandKitId) {
  const input = { ...POSTER_FORMAT, prompt: 'दिवाली पर काजू कतली पर 20% छूट', brandKitId };
  const { body } = await requestAiJob(client, input).set('Idempotency-Key', 'job').expect(200);
  const job = await waitForStatus(client, `/ai/jobs/${body.id}`, 'succeeded');
  const origin = { aiResult: { jobId: job.id, resultIndex: 1 } };
  const layersJson = { ...job.resultDocuments[1], origin };
  await createDesign(client, { source: 'ai', brandKitId, layersJson });

  await sendChatMessage(client, { text: 'Diwali offer ideas' })
    .set('Idempotency-Key', 'message')
    .expect(200);
  const [reply] = (await client.get('/assistant/messages').expect(200)).body.items;
  for (const target of [
    { kind: 'aiResult', jobId: job.id, resultIndex: 2 },
    { kind: 'assistantReply', messageId: reply.id },
  ]) {
    await client.post('/reports').send({ target, reason: 'other', comment: 'ठीक नहीं' }).expect(204);
  }
}
