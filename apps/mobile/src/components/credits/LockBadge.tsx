import { View } from 'react-native';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

type LockBadgeProps = { creditCost: number };

/** Sits in the top right corner of its parent, whose label must name the cost. */
export function LockBadge({ creditCost }: LockBadgeProps) {
  return (
    <View
      aria-hidden
      className="absolute right-2 top-2 min-h-6 flex-row items-center gap-1 rounded-full border border-textInverse/25 bg-textPrimary pl-[7px] pr-[9px]"
    >
      <Icon name="lock" size={13} color="accent" strokeWidth={2.4} />
      <Text variant="label" color="textInverse" style={{ fontSize: 12 }}>
        {creditCost}
      </Text>
    </View>
  );
}
