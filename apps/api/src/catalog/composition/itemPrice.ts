import type { Box, Layer, TextAlignment } from '@toran/design';
import { createLabelLayer } from './fitText';
import type { TextInput } from './textItems';

type PriceOptions = { box: Box; fontSize: number; alignment: TextAlignment };

/** The price of the item at `index`, in the highlight colour. */
export function createItemPrice(
  { copy, palette }: TextInput,
  index: number,
  { box, fontSize, alignment }: PriceOptions,
): Layer[] {
  const price = copy.itemPrices[index];
  const id = `price-${index + 1}`;
  const style = { id, role: 'price', fontId: 'poppins-bold', color: palette.highlight } as const;
  return price ? [createLabelLayer(price, { ...style, fontSize }, box, alignment)] : [];
}
