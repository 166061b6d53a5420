import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

type ListRowProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  /** The current choice of a setting. */
  value?: string;
  hasChevron?: boolean;
};

export function ListRow(props: ListRowProps) {
  const { icon, label, onPress, isDestructive = false, value, hasChevron = false } = props;
  const color = isDestructive ? 'error' : 'textPrimary';
  return (
    <Touchable
      aria-label={value === undefined ? label : `${label}, ${value}`}
      className="min-h-14 flex-row items-center gap-3 bg-surface px-3.5 py-2"
      onPress={() => onPress()}
    >
      <View
        className={`size-9 items-center justify-center rounded-xl ${isDestructive ? 'bg-errorSubtle' : 'bg-surfaceInset'}`}
      >
        <Icon name={icon} size={20} color={color} />
      </View>
      <Text variant="field" color={color} className="flex-1">
        {label}
      </Text>
      {value !== undefined && (
        <Text variant="detail" color="textSecondary" className="max-w-[40%] text-right">
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="nav-arrow-right" size={18} color="textSecondary" />}
    </Touchable>
  );
}

type ListGroupProps = { children: ReactNode };

/** A card of `ListRow`s. Its background shows between them as dividers. */
export function ListGroup({ children }: ListGroupProps) {
  return (
    <View className="gap-px overflow-hidden rounded-container border border-outline bg-outline">
      {children}
    </View>
  );
}
