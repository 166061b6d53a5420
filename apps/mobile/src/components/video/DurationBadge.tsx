import { View } from 'react-native';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { formatTime } from './formatTime';

type DurationBadgeProps = { durationSec: number };

/** Sits in the bottom right corner of its parent, clear of a headline and of the brand's name. */
export function DurationBadge({ durationSec }: DurationBadgeProps) {
  return (
    <View className="absolute bottom-1.5 right-1.5 min-h-6 flex-row items-center gap-1 rounded-full border border-textInverse/25 bg-textPrimary pl-[7px] pr-[9px]">
      <Icon name="play-solid" size={12} color="textInverse" />
      <Text variant="label" color="textInverse" style={{ fontSize: 12 }}>
        {formatTime(durationSec)}
      </Text>
    </View>
  );
}
