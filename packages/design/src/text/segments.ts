import { hasGlyphs } from './fontCoverage';
import { EMOJI_FONT_ID, type FontId, type RunFontId } from './fonts';
import { getFontForScript, NOTO_FONT_IDS, SCRIPT_FONTS, SYMBOL_FONT_IDS } from './scriptFonts';
import { detectScript, type Script } from './scripts';

export type TextDirection = 'ltr' | 'rtl';

/** A part of one word that has a single font and direction. */
export type TextSegment = { text: string; fontId: RunFontId; direction: TextDirection };

type CharacterGroup = { text: string; script: Script | null; isDigit: boolean };

type DirectedGroup = CharacterGroup & { direction: TextDirection };

/** A flag, or a character with its marks, skin tone, emoji tags and joined pictographs. */
const CLUSTER_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\u200d\p{Extended_Pictographic}|\u200c|\u200d|\p{M}|\p{Emoji_Modifier}|[\u{e0020}-\u{e007f}])*/gu;
const EMOJI_PATTERN = /\p{Emoji_Presentation}|\ufe0f|\u20e3/u;
const DIGIT_PATTERN = /^\p{Nd}/u;
const ARABIC_PUNCTUATION_PATTERN = /[،؛؟۔]/u;
/** A number or a Latin address, with the punctuation that belongs to it. */
const LTR_SPAN_PATTERN = /([+₹]?[\p{Nd}a-zA-Z](?:[-.,:/@_\u00a0]*[\p{Nd}a-zA-Z]|\p{M})*%?)/u;

/** Keeps consecutive letters of one script together, because splitting them breaks conjuncts. */
function groupCharacters(word: string): CharacterGroup[] {
  const groups: CharacterGroup[] = [];
  for (const cluster of word.match(CLUSTER_PATTERN) ?? []) {
    const script = detectScript(cluster);
    const isDigit = DIGIT_PATTERN.test(cluster);
    const previous = groups.at(-1);
    if (script !== null && previous?.script === script && previous.isDigit === isDigit) {
      previous.text += cluster;
    } else {
      groups.push({ text: cluster, script, isDigit });
    }
  }
  return groups;
}

function selectFont(group: CharacterGroup, layerFontId: FontId, wordFontId: FontId): RunFontId {
  if (group.script === null && EMOJI_PATTERN.test(group.text)) {
    return EMOJI_FONT_ID;
  }
  const candidates = group.script
    ? [getFontForScript(layerFontId, group.script), SCRIPT_FONTS[group.script].noto]
    : [wordFontId, layerFontId, SCRIPT_FONTS.latin.noto, ...SYMBOL_FONT_IDS, ...NOTO_FONT_IDS];
  return candidates.find((fontId) => hasGlyphs(fontId, group.text)) ?? EMOJI_FONT_ID;
}

function selectDirection(group: CharacterGroup, wordDirection: TextDirection): TextDirection {
  if (group.isDigit) {
    return 'ltr';
  }
  if (group.script === 'arabic' || ARABIC_PUNCTUATION_PATTERN.test(group.text)) {
    return 'rtl';
  }
  return group.script === null ? wordDirection : 'ltr';
}

/** Returns the direction of the first letter in `text`. */
export function detectDirection(text: string): TextDirection {
  return detectScript(text.match(/\p{L}/u)?.[0] ?? '') === 'arabic' ? 'rtl' : 'ltr';
}

/** In an Urdu word, the separators of a number must not take the word's direction. */
function listDirectedGroups(word: string, wordDirection: TextDirection): DirectedGroup[] {
  // `split` puts each match at an odd index.
  const parts = wordDirection === 'rtl' ? word.split(LTR_SPAN_PATTERN) : [word];
  return parts.flatMap((part, index) =>
    groupCharacters(part).map((group) => ({
      ...group,
      direction: index % 2 === 1 ? 'ltr' : selectDirection(group, wordDirection),
    })),
  );
}

/** Splits `word` by font and direction, in reading order. */
export function segmentWord(
  word: string,
  layerFontId: FontId,
  paragraphDirection: TextDirection,
): TextSegment[] {
  const wordFontId = getFontForScript(layerFontId, detectScript(word));
  const wordDirection = /[\p{L}\p{Nd}]/u.test(word) ? detectDirection(word) : paragraphDirection;
  const segments: TextSegment[] = [];
  for (const { direction, ...group } of listDirectedGroups(word, wordDirection)) {
    const fontId = selectFont(group, layerFontId, wordFontId);
    const previous = segments.at(-1);
    if (previous?.fontId === fontId && previous.direction === direction) {
      previous.text += group.text;
    } else {
      segments.push({ text: group.text, fontId, direction });
    }
  }
  return segments;
}
