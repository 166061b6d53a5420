import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import type { Content } from '../../catalog/content/loadContent';
import { loadGenerationData, type GenerationData } from './loadGenerationData';
import { createPhraseMatcher, type PhraseMatcher } from './phraseMatcher';
import { toWordKey } from './scanTokens';
import type { Section } from './tokens';
import type { TermKind } from './vocabularySchema';
import { isLatin, toSuffixSet } from './wordIndex';

/** Every vocabulary, indexed for reading a prompt in any mix of languages. */
export type Lexicon = GenerationData & {
  content: Content;
  matcher: PhraseMatcher;
  /** Matches the catalog's greetings and search terms of occasions, some as loose as "brother". */
  hintMatcher: PhraseMatcher;
  /** By language and key: the spelling that a poster shows. */
  spellings: Map<LanguageCode, Map<string, string>>;
};

/** The word classes that are nouns or verbs, and so inflect. */
const INFLECTED_CLASSES = [
  ...['currency', 'percent', 'off', 'price', 'free', 'salary', 'oClock', 'ordinal', 'business'],
  ...['place', 'titleAfter', 'relation', 'filler', 'design', 'look', 'picture', 'whatsapp'],
];

/** Their Latin forms are related words, and not only spellings of the first form. */
const LOOSE_SECTIONS: Section[] = ['event', 'occasion', 'topic'];

const MAX_ENDING_LENGTH = 5;
const MIN_OCCASION_STEM_LENGTH = 6;

/** "Saree" and "साड़ियों" name the term "Sarees", while "kurta" is only related to "Kurtis". */
function hasSameStem(form: string, name: string): boolean {
  const [key, nameKey] = [toWordKey(form), toWordKey(name)];
  const [shorter, longer] = key.length < nameKey.length ? [key, nameKey] : [nameKey, key];
  const stem = shorter.length < longer.length ? shorter.replace(/\p{M}$/u, '') : shorter;
  return longer.startsWith(stem) && longer.length - stem.length <= MAX_ENDING_LENGTH;
}

/** Occasions join any ending, and other words, so a long name also matches by its stem. */
function listStemForms(name: string): string[] {
  const stem = name.replace(/ம்$|\p{M}$/u, '');
  const isDistinctive =
    !isLatin(name) && !name.endsWith('*') && stem.length >= MIN_OCCASION_STEM_LENGTH;
  return isDistinctive ? [...new Set([`${stem}*`, `${stem.replaceAll(' ', '')}*`])] : [];
}

function addVocabulary(lexicon: Lexicon, language: LanguageCode): void {
  const vocabulary = lexicon.vocabularies[language];
  const suffixes = toSuffixSet(vocabulary.suffixes);

  function addForms(section: Section, id: string, forms: string[], isInflected: boolean): void {
    for (const form of forms) {
      const isTransliteration =
        language !== 'en' && isLatin(form) && !LOOSE_SECTIONS.includes(section);
      const tag = {
        section,
        id,
        language,
        isName: isTransliteration || hasSameStem(form, forms[0] ?? ''),
      };
      const isAbbreviation = section === 'calendar' && form.length <= 3 && isLatin(form);
      lexicon.matcher.addForm(form, tag, isInflected && !isAbbreviation ? suffixes : undefined);
    }
  }

  function addSection(section: Section, entries: Partial<Record<string, string[]>>): void {
    for (const [id, forms = []] of Object.entries(entries)) {
      const isInflected =
        section === 'word'
          ? INFLECTED_CLASSES.includes(id)
          : !['number', 'color'].includes(section);
      addForms(section, id, forms, isInflected);
    }
  }

  const { occasions, searchTerms, messages } = lexicon.content.languageFiles[language];
  for (const [id, name] of Object.entries(occasions)) {
    const forms = [name, ...(vocabulary.occasions[id] ?? [])];
    addForms('occasion', id, [...forms, ...forms.flatMap(listStemForms)], true);
    const greeting = messages[`${id}-greeting`]?.headline.replaceAll('\n', ' ');
    for (const hint of [searchTerms[id] ?? [], greeting ?? []].flat()) {
      const tag = { section: 'occasion', id, language, isName: false } as const;
      lexicon.hintMatcher.addForm(hint, tag, isLatin(hint) ? undefined : suffixes);
    }
  }

  addSection('topic', vocabulary.topics);
  addSection('word', vocabulary.words);
  addSection('calendar', vocabulary.calendar);
  addSection('unit', vocabulary.units);
  addSection('number', vocabulary.numbers);
  addSection('color', vocabulary.colors);
  addSection('style', vocabulary.styles);
  addSection('language', vocabulary.languages);
  for (const [kind, terms] of Object.entries(lexicon.terms)) {
    for (const id of Object.keys(terms)) {
      addForms(kind as TermKind, id, vocabulary.terms[id] ?? [], true);
    }
  }

  const spellings = Object.entries(vocabulary.spellings).flatMap(([spelling, forms]) =>
    forms.map((form) => [toWordKey(form), spelling] as const),
  );
  lexicon.spellings.set(language, new Map(spellings));
}

const lexiconsByContent = new WeakMap<Content, Lexicon>();

/** Reads content/generation/ on the first call for `content`. */
export function getLexicon(content: Content): Lexicon {
  const cachedLexicon = lexiconsByContent.get(content);
  if (cachedLexicon) {
    return cachedLexicon;
  }
  const lexicon: Lexicon = {
    ...loadGenerationData(),
    content,
    matcher: createPhraseMatcher(),
    hintMatcher: createPhraseMatcher(),
    spellings: new Map(),
  };
  LANGUAGE_CODES.forEach((language) => addVocabulary(lexicon, language));
  lexicon.spellings
    .get('en')
    ?.forEach((spelling, key) => lexicon.matcher.addAbbreviation(key, toWordKey(spelling)));
  lexiconsByContent.set(content, lexicon);
  return lexicon;
}
