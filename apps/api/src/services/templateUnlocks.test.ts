import { randomUUID } from 'node:crypto';
import express from 'express';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { expirePremium, insertBlankDesigns } from '../../test/databaseFixtures';
import { buildTemplate, createFakeCatalog } from '../../test/fakeCatalog';
import {
  buyProduct,
  createBrandKit,
  createDesign,
  getBalance,
  getOutcome,
  repeatConcurrently,
} from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { createApp } from '../app';
import { MAX_DESIGN_COUNT } from './designs';

const template = buildTemplate({ tier: 'premium', creditCost: 3, title: 'Hiring post' });
const freeTemplate = buildTemplate();
const videoTemplate = buildTemplate({
  type: 'video',
  tier: 'premium',
  creditCost: 2,
  composition: { storyboardId: 'burst' },
});
const catalog = createFakeCatalog([template, freeTemplate, videoTemplate]);
const { database, dependencies, signIn, signInWithProduct } = await createTestContext(catalog);

function postUnlock(client, options = {}) {
  const { templateId = template.id, key = randomUUID(), ...body } = options;
  return client
    .post(`/templates/${templateId}/unlock`)
    .set('Idempotency-Key', key)
    .send({ designId: randomUUID(), brandKitId: null, ...body });
}

async function listDesigns(client) {
  return (await client.get('/designs')).body.items;
}

/** Its requests are handled in full, and the connection is closed in place of the response. */
function createDroppingClient({ accessToken }) {
  const app = express().use((request, response, next) => {
    response.end = () => request.socket.destroy();
    next();
  }, createApp(dependencies));
  return supertest.agent(app).auth(accessToken, { type: 'bearer' });
}

test('an unlock charges the cost and returns a design with the document', async () => {
  const { client } = await signInWithProduct();
  const designId = randomUUID();
  const brandKitId = (await createBrandKit(client)).id;

  const { body } = await postUnlock(client, { designId, brandKitId });

  expect(body).toMatchObject({
    balance: 17,
    design: {
      id: designId,
      brandKitId,
      templateId: template.id,
      source: 'template',
      title: 'Hiring post',
      layersJson: catalog.composeDocument(),
    },
  });
});

test('an unlocked video is a video design with its track', async () => {
  const { client } = await signInWithProduct();

  const { body } = await postUnlock(client, { templateId: videoTemplate.id });

  expect(body.design).toMatchObject({ type: 'video', musicTrackId: 'bazaar-bounce' });
});

test('the history names the unlocked design', async () => {
  const { client } = await signInWithProduct();

  const { design } = (await postUnlock(client)).body;

  const [entry] = (await client.get('/credits')).body.items;
  expect(entry).toMatchObject({
    delta: -3,
    reason: 'premium_template',
    refId: design.id,
    description: 'Hiring post',
  });
});

test('an unlock whose response is dropped and retried charges once and leaves the design listed', async () => {
  const session = await signInWithProduct();
  const request = { designId: randomUUID(), key: randomUUID() };
  await expect(postUnlock(createDroppingClient(session), request)).rejects.toThrow(
    'socket hang up',
  );
  const designs = await listDesigns(session.client);

  const { body } = await postUnlock(session.client, request);

  expect(designs).toEqual([body.design]);
  expect(await listDesigns(session.client)).toEqual(designs);
  expect(body.balance).toBe(17);
});

test.each(['key', 'designId'])(
  'a repeat with the same %s returns the first result',
  async (name) => {
    const { client } = await signInWithProduct();
    const request = { [name]: randomUUID() };
    const firstResult = (await postUnlock(client, request).expect(200)).body;

    expect((await postUnlock(client, request)).body).toEqual(firstResult);
  },
);

test('20 concurrent repeats charge once', async () => {
  const { client } = await signInWithProduct();
  const request = { designId: randomUUID(), key: randomUUID() };

  const outcomes = await repeatConcurrently(20, () => postUnlock(client, request));

  expect(new Set(outcomes)).toEqual(new Set(['200']));
  expect(await getBalance(client)).toBe(17);
});

test('a repeat after an edit keeps the edit and charges nothing', async () => {
  const { client } = await signInWithProduct();
  const { design } = (await postUnlock(client)).body;
  await createDesign(client, { ...design, title: 'Edited', updatedAt: '2099-01-01T00:00:00Z' });

  const { body } = await postUnlock(client, { designId: design.id });

  expect(body).toMatchObject({ balance: 17, design: { id: design.id, title: 'Edited' } });
});

test('a repeat after a deletion returns the tombstone and charges nothing', async () => {
  const { client } = await signInWithProduct();
  const { design } = (await postUnlock(client)).body;
  await client.delete(`/designs/${design.id}`);

  const { body } = await postUnlock(client, { designId: design.id });

  expect(body).toMatchObject({ balance: 17, design: { id: design.id, layersJson: null } });
});

test('each design from one template is charged', async () => {
  const { client } = await signInWithProduct();
  await postUnlock(client);

  expect((await postUnlock(client)).body.balance).toBe(14);
});

test('a copy of a paid design is free', async () => {
  const { client } = await signInWithProduct();
  const { design } = (await postUnlock(client)).body;

  await createDesign(client, { ...design, id: randomUUID() });

  expect(await getBalance(client)).toBe(17);
});

test('without enough credits, no design is created', async () => {
  const { client } = await signIn();

  expect(getOutcome(await postUnlock(client))).toBe('402 insufficient_credits');
  expect(await listDesigns(client)).toEqual([]);
});

test('a refused unlock succeeds with the same key after a purchase', async () => {
  const { client } = await signIn();
  const request = { designId: randomUUID(), key: randomUUID() };
  await postUnlock(client, request).expect(402);
  await buyProduct(client, 'credits-20');

  expect((await postUnlock(client, request)).body.balance).toBe(17);
});

test('a free template costs nothing', async () => {
  const { client } = await signIn();

  expect((await postUnlock(client, { templateId: freeTemplate.id })).body.balance).toBe(0);
});

test('a Premium user pays nothing', async () => {
  const { client } = await signInWithProduct('premium-monthly');

  expect((await postUnlock(client)).body.balance).toBe(0);
});

test('a design that was unlocked with Premium stays after Premium expires', async () => {
  const { client, user } = await signInWithProduct('premium-monthly');
  const { design } = (await postUnlock(client)).body;

  await expirePremium(database, user.id);

  expect(await listDesigns(client)).toEqual([design]);
});

test('after Premium expires, another unlock of the same template costs credits', async () => {
  const { client, user } = await signInWithProduct('premium-monthly');
  await postUnlock(client).expect(200);

  await expirePremium(database, user.id);

  expect(getOutcome(await postUnlock(client))).toBe('402 insufficient_credits');
});

test.each([
  ['brandKitId', '422 brand_kit_not_found'],
  ['templateId', '404 not_found'],
])('an unknown %s gives %s and charges nothing', async (name, expectedOutcome) => {
  const { client } = await signInWithProduct();

  expect(getOutcome(await postUnlock(client, { [name]: randomUUID() }))).toBe(expectedOutcome);
  expect(await getBalance(client)).toBe(20);
});

test('an unlock at the design limit charges nothing', async () => {
  const { client, user } = await signInWithProduct();
  await insertBlankDesigns(database, user.id, MAX_DESIGN_COUNT);

  expect(getOutcome(await postUnlock(client))).toBe('422 design_limit_reached');
  expect(await getBalance(client)).toBe(20);
});

test.each(['key', 'designId'])(
  "a free unlock's %s does not unlock a premium template",
  async (name) => {
    const { client } = await signIn();
    const request = { [name]: randomUUID() };
    await postUnlock(client, { ...request, templateId: freeTemplate.id }).expect(200);

    expect(getOutcome(await postUnlock(client, request))).toBe('409 unlock_conflict');
  },
);

test('a saved design that names a premium template does not count as an unlock', async () => {
  const { client } = await signIn();
  const { id } = await createDesign(client, { source: 'template', templateId: template.id });

  expect(getOutcome(await postUnlock(client, { designId: id }))).toBe('409 unlock_conflict');
});

test('an unlock does not open the template for further designs', async () => {
  const { client } = await signInWithProduct();

  await postUnlock(client).expect(200);

  expect(getOutcome(await client.get(`/templates/${template.id}`))).toBe('402 premium_required');
});

test('the list has neither the document nor the composition of a premium template', async () => {
  const { client } = await signIn();

  const [summary] = (await client.get('/templates').query({ tier: 'premium' })).body.items;

  expect(summary).not.toHaveProperty('layersJson');
  expect(summary).not.toHaveProperty('composition');
});

test('an unlock that names no brand kit uses the default one', async () => {
  const { client } = await signInWithProduct();
  const brandKit = await createBrandKit(client);

  const { body } = await postUnlock(client, { brandKitId: undefined }).expect(200);

  expect(body.design.brandKitId).toBe(brandKit.id);
});
