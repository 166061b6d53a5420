import type { Box, Color, Layer, TextAlignment } from '@toran/design';
import type { LayoutInput } from '../../composition/layout';
import type { Page } from '../../composition/page';

/** The artwork of a scene, with one area of a solid `color` that takes any text. */
export type Surface = {
  layers: Layer[];
  color: Color;
  textZone: Box;
  alignment: TextAlignment;
  /** Degrees, about the centre of `textZone`. */
  textRotation?: number;
};

export type CreateSurface = (input: LayoutInput) => Surface;

/** Returns the y at `fraction` of the way from the top of the text area to the ground line. */
export function getPageY({ textTop, groundY }: Page, fraction: number): number {
  return textTop + (groundY - textTop) * fraction;
}
