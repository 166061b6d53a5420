import { createImageLayer, type Box, type ImageLayer, type Layer } from '@toran/design';
import type { Artwork } from '../content/artworkManifest';
import type { ArtworkSlot } from '../content/schemas';
import { requireArtwork, type LayoutInput } from './layout';
import { getCenteredBox } from './page';
import type { Point } from './shapes';

/** An image layer, with the boxes of its artwork in canvas coordinates. */
type PlacedArtwork = { layer: ImageLayer; subjectBox: Box; textZone: Box };

const CENTER: Point = { x: 0.5, y: 0.5 };
export const BOTTOM_CENTER: Point = { x: 0.5, y: 1 };
const MAX_HEADER_CLEARANCE = 150;
const MAX_SHORT_HEADER_HEIGHT = 420;

export function getSubjectBox({ subjectBox, width, height }: Artwork): Box {
  return subjectBox ?? { x: 0, y: 0, width, height };
}

/** Only the hero and the photo can be selected and replaced. */
export function createArtworkLayer(slot: ArtworkSlot, artwork: Artwork, box: Box): ImageLayer {
  const isReplaceable = slot === 'hero' || slot === 'photo';
  const lockedRole = slot === 'backdrop' ? 'background' : 'ornament';
  return createImageLayer({
    id: slot,
    ...box,
    role: isReplaceable ? slot : lockedRole,
    source: { kind: 'artwork', artworkId: artwork.id },
    isLocked: !isReplaceable,
  });
}

/** Scales the subject in `slot` to fit `area`. `anchor` (0 to 1) positions it in the spare room. */
export function placeArtwork(
  input: LayoutInput,
  slot: ArtworkSlot,
  area: Box,
  anchor: Point = CENTER,
): PlacedArtwork {
  const artwork = requireArtwork(input, slot);
  const subject = getSubjectBox(artwork);
  const scale = Math.min(area.width / subject.width, area.height / subject.height);
  const left = area.x + (area.width - subject.width * scale) * anchor.x - subject.x * scale;
  const top = area.y + (area.height - subject.height * scale) * anchor.y - subject.y * scale;

  function transformBox({ x, y, width, height }: Box): Box {
    return {
      x: left + x * scale,
      y: top + y * scale,
      width: width * scale,
      height: height * scale,
    };
  }

  const fileBox = transformBox({ x: 0, y: 0, width: artwork.width, height: artwork.height });
  return {
    layer: createArtworkLayer(slot, artwork, fileBox),
    subjectBox: transformBox(subject),
    textZone: transformBox(artwork.textZone ?? subject),
  };
}

/** Like `placeArtwork`, but returns no layer if `slot` is empty. */
export function placeOptionalArtwork(
  input: LayoutInput,
  slot: ArtworkSlot,
  area: Box,
  anchor: Point = CENTER,
): ImageLayer[] {
  return input.artwork[slot] ? [placeArtwork(input, slot, area, anchor).layer] : [];
}

/** Places full-width artwork so that its subject stands on `groundY`. */
export function placeOnGround(input: LayoutInput, slot: ArtworkSlot, groundY: number): Layer[] {
  const { width, height } = input.page;
  return placeOptionalArtwork(
    input,
    slot,
    { x: 0, y: groundY - height, width, height },
    BOTTOM_CENTER,
  );
}

export function placeHeader(input: LayoutInput): Layer[] {
  const { width, height } = input.page;
  return placeOptionalArtwork(input, 'header', { x: 0, y: 0, width, height }, { x: 0.5, y: 0 });
}

/** Returns the centred box from below the header to `bottom`, between any parts that hang low. */
export function getBoxBelowHeader({ page, artwork: { header } }: LayoutInput, bottom: number): Box {
  if (!header) {
    return getCenteredBox(920, page.textTop + 20, bottom);
  }
  const top = Math.max(page.textTop, Math.min(header.height + 10, MAX_HEADER_CLEARANCE));
  return getCenteredBox(header.height > MAX_SHORT_HEADER_HEIGHT ? 640 : 840, top, bottom);
}

/** Stands the flank in the bottom left corner of `area`, and its mirror image opposite. */
export function placeFlanks(input: LayoutInput, area: Box): Layer[] {
  return placeOptionalArtwork(input, 'flank', area, { x: 0, y: 1 }).flatMap((left) => [
    left,
    { ...left, id: 'flank-mirrored', x: input.page.width - left.x - left.width, isMirrored: true },
  ]);
}
