import { detectScript, type FontId } from '@toran/design';
import { createPillItem } from '../composition/badges';
import { createRuleItem } from '../composition/ruleItem';
import type { StackItem } from '../composition/stack';
import {
  createHeadlineItem,
  createTextItem,
  listOfferItems,
  type TextInput,
} from '../composition/textItems';

/** The text of one kind of scene. Sizes are maxima, which a surface's text zone reduces. */
export type ListSceneItems = (input: TextInput) => (StackItem | null)[];

/** A calligraphic headline font is too slow to read in a sentence. */
function getSentenceFontId({ fonts }: TextInput): FontId {
  return fonts.headline === 'great-vibes' ? fonts.salutation : fonts.headline;
}

export function listFigureItems(input: TextInput): (StackItem | null)[] {
  return listOfferItems(input, { fontSize: 520, labelSize: 110 });
}

export function listSentenceItems(input: TextInput): (StackItem | null)[] {
  return [
    createTextItem(input.copy.body, {
      id: 'body',
      role: 'body',
      fontId: getSentenceFontId(input),
      fontSize: 132,
      color: input.palette.highlight,
      maxLineCount: 4,
      gap: 0,
    }),
    createRuleItem(input),
  ];
}

export function listDateItems(input: TextInput): (StackItem | null)[] {
  const { copy, fonts, palette } = input;
  const [day, ...timeParts] = copy.date?.split(/[,،] /) ?? [];
  // Three lines of Nastaliq would have to be small.
  const fontId = detectScript(day ?? '') === 'arabic' ? fonts.label : getSentenceFontId(input);
  const style = { role: 'date', fontId, maxLineCount: 2 } as const;
  return [
    createTextItem(day, { ...style, id: 'day', fontSize: 190, color: palette.highlight, gap: 0 }),
    createTextItem(timeParts.join(', '), {
      ...style,
      id: 'time',
      fontSize: 120,
      color: palette.headline,
      gap: 26,
    }),
    createRuleItem(input),
    createTextItem(copy.venue, {
      id: 'venue',
      role: 'subheadline',
      fontId: fonts.strong,
      fontSize: 84,
      color: palette.body,
      maxLineCount: 2,
      gap: 28,
    }),
  ];
}

export function listClosingItems(input: TextInput): (StackItem | null)[] {
  const { copy, fonts, palette } = input;
  return [
    createHeadlineItem(input, { fontSize: 210 }),
    createTextItem(copy.subheadline, {
      id: 'subheadline',
      role: 'subheadline',
      fontId: fonts.strong,
      fontSize: 76,
      color: palette.body,
      gap: 36,
    }),
    createPillItem(input, copy.callToAction, {
      role: 'callToAction',
      fontSize: 64,
      gap: 40,
      maxPadding: 56,
    }),
  ];
}
