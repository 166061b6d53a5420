import type { Block, Column } from '../../../catalog/composition/stack';
import { createFittedBlock } from '../../../catalog/composition/textItems';
import { createParagraph, flowCells, stackBlocks } from './cells';
import type { FlowInput } from './flowLayout';
import { createCheckList, createFactRows } from './iconRows';
import { createPriceTable } from './itemTable';
import { createExtraOffers, createOffer, createPillCell } from './offers';
import { scaleGap, scaleSmallText } from './sizes';
import { wrapText } from './wrapText';

/** In characters. */
const SHORT_MESSAGE_LENGTH = 90;

function createBody(input: FlowInput, column: Column): Block | null {
  const { copy, fonts, palette } = input;
  const style = { id: 'body', role: 'body', fontId: fonts.body, color: palette.body } as const;
  return createParagraph(copy.body, { ...style, fontSize: scaleSmallText(input, 42) }, column);
}

function createMessage(input: FlowInput, column: Column): Block {
  const { copy, fonts, palette } = input;
  const lines = copy.messageLines ?? [];
  const { length } = lines.map(({ text }) => text).join('');
  const fontSize = scaleSmallText(input, length <= SHORT_MESSAGE_LENGTH ? 54 : 46);
  const blocks = lines.map(({ role, text }, index) => {
    const id = `message-${index + 1}`;
    const style = { id, role, fontId: fonts.strong, fontSize, color: palette.body };
    return createFittedBlock(wrapText(text, style, column.width), style, column);
  });
  return stackBlocks(blocks, scaleGap(input, 24));
}

function createCallToAction(input: FlowInput, column: Column): Block | null {
  const text = input.copy.callToAction;
  const options = { id: 'call-to-action', role: 'callToAction', fontSize: 36 } as const;
  return text
    ? flowCells([createPillCell(input, text, column.width, options)], column, { x: 0, y: 0 })
    : null;
}

/** Everything below the heading. Its height is 0 if the copy has nothing else. */
export function createDetails(input: FlowInput, column: Column): Block {
  const hasPrices = input.copy.itemPrices.length > 0;
  const blocks = [
    createOffer(input, column),
    createMessage(input, column),
    createBody(input, column),
    createExtraOffers(input, column),
    hasPrices ? createPriceTable(input, column) : createCheckList(input, column),
    createFactRows(input, column),
    createCallToAction(input, column),
  ];
  return stackBlocks(blocks, scaleGap(input, 32));
}
