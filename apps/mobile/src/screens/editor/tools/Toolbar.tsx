import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { colors } from '../../../theme/tokens';
import type { ToolName } from '../editorStore';
import { useEditorStore } from '../useEditor';

/** The padding after the last button. */
const END_PADDING = 12;

function OverflowFade() {
  return (
    <View className="pointer-events-none absolute bottom-0 right-0 top-px w-11">
      <LinearGradient
        colors={[`${colors.surface}00`, colors.surface]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

type ToolbarProps = { children: ReactNode };

/** Spreads its buttons over the width, and scrolls under a faded edge if they need more. */
export function Toolbar({ children }: ToolbarProps) {
  const { width } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtEnd, setIsAtEnd] = useState(false);
  const maxOffset = contentWidth - END_PADDING - width;
  return (
    <View>
      <View className="mx-4 h-px bg-outline" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center px-3 pt-2"
        scrollEventThrottle={32}
        onContentSizeChange={setContentWidth}
        onScroll={({ nativeEvent }) => setIsAtEnd(nativeEvent.contentOffset.x >= maxOffset)}
      >
        {children}
      </ScrollView>
      {maxOffset > 0 && !isAtEnd && <OverflowFade />}
    </View>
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
      aria-busy={isLoading}
      disabled={isLoading}
      className={`h-14 min-w-[54px] grow items-center justify-center gap-1 rounded-input px-1.5 ${isSelected ? 'bg-accentSubtle' : ''}`}
      onPress={onPress}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.secondary} />
      ) : (
        <Icon name={icon} />
      )}
      <Text variant="tabLabel" numberOfLines={1} style={{ fontSize: 12 }}>
        {label}
      </Text>
    </Touchable>
  );
}

const TOOL_ICONS: Record<ToolName, IconName> = {
  alignment: 'align-center',
  artwork: 'flower',
  background: 'fill-color',
  color: 'palette',
  crop: 'crop',
  font: 'text',
  layers: 'multiple-pages-empty',
  mask: 'square',
  position: 'drag',
  qrTarget: 'link',
  quickEdit: 'edit-pencil',
  shadow: 'text-square',
  size: 'text-size',
};

type ToolTabsProps = { tools: ToolName[]; shownTool: ToolName | null };

export function ToolTabs({ tools, shownTool }: ToolTabsProps) {
  const { t } = useTranslation();
  const { openTool } = useEditorStore().getState();
  return tools.map((tool) => (
    <ToolButton
      key={tool}
      icon={TOOL_ICONS[tool]}
      label={t(`editor.tools.${tool}`)}
      isSelected={tool === shownTool}
      onPress={() => openTool(tool)}
    />
  ));
}
