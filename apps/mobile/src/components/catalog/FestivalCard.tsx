import { View } from 'react-native';

import type { UpcomingFestival } from '../../hooks/useOccasions';
import type { CalendarDate } from '../../i18n/dates';
import { colors, type ColorToken } from '../../theme/tokens';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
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

const ROW_THUMBNAIL_STYLE = { height: FESTIVAL_CARD_SIZE.minWidth / THUMBNAIL_ASPECT_RATIO };
const GRID_THUMBNAIL_STYLE = { aspectRatio: THUMBNAIL_ASPECT_RATIO };
const BACKDROP_BLUR_RADIUS = 12;

type FestivalCardProps = {
  occasion: UpcomingFestival;
  today: CalendarDate;
  /** Selects the tint, so that neighbouring cards differ. */
  index: number;
  /** In a grid, the card fills its cell and its text wraps. In a row, it widens to fit its text. */
  isInGrid: boolean;
  onPress: () => void;
};

export function FestivalCard({ occasion, today, index, isInGrid, onPress }: FestivalCardProps) {
  const tint = TINTS[index % TINTS.length] ?? TINTS[0];
  const name = occasion.name.en;
  const date = formatOccasionDate(occasion, today);
  return (
    <Touchable
      aria-label={`${name}, ${date}`}
      className="grow overflow-hidden rounded-input"
      style={{ ...FESTIVAL_CARD_SIZE, backgroundColor: colors[tint.fill] }}
      onPress={() => onPress()}
    >
      <View
        className="overflow-hidden bg-outline"
        style={isInGrid ? GRID_THUMBNAIL_STYLE : ROW_THUMBNAIL_STYLE}
      >
        {/* A blurred copy fills the sides of a card that is wider than its thumbnail. */}
        {!isInGrid && (
          <View className="absolute -inset-5">
            <PreviewImage url={occasion.thumbnailUrl} blurRadius={BACKDROP_BLUR_RADIUS} />
          </View>
        )}
        <PreviewImage url={occasion.thumbnailUrl} contentFit="contain" />
      </View>
      <View className="px-2.5 py-[7px]">
        <Text variant="label">{name}</Text>
        <Text variant="label" color={tint.text} style={{ fontSize: 12 }}>
          {date}
        </Text>
      </View>
    </Touchable>
  );
}
