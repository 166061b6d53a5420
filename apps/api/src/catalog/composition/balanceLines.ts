import { FONT_METRICS, measureTextWidth, type FontId } from '@toran/design';
import { measureText } from '../../rendering/measureText';

type Word = { text: string; width: number };

type BalancedLines = { lines: string[]; width: number };

/**
 * Splits `words` into `lineCount` lines so that the widest line is as narrow as possible. `cache`
 * holds the results for the suffixes of `words`.
 */
export function balanceLines(
  words: Word[],
  lineCount: number,
  cache = new Map<string, BalancedLines>(),
): BalancedLines {
  if (lineCount === 1) {
    const width = words.reduce((total, word) => total + word.width, 0);
    return { lines: [words.map((word) => word.text).join(' ')], width };
  }
  let best: BalancedLines = { lines: [], width: Infinity };
  for (let wordCount = 1; wordCount <= words.length - lineCount + 1; wordCount++) {
    const first = balanceLines(words.slice(0, wordCount), 1);
    if (first.width >= best.width) {
      break;
    }
    const restKey = `${words.length - wordCount} ${lineCount - 1}`;
    const rest = cache.get(restKey) ?? balanceLines(words.slice(wordCount), lineCount - 1, cache);
    cache.set(restKey, rest);
    const width = Math.max(first.width, rest.width);
    if (width < best.width) {
      best = { lines: [...first.lines, ...rest.lines], width };
    }
  }
  return best;
}

/** Each width includes the space after the word, in em. A time such as "4 pm" is one word. */
export function measureWords(text: string, fontId: FontId): Word[] {
  return text.split(/[ \n]+(?![ap]m\b)/).map((word) => ({
    text: word,
    width: measureTextWidth(word, fontId, measureText) + FONT_METRICS[fontId].spaceWidth,
  }));
}
