import type { Color } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorSwatch } from '../../../components/controls/ColorSwatch';
import { IconButton } from '../../../components/controls/IconButton';
import { useDesignBrandKit } from '../brand/useDesignBrandKit';
import { useEditor } from '../useEditor';
import { CustomColorSheet } from './CustomColorSheet';
import { OptionRow } from './PanelParts';

const COMMON_COLORS = ['#FFFFFF', '#231A20', '#FFD02E', '#FF8200', '#CC1269', '#19703F'];

type ColorOptionsProps = {
  selectedColor: Color | undefined;
  onSelect: (color: Color) => void;
};

export function ColorOptions({ selectedColor, onSelect }: ColorOptionsProps) {
  const { t } = useTranslation();
  const brandColor = useDesignBrandKit()?.primaryColor;
  const palette = useEditor((state) => state.design.layersJson.palette);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentColor = selectedColor?.toUpperCase();
  // The first swatch keeps the starting colour, so that the row does not shift on each choice.
  const [firstColor, setFirstColor] = useState(currentColor);
  const rowColors = new Set(
    [firstColor, brandColor, ...palette, ...COMMON_COLORS].flatMap(
      (color) => color?.toUpperCase() ?? [],
    ),
  );

  function selectCustomColor(color: Color): void {
    setFirstColor(color);
    setIsSheetOpen(false);
    onSelect(color);
  }

  return (
    <OptionRow>
      <View className="flex-row gap-0.5">
        <IconButton
          icon="plus"
          label={t('editor.moreColors')}
          variant="inset"
          onPress={() => setIsSheetOpen(true)}
        />
        {[...rowColors].map((color) => (
          <ColorSwatch
            key={color}
            color={color}
            label={
              color === brandColor?.toUpperCase()
                ? t('editor.brandColor')
                : t('editor.color', { color })
            }
            isSelected={color === currentColor}
            onSelect={() => onSelect(color)}
          />
        ))}
      </View>
      <CustomColorSheet
        isOpen={isSheetOpen}
        selectedColor={currentColor}
        onSelect={selectCustomColor}
        onClose={() => setIsSheetOpen(false)}
      />
    </OptionRow>
  );
}
