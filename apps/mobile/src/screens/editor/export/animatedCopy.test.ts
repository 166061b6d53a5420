import { createBlankDocument, createImageLayer } from '@toran/design';

import { createAnimatedCopy } from './animatedCopy';

const TRACKS = [
  { id: 'premium-drums', mood: 'festive', tier: 'premium' },
  { id: 'drums', mood: 'festive', tier: 'free' },
  { id: 'carol', mood: 'christmas', tier: 'premium' },
  { id: 'morning', mood: 'calm', tier: 'free' },
];

function buildPoster(artworkId) {
  const document = createBlankDocument('4:5', 'en');
  const box = { x: 0, y: 0, width: 500, height: 500 };
  const source = { kind: 'artwork', artworkId };
  const layers = [createImageLayer({ id: 'hero', role: 'hero', source, ...box })];
  return { ...document, scenes: [{ ...document.scenes[0], layers }] };
}

test.each([
  ['diyas-on-rangoli', 'drums'],
  ['christmas-wreath', 'morning'],
  ['vacant-chair', 'morning'],
])('a poster with %s gets the free track %s', (artworkId, trackId) => {
  const { video } = createAnimatedCopy(buildPoster(artworkId), TRACKS);

  expect(video.music).toEqual({ trackId, startSec: 0 });
});

test('without a track list the copy is a silent video', () => {
  expect(createAnimatedCopy(buildPoster('single-diya'), []).video.music).toBeNull();
});
