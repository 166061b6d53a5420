import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../components/controls/Icon';
import { Text } from '../components/controls/Text';
import { Touchable } from '../components/controls/Touchable';
import { setTabBarVisible } from '../state/toastStore';
import { MAX_COMPACT_FONT_SCALE, shadows } from '../theme/tokens';
import type { MainTabParamList } from './types';

const TAB_ICONS: Record<keyof MainTabParamList, IconName> = {
  Home: 'home-simple',
  CreateWithAi: 'sparks',
  MyDesigns: 'view-grid',
  Profile: 'profile-circle',
};

const MIN_BOTTOM_OFFSET = 12;
const MIN_SIDE_MARGIN = 16;
/** With few tabs, the bar is a centred pill instead of stretching them across the screen. */
const MAX_TAB_WIDTH = 116;

function reportVisibility(): () => void {
  setTabBarVisible(true);
  return () => setTabBarVisible(false);
}

/** Floats over the tab screens, whose content ends with the padding of `useTabBarInset`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const maxWidth = useWindowDimensions().width - 2 * MIN_SIDE_MARGIN;
  const width = Math.min(state.routes.length * MAX_TAB_WIDTH, maxWidth);
  useFocusEffect(reportVisibility);

  function selectTab(route: BottomTabBarProps['state']['routes'][number]): void {
    // A list scrolls to its top on this event when its tab is already selected.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      className="absolute self-center rounded-full"
      style={[shadows.high, { width, bottom: Math.max(insets.bottom, MIN_BOTTOM_OFFSET) }]}
    >
      <View
        role="tablist"
        className="min-h-[68px] flex-row overflow-hidden rounded-full border border-outline p-1.5"
      >
        {/* Blur is too slow on inexpensive Android phones. */}
        {Platform.OS === 'ios' ? (
          <BlurView intensity={100} tint="extraLight" style={StyleSheet.absoluteFill} />
        ) : (
          <View className="absolute inset-0 bg-surface" />
        )}
        {state.routes.map((route, index) => {
          const name = route.name as keyof MainTabParamList;
          const isSelected = index === state.index;
          const color = isSelected ? 'textPrimary' : 'textSecondary';
          const label = t(`common.tabs.${name}`);
          // A single word cannot wrap, so its tab keeps its width.
          const widthClassName = label.includes(' ') ? 'flex-auto' : 'grow';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              className={`${widthClassName} items-center gap-0.5 rounded-full px-1.5 pt-[7px] ${isSelected ? 'bg-accentSubtle' : ''}`}
              onPress={() => selectTab(route)}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
              <Text
                variant="tabLabel"
                color={color}
                adjustsFontSizeToFit
                numberOfLines={2}
                className="text-center"
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
