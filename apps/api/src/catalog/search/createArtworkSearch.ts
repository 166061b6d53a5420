import type { Artwork } from '../content/artworkManifest';
import type { Content } from '../content/loadContent';
import type { Message } from '../content/schemas';
import type { SearchMessages } from './createMessageSearch';
import { tokenize } from './tokenize';

/** `subjectId` is the id of a category or an occasion. */
type ArtworkFilter = { query?: string; subjectId?: string };

/** Returns the artwork that users can add to a design and that matches `filter`, best first. */
export type SearchArtwork = (filter: ArtworkFilter) => Artwork[];

/** In list order. The other kinds are made to fill a canvas or a photo slot. */
const ADDABLE_KINDS: Artwork['kind'][] = ['hero', 'flank', 'header', 'halo', 'frame'];

function hasEveryWord({ id, tags }: Artwork, words: string[]): boolean {
  const artworkWords = tokenize([id, ...tags].join(' '));
  return words.every((word) => artworkWords.some((artworkWord) => artworkWord.startsWith(word)));
}

/** Tags are English, so a query also finds the heroes of the messages that it finds. */
export function createArtworkSearch(
  content: Content,
  searchMessages: SearchMessages,
): SearchArtwork {
  const addableArtwork = ADDABLE_KINDS.flatMap((kind) =>
    Object.values(content.artwork).filter((artwork) => artwork.kind === kind),
  );

  function listHeroes(messages: Message[]): Artwork[] {
    return messages.flatMap(({ heroIds }) => heroIds.flatMap((id) => content.artwork[id] ?? []));
  }

  function matchQuery(query: string): Artwork[] {
    const messageIds = searchMessages(query)?.flat();
    if (!messageIds) {
      return addableArtwork;
    }
    const words = tokenize(query);
    return [
      ...addableArtwork.filter((artwork) => words.length > 0 && hasEveryWord(artwork, words)),
      ...listHeroes(messageIds.flatMap((id) => content.messages[id] ?? [])),
    ];
  }

  function matchSubject(subjectId: string): Artwork[] {
    const messages = Object.values(content.messages).filter(
      ({ categoryId, occasionId }) => categoryId === subjectId || occasionId === subjectId,
    );
    return [
      ...addableArtwork.filter(({ subjectIds, tags }) =>
        [...subjectIds, ...tags].includes(subjectId),
      ),
      ...listHeroes(messages),
    ];
  }

  return ({ query = '', subjectId }) => {
    const subjectMatches = new Set(subjectId ? matchSubject(subjectId) : addableArtwork);
    return [...new Set(matchQuery(query))].filter((artwork) => subjectMatches.has(artwork));
  };
}
