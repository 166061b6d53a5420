import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createFinishedAiJob } from '../../test/aiFixtures';
import { expirePremium } from '../../test/databaseFixtures';
import { buildTemplate, createFakeCatalog } from '../../test/fakeCatalog';
import {
  buildDocument,
  createDesign,
  getBalance,
  getOutcome,
  requestDesignCopy,
} from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';

const freeTemplate = buildTemplate();
const premiumTemplate = buildTemplate({ tier: 'premium', creditCost: 2 });
const { database, dependencies, signIn, signInWithProduct } = await createTestContext(
  createFakeCatalog([freeTemplate, premiumTemplate]),
);

async function unlockPremiumTemplate(client) {
  const designId = randomUUID();
  await client
    .post(`/templates/${premiumTemplate.id}/unlock`)
    .send({ designId, brandKitId: null })
    .expect(200);
  return designId;
}

test('a design from a free template is returned in the requested aspect and language', async () => {
  const { client } = await signIn();

  const { body } = await requestDesignCopy(client, freeTemplate.id).expect(200);

  expect(body.layersJson).toMatchObject({ aspect: '9:16', language: 'hi' });
});

test('a stored design that only names a premium template is refused', async () => {
  const { client } = await signIn();
  await createDesign(client, { templateId: premiumTemplate.id });

  const response = await requestDesignCopy(client, premiumTemplate.id);

  expect(getOutcome(response)).toBe('402 premium_required');
});

test('a copy of an unlocked design costs no credits', async () => {
  const { client } = await signInWithProduct();
  await unlockPremiumTemplate(client);

  await requestDesignCopy(client, premiumTemplate.id).expect(200);

  expect(await getBalance(client)).toBe(18);
});

test('a duplicate can be copied after the unlocked design was deleted', async () => {
  const { client } = await signInWithProduct();
  await client.delete(`/designs/${await unlockPremiumTemplate(client)}`).expect(204);

  const response = await requestDesignCopy(client, premiumTemplate.id);

  expect(getOutcome(response)).toBe('200');
});

test('a template that was opened with Premium can be copied after Premium expires', async () => {
  const { client, user } = await signInWithProduct('premium-monthly');
  await client.get(`/templates/${premiumTemplate.id}`).expect(200);
  await expirePremium(database, user.id);

  const response = await requestDesignCopy(client, premiumTemplate.id);

  expect(getOutcome(response)).toBe('200');
});

test('an expired subscription does not cover a template that was never opened', async () => {
  const { client, user } = await signInWithProduct('premium-monthly');
  await expirePremium(database, user.id);

  const response = await requestDesignCopy(client, premiumTemplate.id);

  expect(getOutcome(response)).toBe('402 premium_required');
});

test("a design from the user's own AI job can be copied", async () => {
  const { client } = await signInWithProduct();
  const job = await createFinishedAiJob(dependencies, client);

  const response = await requestDesignCopy(client, null, {
    aiResult: { jobId: job.id, resultIndex: 3 },
  });

  expect(getOutcome(response)).toBe('200');
});

test('a saved design keeps the link to its AI result', async () => {
  const { client } = await signIn();
  const origin = { aiResult: { jobId: randomUUID(), resultIndex: 1 } };

  const design = await createDesign(client, { layersJson: { ...buildDocument([]), origin } });

  expect(design.layersJson.origin).toEqual(origin);
});

test('a template that has left the catalog is not found', async () => {
  const { client } = await signIn();

  expect(getOutcome(await requestDesignCopy(client, randomUUID()))).toBe('404 not_found');
});

test('a blank design cannot be laid out again', async () => {
  const { client } = await signIn();

  expect(getOutcome(await requestDesignCopy(client, null))).toBe('422 copy_unavailable');
});
