import { View } from 'react-native';

import { Icon } from '../controls/Icon';

type CheckMarkProps = { size: number; className?: string };

export function CheckMark({ size, className = '' }: CheckMarkProps) {
  return (
    <View
      className={`items-center justify-center rounded-full bg-accent ${className}`}
      style={{ width: size, height: size }}
    >
      <Icon name="check" size={size * 0.7} strokeWidth={2.4} />
    </View>
  );
}
