import { LANGUAGE_CODES, type LanguageCode } from '@toran/design';
import { interpretPrompt, type Interpretation } from '../interpretation/interpretPrompt';
import { readTokens } from '../interpretation/readTokens';
import { scanTokens } from '../interpretation/scanTokens';
import { hasClass, hasId, hasTag, joinTokens, type Token } from '../interpretation/tokens';
import type { Knowledge } from './knowledge';
import { CUES, type Cue } from './phrasebook';

export type Message = {
  /** The message without the words that address the Assistant. */
  prompt: string;
  interpretation: Interpretation;
  /** Tagged by the generator's vocabulary. */
  tokens: Token[];
  /** Tagged by the Assistant's cues. */
  cueTokens: Token[];
  cues: Cue[];
  /** The language that the message asks for: "in Hindi". */
  requestedLanguage: LanguageCode | undefined;
};

const INSTRUCTION_CUES: Cue[] = ['filler', 'hello', 'shorter', 'longer', 'lively', 'polite'];

/** The name in "Punjabi thali" or "Tamil New Year" describes the next word. */
function findRequestedLanguage(tokens: Token[], cueTokens: Token[]): LanguageCode | undefined {
  const adjectiveKeys = tokens.flatMap((token, index) => {
    const isTerm = hasTag(token, 'product', 'occasion', 'role', 'event');
    const isBeforeTerm = hasTag(tokens[index + 1], 'product', 'role', 'event');
    return isTerm || (isBeforeTerm && !token.key.includes(' ')) ? token.key.split(' ') : [];
  });
  const nameToken = [...tokens, ...cueTokens].findLast(
    (token) => hasTag(token, 'language') && !adjectiveKeys.includes(token.key),
  );
  return LANGUAGE_CODES.find((language) => hasId(nameToken, 'language', [language]));
}

export function readMessage(
  { lexicon, cueMatcher }: Knowledge,
  text: string,
  posterLanguage: LanguageCode,
): Message {
  const cueTokens = cueMatcher.tagTokens(scanTokens(text));
  const tokens = readTokens(lexicon, text);
  const promptTokens = cueTokens.filter((token) => !hasId(token, 'word', INSTRUCTION_CUES));
  // On its own, the Bengali for "Punjabi" is the language and not the garment.
  const isLanguageName = promptTokens.length === 1 && hasTag(promptTokens[0], 'language');
  const prompt = isLanguageName ? '' : joinTokens(promptTokens);
  // A percentage on its own is a discount: "make it 20%".
  const isBarePercentage = /^[\d.]+ ?%\P{L}*$/u.test(prompt);
  return {
    prompt,
    interpretation: interpretPrompt(
      lexicon,
      isBarePercentage ? prompt.replace('%', '% off') : prompt,
      posterLanguage,
    ),
    tokens,
    cueTokens,
    cues: CUES.filter((cue) => cueTokens.some((token) => hasId(token, 'word', [cue]))),
    requestedLanguage: findRequestedLanguage(isLanguageName ? [] : tokens, cueTokens),
  };
}

export function hasCue(message: Message, ...cues: Cue[]): boolean {
  return cues.some((cue) => message.cues.includes(cue));
}

export function hasFigure({ offers, deals, conditions }: Interpretation): boolean {
  return offers.length > 0 || deals.length > 0 || conditions.length > 0;
}

/** True for "free coffee with every dosa", an offer without a figure. */
export function isFreeOffer({ subject, remarks, productIds }: Interpretation): boolean {
  return (
    productIds.length > 0 && [subject, ...remarks].flat().some((word) => hasClass(word, 'free'))
  );
}
