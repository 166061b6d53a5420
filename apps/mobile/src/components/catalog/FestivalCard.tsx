import { View } from 'react-native';

import type { OccasionWithTemplates } from '../../hooks/useOccasions';
import { formatUpcomingDate, type CalendarDate } from '../../i18n/dates';
import { colors, type ColorToken } from '../../theme/tokens';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { PreviewImage } from './PreviewImage';

type Tint = { fill: ColorToken; text: ColorToken };

const TINTS: [Tint, ...Tint[]] = [
  { fill: 'accentSubtle', text: 'accentText' },
  { fill: 'successSubtle', text: 'success' },
  { fill: 'secondarySubtle', text: 'secondary' },
  { fill: 'infoSubtle', text: 'info' },
];

/** The thumbnail is a whole poster. Its artwork lies in a band below the text. */
const ARTWORK_POSITION = { top: '86%', left: '50%' };
const MIN_POSTER_WIDTH = 140;

export const FESTIVAL_CARD_SIZE = { minWidth: 110, minHeight: 118 };

type FestivalCardProps = {
  occasion: OccasionWithTemplates;
  today: CalendarDate;
  /** Selects the tint, so that neighbouring cards differ. */
  index: number;
  onPress: () => void;
};

/** Widens to fit a long name. */
export function FestivalCard({ occasion, today, index, onPress }: FestivalCardProps) {
  const tint = TINTS[index % TINTS.length] ?? TINTS[0];
  const name = occasion.name.en;
  const date = formatUpcomingDate(occasion.date, today);
  return (
    <Touchable
      aria-label={`${name}, ${date}`}
      className="overflow-hidden rounded-input"
      style={{ ...FESTIVAL_CARD_SIZE, backgroundColor: colors[tint.fill] }}
      onPress={() => onPress()}
    >
      <View className="h-[69px] items-center bg-outline">
        <View className="absolute size-full" style={{ minWidth: MIN_POSTER_WIDTH }}>
          <PreviewImage url={occasion.thumbnailUrl} contentPosition={ARTWORK_POSITION} />
        </View>
      </View>
      <View className="px-2.5 pb-1.5 pt-[7px]">
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="label" color={tint.text} numberOfLines={1} style={{ fontSize: 12 }}>
          {date}
        </Text>
      </View>
    </Touchable>
  );
}
