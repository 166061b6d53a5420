import { scanTokens } from './scanTokens';
import { joinTokens, type Tag, type Token } from './tokens';
import { createWordIndex } from './wordIndex';

type TrieNode = { tags: Tag[]; children: Map<string, TrieNode> };
type Match = { length: number; tags: Tag[] };

export type PhraseMatcher = {
  /** Without `suffixes`, the words of `form` match neither inflected nor misspelt. */
  addForm: (form: string, tag: Tag, suffixes?: ReadonlySet<string>) => void;
  /** Makes `abbreviation` match wherever `word` does. Both are keys. */
  addAbbreviation: (abbreviation: string, word: string) => void;
  /** Merges the tokens of each longest known phrase into one token with the phrase's tags. */
  tagTokens: (tokens: Token[]) => Token[];
};

function createNode(): TrieNode {
  return { tags: [], children: new Map() };
}

/** "Check-up" and "check up" are the same phrase. */
function isHyphen(tokens: Token[], index: number): boolean {
  return tokens[index]?.key === '-' && tokens[index - 1]?.kind === 'word';
}

function listKeys(form: string): string[] {
  const tokens = scanTokens(form);
  return tokens
    .filter((token, index) => token.kind !== 'break' && !isHyphen(tokens, index))
    .map(({ key }) => key);
}

export function createPhraseMatcher(): PhraseMatcher {
  const root = createNode();
  const wordIndex = createWordIndex();
  const knownWords = new Set<string>();
  const wordsByAbbreviation = new Map<string, string>();

  function insertKeys(keys: string[], tag: Tag): void {
    let node = root;
    for (const key of keys) {
      const child = node.children.get(key) ?? createNode();
      node.children.set(key, child);
      knownWords.add(key);
      node = child;
    }
    node.tags.push(tag);
  }

  /** Best first: the word itself, then the words that it inflects, then those that it misspells. */
  function listReadings({ kind, key }: Token): string[] {
    if (kind !== 'word') {
      return [key];
    }
    const baseWords = [wordsByAbbreviation.get(key) ?? [], wordIndex.listBaseWords(key)].flat();
    const isKnown = knownWords.has(key) || baseWords.length > 0;
    return [...new Set([key, ...(isKnown ? baseWords : wordIndex.listCorrections(key))])];
  }

  function findLongestMatch(tokens: Token[], readings: string[][], start: number): Match {
    let match: Match = { length: 1, tags: [] };
    let nodes = [root];
    for (let index = start; index < tokens.length && nodes.length > 0; index += 1) {
      if (index > start && isHyphen(tokens, index)) {
        continue;
      }
      const keys = readings[index] ?? [];
      nodes = nodes.flatMap((node) => keys.flatMap((key) => node.children.get(key) ?? []));
      const taggedNode = nodes.find((node) => node.tags.length > 0);
      if (taggedNode) {
        match = { length: index - start + 1, tags: taggedNode.tags };
      }
    }
    return match;
  }

  /** "Gold rate" announces today's rates, and also names a product. */
  function listInnerProducts(tags: Tag[], innerTags: Tag[]): Tag[] {
    const isCue = tags.some(({ section }) => section === 'topic');
    return (isCue ? innerTags : [])
      .filter(({ section }) => section === 'product')
      .map((tag) => ({ ...tag, isName: false }));
  }

  return {
    addForm(form, tag, suffixes) {
      const keys = listKeys(form);
      if (form.endsWith('*')) {
        const prefix = keys.pop() ?? '';
        wordIndex.addPrefix(prefix);
        insertKeys([...keys, `${prefix}*`], tag);
        return;
      }
      insertKeys(keys, tag);
      if (suffixes) {
        const joinedKey = keys.join('');
        if (keys.length > 1) {
          insertKeys([joinedKey], tag);
        }
        [...keys, joinedKey].forEach((key) => wordIndex.addWord(key, suffixes));
      }
    },

    addAbbreviation(abbreviation, word) {
      wordsByAbbreviation.set(abbreviation, word);
    },

    tagTokens(tokens) {
      const readings = tokens.map(listReadings);
      const taggedTokens: Token[] = [];
      let nextIndex = 0;
      tokens.forEach((token, index) => {
        if (index < nextIndex) {
          return;
        }
        const { length, tags } = findLongestMatch(tokens, readings, index);
        const phrase = tokens.slice(index, index + length);
        const innerTags =
          length > 1
            ? readings
                .slice(index, index + length)
                .flat()
                .flatMap((key) => root.children.get(key)?.tags ?? [])
            : [];
        taggedTokens.push({
          ...token,
          kind: length > 1 ? 'word' : token.kind,
          text: joinTokens(phrase),
          key: phrase.map(({ key }) => key).join(' '),
          tags: [...tags, ...listInnerProducts(tags, innerTags)],
          innerTags,
          isInflected: tags.length > 0 && !knownWords.has(phrase.at(-1)?.key ?? ''),
        });
        nextIndex = index + length;
      });
      return taggedTokens;
    },
  };
}
