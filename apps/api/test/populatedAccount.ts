import { randomUUID } from 'node:crypto';
import { createFinishedAiJob, sendChatMessage } from './aiFixtures';
import { buildTemplate } from './fakeCatalog';
import {
  buildDocument,
  buildPhotoLayer,
  buildPurchase,
  createBrandKit,
  createDesign,
  createMedia,
} from './fixtures';
import { createPosterExport } from './exportFixtures';

/** Seed it in the catalog of a test file that calls `populateAccount`. */
export const PREMIUM_TEMPLATE = buildTemplate({
  tier: 'premium',
  creditCost: 2,
  title: 'Hiring post',
});

/** Gives the account of `session` one record of every kind. Extend it with each new user table. */
export async function populateAccount(dependencies, session) {
  const { client } = session;
  const media = await createMedia(client);
  const brandKit = await createBrandKit(client, { name: randomUUID(), logoPath: media.url });
  const design = await createDesign(client, {
    title: randomUUID(),
    brandKitId: brandKit.id,
    layersJson: buildDocument([buildPhotoLayer(media.id)]),
  });
  const posterExport = await createPosterExport(client, design);
  const purchase = buildPurchase();
  await client.post('/purchases/verify').send(purchase).expect(200);
  const unlock = { designId: randomUUID(), idempotencyKey: randomUUID() };
  await client
    .post(`/templates/${PREMIUM_TEMPLATE.id}/unlock`)
    .set('Idempotency-Key', unlock.idempotencyKey)
    .send({ designId: unlock.designId, brandKitId: brandKit.id })
    .expect(200);
  const aiJob = await createFinishedAiJob(dependencies, client, { prompt: randomUUID() });
  const chatExchange = (await sendChatMessage(client, { text: randomUUID() }).expect(200)).body;
  const target = { kind: 'assistantReply', messageId: chatExchange.reply.id };
  await client.post('/reports').send({ target, reason: 'other' }).expect(204);

  // Values that identify the account or its content.
  const privateValues = [
    session.user.id,
    session.user.phone ?? session.user.email,
    media.id,
    brandKit.id,
    brandKit.name,
    design.id,
    design.title,
    posterExport.id,
    unlock.designId,
    aiJob.id,
    aiJob.prompt,
    chatExchange.message.text,
    chatExchange.reply.id,
  ];
  return {
    ...session,
    media,
    posterExport,
    brandKit,
    design,
    purchase,
    unlock,
    aiJob,
    chatExchange,
    privateValues,
  };
}
