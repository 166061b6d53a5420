import { randomUUID } from 'node:crypto';
import { createMedia } from './fixtures';

/** Uploads a PNG file, and returns the body that records it as an export of `design`. */
export async function buildPosterExport(client, design, overrides = {}) {
  const media = await createMedia(client, { purpose: 'export' });
  const id = randomUUID();
  return {
    id,
    designId: design.id,
    format: 'png',
    quality: 'standard',
    mediaId: media.id,
    ...overrides,
  };
}

export async function createPosterExport(client, design, overrides = {}) {
  const body = await buildPosterExport(client, design, overrides);
  return (await client.post('/exports').send(body).expect(200)).body;
}

export async function getExport(client, { id }) {
  return (await client.get(`/exports/${id}`).expect(200)).body;
}

export async function getDesign(client, { id }) {
  const { body } = await client.get('/designs').expect(200);
  return body.items.find((design) => design.id === id);
}

/** Returns the deltas of the user's charges and refunds, oldest first. */
export async function listCreditChanges(client) {
  const { body } = await client.get('/credits').expect(200);
  return body.items
    .filter(({ reason }) => reason !== 'purchase')
    .map(({ delta }) => delta)
    .reverse();
}
