import { randomUUID } from 'node:crypto';
import { requestAiJob } from '../../test/aiFixtures';
import { buildPurchase } from '../../test/fixtures';
import { createVideoDesign, requestRender } from '../../test/videoFixtures';

function addIdempotencyKey(buildRequest) {
  const idempotencyKey = randomUUID();
  return (client) => buildRequest(client).set('Idempotency-Key', idempotencyKey);
}

/**
 * Each prepares one user action that changes the balance by `delta`. `sendRequest` sends the same
 * request each time, through the client that it is given.
 */
const PREPARATIONS = {
  'an AI job': async () => ({ delta: -4, sendRequest: addIdempotencyKey(requestAiJob) }),

  'an unlock': async (client) => {
    const { body } = await client.get('/templates?tier=premium').expect(200);
    const { id, creditCost } = body.items[0];
    const input = { designId: randomUUID(), brandKitId: null };
    const buildRequest = (sender) => sender.post(`/templates/${id}/unlock`).send(input);
    return { delta: -creditCost, sendRequest: addIdempotencyKey(buildRequest) };
  },

  'an HD render': async (client) => {
    const design = await createVideoDesign(client);
    return { delta: -2, sendRequest: addIdempotencyKey((sender) => requestRender(sender, design)) };
  },

  'a purchase': async () => {
    const purchase = buildPurchase('credits-50');
    return { delta: 50, sendRequest: (sender) => sender.post('/purchases/verify').send(purchase) };
  },
};

export const CHARGE_NAMES = Object.keys(PREPARATIONS);

export function prepareCharge(chargeName, client) {
  return PREPARATIONS[chargeName](client);
}
