import { View } from 'react-native';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { formatTime } from './formatTime';

type DurationBadgeProps = { durationSec: number };

/** Sits in the top left corner of its parent, clear of the brand. The parent's label must name the duration. */
export function DurationBadge({ durationSec }: DurationBadgeProps) {
  return (
    <View
      aria-hidden
      className="absolute left-2 top-2 min-h-6 flex-row items-center gap-1 rounded-full border border-textInverse/25 bg-textPrimary pl-[7px] pr-[9px]"
    >
      <Icon name="play-solid" size={12} color="textInverse" />
      <Text variant="label" color="textInverse" style={{ fontSize: 12 }}>
        {formatTime(durationSec)}
      </Text>
    </View>
  );
}
