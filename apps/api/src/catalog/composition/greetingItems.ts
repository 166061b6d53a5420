import { fitText } from './fitText';
import { narrowColumn, type StackItem } from './stack';
import { createBodyItem, createHeadlineItem, createTextBlock, type TextInput } from './textItems';

type GreetingOptions = { fontSize: number; salutationWidth?: number; bodyWidth?: number };

/** A line beside the headline is at most this fraction of the headline's fitted size. */
const MAX_SECONDARY_RATIO = 0.62;

/** A line in the display font that stays smaller than the headline, however long that is. */
function createSecondaryItem(
  { copy, fonts, palette }: TextInput,
  role: 'eyebrow' | 'subheadline',
  { fontSize, maxWidth }: { fontSize: number; maxWidth?: number },
): StackItem | null {
  const text = copy[role];
  if (!text) {
    return null;
  }
  const style = { id: role, role, fontId: fonts.salutation, color: palette.eyebrow };
  const headlineStyle = { ...style, fontId: fonts.headline, fontSize: 1000 };
  return {
    gap: 22,
    createBlock: (column, scale) => {
      const headlineSizes = copy.headline
        .split('\n')
        .map((part) => fitText(part, headlineStyle, column.width).fontSize);
      const size = Math.min(fontSize * scale, Math.min(...headlineSizes) * MAX_SECONDARY_RATIO);
      return createTextBlock(text, { ...style, fontSize: size }, narrowColumn(column, maxWidth));
    },
  };
}

/** The eyebrow of a greeting. A single word is set larger than a phrase. */
export function createSalutationItem(
  input: TextInput,
  headlineSize: number,
  maxWidth: number,
): StackItem | null {
  const fontSize = headlineSize * (input.copy.eyebrow?.includes(' ') ? 0.32 : 0.46);
  return createSecondaryItem(input, 'eyebrow', { fontSize, maxWidth });
}

/** Limits `item` to `width`, which grows as the stack shrinks so that the item needs fewer lines. */
function limitWidth(item: StackItem | null, width: number): StackItem | null {
  return (
    item && {
      ...item,
      createBlock: (column, scale) => item.createBlock(narrowColumn(column, width / scale), scale),
    }
  );
}

/** The salutation, headline, closing words and wish of a greeting. */
export function listGreetingItems(
  input: TextInput,
  { fontSize, salutationWidth = 600, bodyWidth = 640 }: GreetingOptions,
): (StackItem | null)[] {
  return [
    createSalutationItem(input, fontSize, salutationWidth),
    createHeadlineItem(input, { fontSize, gap: 18 }),
    limitWidth(createSecondaryItem(input, 'subheadline', { fontSize: fontSize * 0.34 }), bodyWidth),
    limitWidth(createBodyItem(input), bodyWidth),
  ];
}
