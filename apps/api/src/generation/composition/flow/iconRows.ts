import { ICON_PATHS, ICON_SIZE } from '../../../catalog/composition/eventItems';
import type { TextStyle } from '../../../catalog/composition/fitText';
import { createPath, convertToOutline } from '../../../catalog/composition/shapes';
import type { Block, Column } from '../../../catalog/composition/stack';
import { measureCopyWidth } from '../../../catalog/content/copyLimits';
import { containsPhoneNumber } from '../copyFields';
import { createTextCell, flowCells, joinCells, type Cell } from './cells';
import type { FlowInput } from './flowLayout';
import { scaleGap, scaleSmallText } from './sizes';

type IconRow = Pick<TextStyle, 'id' | 'role'> & {
  text: string;
  icon: keyof typeof PATHS | null;
  isStrong?: boolean;
};

const PATHS = {
  ...ICON_PATHS,
  phone: 'M9 6H16L20 15L15 19Q18 26 25 29L29 24L38 28V35Q38 38 34 38Q8 36 6 10Q6 6 9 6Z',
  check: 'M5 22A17 17 0 0 1 39 22A17 17 0 0 1 5 22ZM14 22L20 28L30 17',
  note: 'M22 10Q24 20 34 22Q24 24 22 34Q20 24 10 22Q20 20 22 10Z',
};
const ICON_GAP = 12;
/** In em: a longer note is a paragraph without an icon. */
const MAX_BULLETED_WIDTH = 45;

function createIconCell(input: FlowInput, row: IconRow, column: Column): Cell {
  const { fonts, palette } = input;
  const { id, role, text, icon, isStrong } = row;
  const fontSize = scaleSmallText(input, 40);
  const fontId = isStrong ? fonts.strong : fonts.body;
  const style = { id, role, fontId, fontSize, color: palette.body };
  if (!icon) {
    return createTextCell(text, style, column.width, column.alignment);
  }
  const size = Math.max(28, fontSize * 1.1);
  const unitBox = { x: 0, y: 0, width: ICON_SIZE, height: ICON_SIZE };
  const shape = createPath(`${id}-icon`, unitBox, PATHS[icon], palette.highlight);
  const painted = icon === 'note' ? shape : convertToOutline(shape, palette.highlight, 3.5);
  const iconCell = {
    width: size,
    height: size,
    layers: [{ ...painted, width: size, height: size }],
  };
  return joinCells(
    [iconCell, createTextCell(text, style, column.width - size - ICON_GAP)],
    ICON_GAP,
  );
}

function flowRows(input: FlowInput, rows: IconRow[], column: Column): Block {
  const cells = rows.map((row) => createIconCell(input, row, column));
  // In a left-aligned column, a list with ragged rows is hard to scan.
  const isList = column.alignment === 'left' && input.heroScale > 0 && column.width < 700;
  return flowCells(cells, column, {
    x: isList ? column.width : 36,
    y: scaleGap(input, isList ? 26 : 18),
  });
}

export function createCheckList(input: FlowInput, column: Column): Block {
  const rows = input.copy.items.map((text, index): IconRow => ({
    id: `item-${index + 1}`,
    role: 'listItem',
    text,
    icon: 'check',
  }));
  return flowRows(input, rows, column);
}

function createNoteRow(text: string, index: number): IconRow {
  const row = { id: `note-${index + 1}`, role: 'note', text } as const;
  if (measureCopyWidth(text) > MAX_BULLETED_WIDTH) {
    return { ...row, icon: null };
  }
  return containsPhoneNumber(text)
    ? { ...row, icon: 'phone', isStrong: true }
    : { ...row, icon: 'note' };
}

/** The notes, the date, the venue and last any phone number, each after its icon. */
export function createFactRows(input: FlowInput, column: Column): Block {
  const { date, venue, notes } = input.copy;
  const noteRows = notes.map(createNoteRow);
  const rows: IconRow[] = [
    ...noteRows.filter(({ icon }) => icon !== 'phone'),
    ...(date
      ? [{ id: 'date', role: 'date', text: date, icon: 'date', isStrong: true } as const]
      : []),
    ...(venue ? [{ id: 'venue', role: 'note', text: venue, icon: 'venue' } as const] : []),
    ...noteRows.filter(({ icon }) => icon === 'phone'),
  ];
  return flowRows(input, rows, column);
}
