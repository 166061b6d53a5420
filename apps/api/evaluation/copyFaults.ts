// Shares no code with the interpreter, so that a fault in one cannot hide itself in the other.
import type { Layer, TextLayer, TextRole } from '@toran/design';
import type { LabelledPrompt } from './labelledPrompts';

type PosterText = Pick<TextLayer, 'role' | 'text'>;

const TOKEN_PATTERN = /\d+(?:[:.]\d+)*|[\p{L}\p{M}]+/gu;
const FIRST_INDIC_CODE_POINT = 0x900;
const FIGURE_ROLES: TextRole[] = ['price', 'discount', 'date'];

/** Zero is at offset 6 of a 16-character row in the Indic scripts, and at offset 0 in the others. */
function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String((codePoint % 16) - (codePoint >= FIRST_INDIC_CODE_POINT ? 6 : 0));
}

function listTokens(text: string): string[] {
  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/(?<=\d),(?=(\d\d,)*\d{3}\b)/g, '');
  return normalizedText.match(TOKEN_PATTERN) ?? [];
}

function hasPhrase(texts: PosterText[], phrase: string): boolean {
  const joinTokens = (text: string): string => ` ${listTokens(text).join(' ')} `;
  return texts.some(({ text }) => joinTokens(text).includes(joinTokens(phrase)));
}

/** A headline in two colours has a layer for each part, but reads as one text. */
export function listPosterTexts(layers: Layer[]): PosterText[] {
  const texts = layers.filter((layer) => layer.kind === 'text');
  const headlineParts = texts
    .filter(({ role }) => role === 'headline')
    .sort((first, second) => first.y - second.y);
  return [
    { role: 'headline', text: headlineParts.map(({ text }) => text).join(' ') },
    ...texts.filter(({ role }) => role !== 'headline'),
  ];
}

/** Returns each way in which the `texts` of one poster depart from the labels of its prompt. */
export function listCopyFaults(labels: LabelledPrompt, texts: PosterText[]): string[] {
  function listMissing(facts: string[], role?: TextRole): string[] {
    const candidates = texts.filter((text) => !role || text.role === role);
    return facts
      .filter((fact) => !hasPhrase(candidates, fact))
      .map((fact) => `no ${role ?? 'text'} layer has "${fact}"`);
  }

  return [
    ...listMissing(labels.expectedFacts),
    ...listMissing(labels.expectedPrices, 'price'),
    ...listMissing(labels.expectedDiscounts, 'discount'),
    ...labels.designInstructions
      .filter((instruction) => hasPhrase(texts, instruction))
      .map((instruction) => `a layer has the instruction "${instruction}"`),
    ...(hasPhrase(texts, labels.prompt) ? ['a layer is the pasted prompt'] : []),
  ];
}

/** Returns the numbers in prices, discounts and dates that `prompt` does not have in digits. */
export function listAddedNumbers(prompt: string, texts: PosterText[]): string[] {
  const promptTokens = listTokens(prompt);
  return texts
    .filter(({ role }) => FIGURE_ROLES.includes(role))
    .flatMap(({ text }) => listTokens(text))
    .filter((token) => /^\d/.test(token) && !promptTokens.includes(token));
}
