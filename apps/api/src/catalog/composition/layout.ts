import type { BrandOverlayStyle, Layer } from '@toran/design';
import type { Artwork } from '../content/artworkManifest';
import type { ArtworkSet, ArtworkSlot, Copy, CopyField, Palette } from '../content/schemas';
import type { Page } from './page';
import type { PosterFonts } from './typefaces';

export type LayoutInput<TCopy extends Copy = Copy> = {
  page: Page;
  artwork: Partial<Record<ArtworkSlot, Artwork>>;
  options: Pick<ArtworkSet, 'backingShape' | 'hasRays' | 'heroOverflow' | 'textRotation'>;
  palette: Palette;
  /** The colours of text inside the frame; `palette` if there is no frame. */
  framePalette: Palette;
  fonts: PosterFonts;
  copy: TCopy;
  /** Multiplies the size of an eyebrow in capitals. Absent means 1. */
  eyebrowScale?: number;
};

export type BaseLayout<TCopy extends Copy = Copy> = {
  brandStyle: BrandOverlayStyle;
  /** Arranges left to right: the composer mirrors the result for right-to-left languages. */
  createLayers: (input: LayoutInput<TCopy>) => Layer[];
};

export type Layout = BaseLayout & {
  /** Besides the headline: the fields that the layout needs, and the others that it can show. */
  requiredFields: CopyField[];
  optionalFields: CopyField[];
};

export function requireArtwork({ artwork }: LayoutInput, slot: ArtworkSlot): Artwork {
  const slotArtwork = artwork[slot];
  if (!slotArtwork) {
    throw new Error(`The layout requires artwork in slot "${slot}"`);
  }
  return slotArtwork;
}
