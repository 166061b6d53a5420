import type { Layer } from '@toran/design';
import { createFittedLayer, fitText, type TextStyle } from './fitText';
import { getSquare } from './page';
import { createPath, convertToOutline } from './shapes';
import { alignInColumn, type StackItem } from './stack';
import type { TextInput } from './textItems';

export const ICON_SIZE = 44;
const ICON_INSET = ICON_SIZE + 16;
export const ICON_PATHS = {
  date: 'M6 9H38V39H6ZM6 18H38M14 4V12M30 4V12M14 26H16M21 26H23M28 26H30M14 32H16M21 32H23',
  venue: 'M22 41Q8 28 8 18A14 14 0 0 1 36 18Q36 28 22 41ZM17 18A5 5 0 0 1 27 18A5 5 0 0 1 17 18Z',
};

function createIconRow(
  { copy, palette }: TextInput,
  field: keyof typeof ICON_PATHS,
  style: Omit<TextStyle, 'id'>,
  gap: number,
): StackItem | null {
  const text = copy[field];
  if (!text) {
    return null;
  }
  return {
    gap,
    createBlock: (column, scale) => {
      const fontSize = style.fontSize * Math.sqrt(scale);
      const rowStyle = { ...style, id: field, fontSize, maxLineCount: 2 };
      const fitted = fitText(text, rowStyle, column.width - ICON_INSET);
      const height = Math.max(ICON_SIZE, fitted.glyphBox.height);
      const x = alignInColumn(column, ICON_INSET + fitted.width);
      const iconBox = getSquare(x + ICON_SIZE / 2, height / 2, ICON_SIZE);
      const icon = createPath(`${field}-icon`, iconBox, ICON_PATHS[field], palette.accent);
      const y = (height - fitted.glyphBox.height) / 2 - fitted.glyphBox.y;
      const textBox = { x: x + ICON_INSET, y, width: fitted.width, height: fitted.height };
      const layers: Layer[] = [
        convertToOutline(icon, palette.highlight, 3.5),
        createFittedLayer(fitted, rowStyle, textBox, 'left'),
      ];
      return { height, layers };
    },
  };
}

/** The date and the venue, each after its icon. */
export function listEventItems(input: TextInput, fontSize: number): (StackItem | null)[] {
  const { fonts, palette } = input;
  const dateStyle = { role: 'date', fontId: fonts.strong, fontSize, color: palette.body } as const;
  const venueStyle = { role: 'note', fontId: fonts.body, fontSize: fontSize * 0.84 } as const;
  return [
    createIconRow(input, 'date', dateStyle, 36),
    createIconRow(input, 'venue', { ...dateStyle, ...venueStyle }, 20),
  ];
}
