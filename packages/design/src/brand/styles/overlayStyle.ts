import type { Box, Layer } from '../../document/layers';
import type { OverlayContext } from '../overlayParts';

export type OverlayStyle = {
  /** The height of the footer with every field filled, without the bottom inset. */
  maxFooterHeight: number;
  /** The area at the top that the style can draw in, without the top inset. */
  headerBox?: Box;
  createLayers: (context: OverlayContext) => Layer[];
};
