import { randomUUID } from 'node:crypto';
import { loadMusicLibrary } from '../src/providers/musicLibrary';
import { buildDocument, buildTextLayer, createDesign } from './fixtures';

const [bundledTrack] = loadMusicLibrary().values();

export const FREE_TRACK = { ...bundledTrack, id: 'free-track', tier: 'free' };
export const PREMIUM_TRACK = { ...bundledTrack, id: 'premium-track', tier: 'premium' };
export const TEST_MUSIC_LIBRARY = new Map(
  [FREE_TRACK, PREMIUM_TRACK].map((track) => [track.id, track]),
);

export function buildVideoDocument({
  durationsSec = [5],
  music = null,
  layers = [buildTextLayer()],
} = {}) {
  const document = buildDocument(layers);
  const [scene] = document.scenes;
  return {
    ...document,
    scenes: durationsSec.map((durationSec) => ({ ...scene, id: randomUUID(), durationSec })),
    video: { transition: 'fade', music },
  };
}

export function createVideoDesign(client, documentOptions = {}, overrides = {}) {
  const layersJson = buildVideoDocument(documentOptions);
  return createDesign(client, { type: 'video', layersJson, ...overrides });
}

export function requestRender(client, design, overrides = {}) {
  return client.post('/exports').send({
    designId: design.id,
    format: 'mp4',
    quality: 'hd',
    expectedUpdatedAt: design.updatedAt,
    ...overrides,
  });
}

export async function createRender(client, design, overrides = {}) {
  return (await requestRender(client, design, overrides).expect(200)).body;
}
