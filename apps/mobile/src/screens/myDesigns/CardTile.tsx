import type { Size } from '@toran/design';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/controls/Icon';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { ThumbnailOutline } from '../../components/poster/ThumbnailOutline';
import { formatTime } from '../../components/video/formatTime';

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
      {durationSec !== null && (
        <View className="absolute bottom-2 left-2 min-h-6 flex-row items-center gap-1 rounded-full border border-textInverse/25 bg-textPrimary pl-[7px] pr-[9px]">
          <Icon name="play-solid" size={12} color="textInverse" />
          <Text variant="label" color="textInverse" style={{ fontSize: 12 }}>
            {formatTime(durationSec)}
          </Text>
        </View>
      )}
    </Touchable>
  );
}
