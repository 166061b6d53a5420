import {
  ASPECTS,
  findVideoFault,
  getDurationRange,
  getVideoDuration,
  LANGUAGE_CODES,
} from '@toran/design';
import { expect, test } from 'vitest';
import { loadMusicLibrary } from '../../providers/musicLibrary';
import { designDocumentSchema } from '../../schemas/document';
import { composeTemplate, getComposition } from '../composeTemplate';
import { loadContent } from '../content/loadContent';
import { groupBy } from '../lists';
import { checkDocument } from '../quality/checkDocument';
import { selectTrackId } from './ambience';
import { listVideoVariants } from './videoVariants';

const content = loadContent();
const variants = listVideoVariants(content);

function composeSample(variant, language, aspect) {
  const composition = getComposition(variant, language, aspect);
  const document = composeTemplate(content, composition);
  return { name: Object.values(composition).join(' '), variant, document };
}

const editions = LANGUAGE_CODES.flatMap((language) => ASPECTS.map((aspect) => [language, aspect]));

/** Each storyboard in each language and aspect, with changing messages. `catalog:check` covers all. */
const videos = groupBy(variants, ({ video }) => video.storyboardId).flatMap((group) =>
  editions.map((edition, index) => composeSample(group[index % group.length], ...edition)),
);

function listFaultyVideos(isFaulty) {
  return videos.filter(isFaulty).map(({ name }) => name);
}

function composeMessage(messageId) {
  const variant = variants.find(({ message }) => message.id === messageId);
  return composeSample(variant, 'en', '4:5').document;
}

function listSceneTexts({ scenes }) {
  return scenes.map(({ layers }) =>
    layers
      .filter(({ kind }) => kind === 'text')
      .map(({ text }) => text.replace(/\s/g, ' ').toLowerCase()),
  );
}

test('every scene of the sample passes the quality check', async () => {
  const faults = [];
  for (const { name, document } of videos) {
    faults.push(...(await checkDocument(document)).map(({ rule }) => `${name} ${rule}`));
    // Canvases are freed only when the event loop turns.
    await new Promise(setImmediate);
  }

  expect(faults).toEqual([]);
}, 120_000);

test('a video can be saved as a design', () => {
  expect(
    listFaultyVideos(({ document }) => !designDocumentSchema.safeParse(document).success),
  ).toEqual([]);
});

test('a video can be rendered', () => {
  expect(listFaultyVideos(({ document }) => findVideoFault(document))).toEqual([]);
});

test('a video has 2 to 4 scenes', () => {
  expect(listFaultyVideos(({ document }) => ![2, 3, 4].includes(document.scenes.length))).toEqual(
    [],
  );
});

test('a video can be shortened to 5 s', () => {
  expect(listFaultyVideos(({ document }) => getDurationRange(document).minSec !== 5)).toEqual([]);
});

test('a video has its listed duration in every language', () => {
  expect(
    listFaultyVideos(
      ({ document, variant }) => getVideoDuration(document) !== variant.video.durationSec,
    ),
  ).toEqual([]);
});

test('every video has a free track', () => {
  const library = loadMusicLibrary();

  const tiers = variants.map(({ message }) => library.get(selectTrackId(message))?.tier);

  expect(new Set(tiers)).toEqual(new Set(['free']));
});

test('an offer has an opening, its figure, details and a call to action', () => {
  expect(listSceneTexts(composeMessage('weekend-sale'))).toEqual([
    expect.arrayContaining(['two days only']),
    ['30%', 'up to', 'off'],
    ['across the whole store'],
    expect.arrayContaining(['contact us today']),
  ]);
});

test('an event shows its day, time and venue in one scene', () => {
  expect(listSceneTexts(composeMessage('customer-evening'))[1]).toEqual([
    'saturday',
    '6 pm',
    'at our premises',
  ]);
});

test('a solemn day has the solemn track', () => {
  expect(composeMessage('good-friday-greeting').video.music.trackId).toBe('quiet-lamp');
});

test('a solemn day fades between its scenes', () => {
  expect(composeMessage('good-friday-greeting').video.transition).toBe('fade');
});

test('a solemn day has no particles', () => {
  expect(composeMessage('good-friday-greeting').video.particles).toBe('none');
});

test('a solemn day ends without a call to action', () => {
  const closingTexts = listSceneTexts(composeMessage('gandhi-jayanti-greeting')).at(-1);

  expect(closingTexts.join(' ')).toBe('peace and harmony');
});
