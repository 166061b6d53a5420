import { LANGUAGE_CODES } from '@toran/design';
import { expect, test } from 'vitest';
import { loadContent } from '../content/loadContent';
import { createMessageSearch } from './createMessageSearch';

const content = loadContent();
const searchMessages = createMessageSearch(content);

function findMessages(query) {
  return searchMessages(query)
    .flat()
    .map((messageId) => content.messages[messageId]);
}

test.each(['diwali', 'DEEPAVALI', 'दिवाली', 'diwli', 'diwlai', 'diwa', ' diwali  wishes poster '])(
  '"%s" finds the Diwali greeting',
  (query) => {
    expect(searchMessages(query).flat()).toContain('diwali-greeting');
  },
);

test.each(LANGUAGE_CODES)('the name of every occasion in %s finds its messages', (language) => {
  const missedMessages = Object.values(content.messages).filter(
    ({ id, occasionId }) =>
      occasionId &&
      !searchMessages(content.languageFiles[language].occasions[occasionId])[0].includes(id),
  );

  expect(missedMessages).toEqual([]);
});

test.each(['vacancy', 'नौकरी', 'வேலைவாய்ப்பு'])('"%s" finds every hiring message', (query) => {
  const hiringMessages = Object.values(content.messages).filter(
    (message) => message.contentType === 'hiring',
  );

  expect(findMessages(query)).toEqual(expect.arrayContaining(hiringMessages));
});

test('an exact word finds no longer word', () => {
  expect(new Set(findMessages('holi').map(({ occasionId }) => occasionId))).toEqual(
    new Set(['holi']),
  );
});

test('a second word narrows the matches', () => {
  const offers = findMessages('restaurant offer');

  expect(offers.map(({ id }) => id)).toContain('dosa-combo');
  expect(offers.map(({ id }) => id)).not.toContain('restaurant-menu');
});

test('a match in the headline ranks above a match in the other copy', () => {
  const [bestIds, ...otherGroups] = searchMessages('thali');

  expect(bestIds).toContain('lunch-thali');
  expect(otherGroups.flat()).toContain('restaurant-menu');
});

test.each(['biryani', 'biriyani', 'பிரியாணி'])('the best matches of "%s" are biryani', (query) => {
  const { messages } = content.languageFiles.en;

  const headlines = searchMessages(query)[0].map((messageId) => messages[messageId].headline);

  expect(headlines).toEqual(headlines.map(() => expect.stringContaining('Biryani')));
});

test('an English plural and its singular find the same messages', () => {
  expect(new Set(findMessages('Sarees'))).toEqual(new Set(findMessages('saree')));
});

test('a name is found without its spaces', () => {
  expect(searchMessages('republicday')[0]).toContain('republic-day-greeting');
});

test.each(['qzxwvk', 'diwali qzxwvk', '%', '🎉'])('"%s" matches nothing', (query) => {
  expect(searchMessages(query)).toEqual([]);
});

test.each(['', '  ', 'poster'])('"%s" excludes nothing', (query) => {
  expect(searchMessages(query)).toBeNull();
});
