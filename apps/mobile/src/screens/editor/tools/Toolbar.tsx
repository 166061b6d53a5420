import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, View } from 'react-native';

import { Icon, type IconName } from '../../../components/controls/Icon';
import { Text } from '../../../components/controls/Text';
import { Touchable } from '../../../components/controls/Touchable';
import { colors } from '../../../theme/tokens';
import type { ToolName } from '../editorStore';
import { useEditorStore } from '../useEditor';

type ToolbarProps = { children: ReactNode };

/** Spreads its buttons over the width, and scrolls if they need more. */
export function Toolbar({ children }: ToolbarProps) {
  return (
    <View>
      <View className="mx-4 h-px bg-outline" />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow justify-center px-3 pt-2"
      >
        {children}
      </ScrollView>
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
