import type { Block, Column } from '../../../catalog/composition/stack';
import { createParagraph, flowCells, stackBlocks } from './cells';
import type { FlowInput } from './flowLayout';
import { createCheckList, createFactRows } from './iconRows';
import { createPriceTable } from './itemTable';
import { createExtraOffers, createOffer, createPillCell } from './offers';
import { scaleGap, scaleSmallText } from './sizes';

function createBody(input: FlowInput, column: Column): Block | null {
  const { copy, fonts, palette } = input;
  const style = { id: 'body', role: 'body', fontId: fonts.body, color: palette.body } as const;
  return createParagraph(copy.body, { ...style, fontSize: scaleSmallText(input, 42) }, column);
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
    createBody(input, column),
    createExtraOffers(input, column),
    hasPrices ? createPriceTable(input, column) : createCheckList(input, column),
    createFactRows(input, column),
    createCallToAction(input, column),
  ];
  return stackBlocks(blocks, scaleGap(input, 32));
}
