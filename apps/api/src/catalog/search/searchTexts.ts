import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import { getCopy, getRecord, type Content } from '../content/loadContent';
import type { Message } from '../content/schemas';

/** The texts by which a message is found, from the most relevant level to the least. */
export type SearchTexts = [subject: string[], details: string[], classification: string[]];

/** People also type a name without its spaces: "rakshabandhan". */
function addJoinedSpellings(names: (string | undefined)[]): string[] {
  return names.flatMap((name) => (name ? [name, name.replace(/[\s-]/g, '')] : []));
}

function listLanguageTexts(
  content: Content,
  { id, categoryId, occasionId, contentType }: Message,
  language: LanguageCode,
): SearchTexts {
  const { categories, occasions, searchTerms } = content.languageFiles[language];
  const { headline, offer, itemPrices, ...otherCopy } = getCopy(content, id, language);
  const occasionNames = occasionId
    ? [occasions[occasionId], ...(searchTerms[occasionId] ?? [])]
    : [];
  // The name of `general` ("Any business") describes no message.
  const categoryName = categoryId === 'general' ? undefined : categories[categoryId];
  return [
    [headline, ...addJoinedSpellings([categoryName, ...occasionNames])],
    [...Object.values(otherCopy).flat(), offer?.text ?? ''],
    addJoinedSpellings([categoryId, contentType].flatMap((key) => searchTerms[key] ?? [])),
  ];
}

function listHeroTags(content: Content, message: Message): string[] {
  const ownHeroIds = message.artworkSetIds.flatMap((artworkSetId) => {
    const { slots } = getRecord(content.artworkSets, artworkSetId, 'artwork set');
    return slots.photo ?? slots.hero ?? [];
  });
  return [...ownHeroIds, ...message.heroIds].flatMap(
    (heroId) => getRecord(content.artwork, heroId, 'artwork').tags,
  );
}

/** Covers all languages, so that a word in any of them finds the message in every other. */
export function listSearchTexts(content: Content, message: Message): SearchTexts[] {
  return [
    ...LANGUAGE_CODES.map((language) => listLanguageTexts(content, message, language)),
    [[], listHeroTags(content, message), []],
  ];
}
