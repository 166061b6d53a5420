import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Icon, type IconName } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { colors } from '../../../theme/tokens';

type RowProps = { children: ReactNode };

type PanelHeadingProps = { title: string; children?: ReactNode };

export function PanelHeading({ title, children }: PanelHeadingProps) {
  return (
    <View className="h-touch flex-row items-center pl-screenInset pr-1">
      <Text role="heading" variant="action" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

/** The choices of the active tool, which scroll sideways. */
export function OptionRow({ children }: RowProps) {
  return (
    <View className="h-14">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row items-start gap-2 px-4 pt-0.5">{children}</View>
      </ScrollView>
    </View>
  );
}

export function SliderRow({ children }: RowProps) {
  return <View className="h-14 flex-row items-center gap-3 px-screenInset pb-2">{children}</View>;
}

export function ToolRow({ children }: RowProps) {
  return (
    <View className="mx-4 flex-row justify-center border-t border-outline pt-2">{children}</View>
  );
}

type ToolButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** When given, the button opens options above it; otherwise it acts at once. */
  isSelected?: boolean;
  isLoading?: boolean;
};

export function ToolButton({ icon, label, onPress, isSelected, isLoading }: ToolButtonProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'tab'}
      aria-label={label}
      aria-selected={isSelected}
      disabled={isLoading}
      className={`h-14 max-w-28 flex-1 items-center justify-center gap-1 rounded-input ${isSelected ? 'bg-accentSubtle' : ''}`}
      onPress={onPress}
    >
      {isLoading ? <ActivityIndicator color={colors.secondary} /> : <Icon name={icon} />}
      <Text variant="tabLabel" numberOfLines={1} style={{ fontSize: 12 }}>
        {label}
      </Text>
    </Touchable>
  );
}
