import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import { loadContent } from '../../catalog/content/loadContent';
import { getLexicon, type Lexicon } from '../interpretation/lexicon';
import { createPhraseMatcher, type PhraseMatcher } from '../interpretation/phraseMatcher';
import { isLatin, toSuffixSet } from '../interpretation/wordIndex';
import {
  loadCategoryProfiles,
  loadPhrasebooks,
  type CategoryProfile,
  type Phrasebook,
} from './phrasebook';

/** The data that replies are written from. */
export type Knowledge = {
  lexicon: Lexicon;
  phrasebooks: Record<LanguageCode, Phrasebook>;
  categoryProfiles: Partial<Record<string, CategoryProfile>>;
  /** Tags cues in the section `word`, and the names of languages in the section `language`. */
  cueMatcher: PhraseMatcher;
};

export function getLanguageName(language: LanguageCode, displayLanguage: LanguageCode): string {
  return new Intl.DisplayNames(displayLanguage, { type: 'language' }).of(language) ?? language;
}

/** A case ending may replace the final virama or nasal of a name: "தமிழ்" becomes "தமிழில்". */
function toInflectableForm(name: string): string {
  return isLatin(name) ? name : `${name.replace(/ம்$|[்്್్ం]$/u, '')}*`;
}

function addCues({ lexicon, phrasebooks, cueMatcher }: Knowledge, language: LanguageCode): void {
  const { cues, chips } = phrasebooks[language];
  const suffixes = toSuffixSet(lexicon.vocabularies[language].suffixes);
  const { language: languageChip, ...cueChips } = chips;
  const chipEntries = Object.entries(cueChips).map(([id, chip]) => [id, [chip]] as const);
  for (const [id, forms] of [...Object.entries(cues), ...chipEntries]) {
    for (const form of forms) {
      cueMatcher.addForm(form, { section: 'word', id, language, isName: false }, suffixes);
    }
  }
  for (const id of LANGUAGE_CODES) {
    const tag = { section: 'language', id, language, isName: true } as const;
    const name = getLanguageName(id, language);
    cueMatcher.addForm(toInflectableForm(name), tag, suffixes);
    cueMatcher.addForm(languageChip.replace('{language}', name), tag);
  }
}

function loadKnowledge(): Knowledge {
  const knowledge = {
    lexicon: getLexicon(loadContent()),
    phrasebooks: loadPhrasebooks(),
    categoryProfiles: loadCategoryProfiles(),
    cueMatcher: createPhraseMatcher(),
  };
  LANGUAGE_CODES.forEach((language) => addCues(knowledge, language));
  return knowledge;
}

let cachedKnowledge: Knowledge | undefined;

/** Reads the data files on the first call. */
export function getKnowledge(): Knowledge {
  cachedKnowledge ??= loadKnowledge();
  return cachedKnowledge;
}
