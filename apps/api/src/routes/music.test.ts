import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { getOutcome } from '../../test/fixtures';
import { createTestContext } from '../../test/testContext';
import { FREE_TRACK, PREMIUM_TRACK } from '../../test/videoFixtures';

const { anonymousClient, signIn } = await createTestContext();
const { client } = await signIn();
const { body: page } = await client.get('/music').expect(200);
const premiumUrl = page.items.find(({ tier }) => tier === 'premium').url;

test('the list has each track with its mood and waveform, and no file path', () => {
  const expectedTracks = [FREE_TRACK, PREMIUM_TRACK].map(({ path, contentHash, ...track }) => ({
    ...track,
    url: `/music/${track.id}/${contentHash}.m4a`,
  }));

  expect(page).toEqual({ items: expectedTracks, nextCursor: null });
});

test('a premium track downloads without a token, as immutable audio', async () => {
  const response = await anonymousClient.get(premiumUrl).responseType('blob').expect(200);

  expect(response.type).toBe('audio/mp4');
  expect(response.get('Cache-Control')).toMatch(/^public.+immutable$/);
  expect(response.body.equals(await readFile(PREMIUM_TRACK.path))).toBe(true);
});

test('a Range request returns part of a track', async () => {
  const response = await anonymousClient
    .get(premiumUrl)
    .set('Range', 'bytes=4-7')
    .responseType('blob');

  expect([response.status, response.body.toString()]).toEqual([206, 'ftyp']);
});

test.each([
  ['an unknown track', `/music/unknown/${FREE_TRACK.contentHash}.m4a`],
  ['another content hash', `/music/${FREE_TRACK.id}/0123.m4a`],
])('%s gives 404', async (_description, url) => {
  expect(getOutcome(await anonymousClient.get(url))).toBe('404 not_found');
});
