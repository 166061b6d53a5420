import type { Size } from '@toran/design';
import type { ReactNode } from 'react';

import { Touchable } from '../../components/controls/Touchable';
import { ThumbnailOutline } from '../../components/poster/ThumbnailOutline';
import { DurationBadge } from '../../components/video/DurationBadge';

/** Every tile is 4:5, the aspect of most posters. */
export const TILE_ASPECT_RATIO = 4 / 5;
const TILE_PADDING = 10;

/** A 4:5 picture fills its tile. Any other is shown whole, inside a margin. */
export function getPictureBounds(picture: Size, tileWidth: number): Size {
  const margin = picture.width / picture.height === TILE_ASPECT_RATIO ? 0 : 2 * TILE_PADDING;
  return { width: tileWidth - margin, height: tileWidth / TILE_ASPECT_RATIO - margin };
}

type CardTileProps = {
  label: string;
  /** Null for a poster. */
  durationSec: number | null;
  onPress: () => void;
  children: ReactNode;
};

export function CardTile({ label, durationSec, onPress, children }: CardTileProps) {
  return (
    <Touchable
      aria-label={label}
      className="items-center justify-center overflow-hidden rounded-thumbnail bg-editorBackground"
      style={{ aspectRatio: TILE_ASPECT_RATIO }}
      onPress={onPress}
    >
      {children}
      <ThumbnailOutline />
      {durationSec !== null && <DurationBadge durationSec={durationSec} />}
    </Touchable>
  );
}
