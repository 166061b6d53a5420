import { expect, test } from 'vitest';
import { loadContent } from '../content/loadContent';
import { listVideoVariants } from './videoVariants';

const content = loadContent();
const variants = listVideoVariants(content);
const freeMessages = variants.filter(({ tier }) => tier === 'free').map(({ message }) => message);

test('each category has at least 4 free videos', () => {
  const faulty = content.categories.filter(
    ({ id }) => freeMessages.filter(({ categoryId }) => categoryId === id).length < 4,
  );

  expect(faulty).toEqual([]);
});

test('each occasion has a free greeting', () => {
  const greetings = freeMessages.filter(({ contentType }) => contentType === 'festival-greeting');

  expect(greetings.map(({ occasionId }) => occasionId)).toEqual(
    expect.arrayContaining(content.occasions.map(({ id }) => id)),
  );
});

test.each(['good-morning', 'good-night', 'birthday', 'anniversary'])(
  '%s has a free video',
  (contentType) => {
    expect(freeMessages.map((message) => message.contentType)).toContain(contentType);
  },
);

test('a quarter of the videos is premium', () => {
  expect(1 - freeMessages.length / variants.length).toBeCloseTo(0.25, 1);
});

test('every video lasts 8 to 15 seconds', () => {
  expect(variants.filter(({ video }) => video.durationSec < 8 || video.durationSec > 15)).toEqual(
    [],
  );
});

test('the first page has at least 6 storyboards', () => {
  const storyboardIds = variants.slice(0, 30).map(({ video }) => video.storyboardId);

  expect(new Set(storyboardIds).size).toBeGreaterThanOrEqual(6);
});
