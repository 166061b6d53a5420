import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { Text } from '../../../components/controls/Text';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/tokens';

type RowProps = { children: ReactNode };

type PanelHeadingProps = { title: string; children?: ReactNode; onDone?: () => void };

export function PanelHeading({ title, children, onDone }: PanelHeadingProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-touch flex-row items-center pl-screenInset pr-1">
      <Text
        role="heading"
        variant="action"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        className="flex-1"
      >
        {title}
      </Text>
      {children}
      {onDone && (
        <Button
          label={t('common.done')}
          variant="link"
          isCompact
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          onPress={onDone}
        />
      )}
    </View>
  );
}

/** The choices of the active tool, which scroll sideways. */
export function OptionRow({ children }: RowProps) {
  return (
    <View className="h-14">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
      >
        <View className="flex-row items-start gap-2 px-4 pt-0.5">{children}</View>
      </ScrollView>
    </View>
  );
}

export function SliderRow({ children }: RowProps) {
  return <View className="h-14 flex-row items-center gap-3 px-screenInset pb-2">{children}</View>;
}
