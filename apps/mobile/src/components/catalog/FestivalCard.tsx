import { View } from 'react-native';

import type { UpcomingFestival } from '../../hooks/useOccasions';
import type { CalendarDate } from '../../i18n/dates';
import { getLocalName } from '../../i18n/names';
import { colors, type ColorToken } from '../../theme/tokens';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { ThumbnailOutline } from '../poster/ThumbnailOutline';
import { formatOccasionDate } from './occasionDates';
import { PreviewImage } from './PreviewImage';

type Tint = { fill: ColorToken; text: ColorToken };

const TINTS: [Tint, ...Tint[]] = [
  { fill: 'accentSubtle', text: 'accentText' },
  { fill: 'successSubtle', text: 'success' },
  { fill: 'secondarySubtle', text: 'secondary' },
  { fill: 'infoSubtle', text: 'info' },
];

export const THUMBNAIL_ASPECT_RATIO = 360 / 220;
export const FESTIVAL_CARD_SIZE = { minWidth: 110, minHeight: 118 };

const ROW_THUMBNAIL_HEIGHT = FESTIVAL_CARD_SIZE.minWidth / THUMBNAIL_ASPECT_RATIO;
const HORIZONTAL_SCALES = [-1, 1, -1];

type RowThumbnailProps = { url: string };

/** Mirrored copies continue the background at both sides, so a wide card crops nothing. */
function RowThumbnail({ url }: RowThumbnailProps) {
  return (
    <View className="bg-outline" style={{ height: ROW_THUMBNAIL_HEIGHT }}>
      <View className="absolute inset-0 flex-row justify-center">
        {HORIZONTAL_SCALES.map((scaleX, index) => (
          <View key={index} style={{ width: FESTIVAL_CARD_SIZE.minWidth, transform: [{ scaleX }] }}>
            <PreviewImage url={url} />
          </View>
        ))}
      </View>
    </View>
  );
}

type FestivalCardProps = {
  occasion: UpcomingFestival;
  today: CalendarDate;
  /** Selects the tint, so that neighbouring cards differ. */
  index: number;
  onPress: () => void;
};

export function FestivalCard({ occasion, today, index, onPress }: FestivalCardProps) {
  const tint = TINTS[index % TINTS.length] ?? TINTS[0];
  const name = getLocalName(occasion);
  const date = formatOccasionDate(occasion, today);
  return (
    <Touchable
      aria-label={`${name}, ${date}`}
      className="grow overflow-hidden rounded-thumbnail"
      style={{ ...FESTIVAL_CARD_SIZE, backgroundColor: colors[tint.fill] }}
      onPress={() => onPress()}
    >
      <RowThumbnail url={occasion.thumbnailUrl} />
      <View className="px-2.5 py-[7px]">
        <Text variant="label">{name}</Text>
        <Text variant="label" color={tint.text} style={{ fontSize: 12 }}>
          {date}
        </Text>
      </View>
      <ThumbnailOutline />
    </Touchable>
  );
}
