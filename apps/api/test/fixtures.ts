import { randomUUID } from 'node:crypto';
import { createBlankDocument } from '@toran/design';
import sharp from 'sharp';

const LAYER_BASE = {
  x: 0,
  y: 0,
  width: 500,
  height: 200,
  rotation: 0,
  opacity: 1,
  isLocked: false,
};

export function buildTextLayer(overrides = {}) {
  return {
    ...LAYER_BASE,
    id: randomUUID(),
    kind: 'text',
    role: 'headline',
    text: 'Flat 30% Off',
    fontId: 'anton',
    fontSize: 96,
    color: '#231A20',
    alignment: 'center',
    letterSpacing: 0,
    shadow: null,
    ...overrides,
  };
}

export function buildPhotoLayer(mediaId) {
  return {
    ...LAYER_BASE,
    id: randomUUID(),
    kind: 'image',
    role: 'photo',
    source: { kind: 'media', mediaId },
    crop: { fit: 'cover', zoom: 1, focusX: 0.5, focusY: 0.5 },
    mask: 'none',
    isMirrored: false,
  };
}

export function buildPathLayer(data) {
  return {
    ...LAYER_BASE,
    id: randomUUID(),
    kind: 'shape',
    geometry: { kind: 'path', data, width: 24, height: 24 },
    fill: { kind: 'solid', color: '#FFCF5C' },
    stroke: null,
  };
}

export function buildDocument(layers) {
  const document = createBlankDocument('4:5', 'en');
  return { ...document, scenes: [{ ...document.scenes[0], layers }] };
}

export function buildDesign(overrides = {}) {
  return {
    id: randomUUID(),
    brandKitId: null,
    templateId: null,
    source: 'blank',
    type: 'poster',
    title: 'Weekend offer',
    layersJson: buildDocument([buildTextLayer()]),
    musicTrackId: null,
    updatedAt: '2020-01-01T10:00:00.000Z',
    ...overrides,
  };
}

export function buildBrandKit(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Sample Cafe',
    logoPath: null,
    phone: null,
    email: null,
    website: null,
    address: null,
    tagline: null,
    upiId: null,
    primaryColor: '#8E0F35',
    updatedAt: '2020-01-01T10:00:00.000Z',
    ...overrides,
  };
}

export async function createBrandKit(client, overrides = {}) {
  return (await client.put('/brand-kits').send(buildBrandKit(overrides)).expect(200)).body;
}

export async function createDesign(client, overrides = {}) {
  return (await client.put('/designs').send(buildDesign(overrides)).expect(200)).body;
}

export function requestDesignCopy(client, templateId, origin = undefined, overrides = {}) {
  const layersJson = { ...buildDocument([buildTextLayer()]), origin };
  return client
    .post('/design-copies')
    .send({ templateId, layersJson, aspect: '9:16', language: 'hi', ...overrides });
}

export function createImage(width, height, background = 'red') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function uploadFile(client, file, { id = randomUUID(), purpose = 'photo' } = {}) {
  return client.post('/media').field({ id, purpose }).attach('file', file, 'image.jpg');
}

export async function createMedia(client, fields = {}) {
  const file = await createImage(8, 8).png().toBuffer();
  return (await uploadFile(client, file, fields).expect(200)).body;
}

export function buildPurchase(productId = 'credits-20') {
  return { productId, storeTransactionId: `sandbox-${productId}-${randomUUID()}` };
}

export async function buyProduct(client, productId) {
  return (await client.post('/purchases/verify').send(buildPurchase(productId)).expect(200)).body;
}

export async function getBalance(client) {
  return (await client.get('/credits').expect(200)).body.balance;
}

/** Sends `count` requests at once, and returns their outcomes. */
export function repeatConcurrently(count, sendRequest) {
  return Promise.all(Array.from({ length: count }, async () => getOutcome(await sendRequest())));
}

/** Formats a response as `422 invalid_request`, or as its status alone when it has no error. */
export function getOutcome({ status, body }) {
  return body.error ? `${status} ${body.error.code}` : String(status);
}
