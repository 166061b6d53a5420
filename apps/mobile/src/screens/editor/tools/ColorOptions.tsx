import type { Color } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ColorSwatch } from '../../../components/controls/ColorSwatch';
import { IconButton } from '../../../components/controls/IconButton';
import { BottomSheet } from '../../../components/structure/BottomSheet';
import { useEditor } from '../useEditor';
import { OptionRow } from './PanelParts';

const COMMON_COLORS = ['#FFFFFF', '#231A20', '#FFD02E', '#FF8200', '#CC1269', '#19703F'];

// prettier-ignore
const COLOR_GRID = [
  ['#FFFFFF', '#FFF6E0', '#D9D4D0', '#968A84', '#5B5157', '#231A20', '#000000'],
  ['#FFD6D2', '#FFE2BF', '#FFF3B0', '#CFF2D4', '#CDE8FF', '#E2D6FF', '#FFD6EA'],
  ['#FF8A80', '#FFB35C', '#FFE066', '#7ED691', '#7DBBFF', '#B197FC', '#FF8CC0'],
  ['#F0384A', '#FF8200', '#FFD02E', '#2FA84F', '#2F7BEA', '#7A4DF0', '#EC0F7A'],
  ['#B5122B', '#C2560A', '#C8952B', '#19703F', '#1746D1', '#531283', '#A80D56'],
  ['#6B0A18', '#6E2C08', '#6F5210', '#0C3D22', '#0B1F66', '#24084F', '#4A1230'],
];

type ColorOptionsProps = {
  selectedColor: Color | undefined;
  brandColor: Color | undefined;
  onSelect: (color: Color) => void;
};

export function ColorOptions({ selectedColor, brandColor, onSelect }: ColorOptionsProps) {
  const { t } = useTranslation();
  const palette = useEditor((state) => state.design.layersJson.palette);
  const [isGridOpen, setIsGridOpen] = useState(false);
  // The first swatch keeps the starting colour, so that the row does not shift on each choice.
  const [firstColor, setFirstColor] = useState(selectedColor);
  const rowColors = new Set(
    [firstColor, ...palette, brandColor, ...COMMON_COLORS].flatMap(
      (color) => color?.toUpperCase() ?? [],
    ),
  );

  function selectFromGrid(color: Color): void {
    setFirstColor(color);
    setIsGridOpen(false);
    onSelect(color);
  }

  function renderSwatch(color: Color, selectColor: (color: Color) => void) {
    return (
      <ColorSwatch
        key={color}
        color={color}
        label={t('editor.color', { color })}
        isSelected={color === selectedColor?.toUpperCase()}
        onSelect={() => selectColor(color)}
      />
    );
  }

  return (
    <OptionRow>
      <View className="flex-row gap-0.5">
        <IconButton
          icon="plus"
          label={t('editor.moreColors')}
          variant="inset"
          onPress={() => setIsGridOpen(true)}
        />
        {[...rowColors].map((color) => renderSwatch(color, onSelect))}
      </View>
      <BottomSheet
        isOpen={isGridOpen}
        title={t('editor.moreColors')}
        onClose={() => setIsGridOpen(false)}
      >
        {COLOR_GRID.map((row) => (
          <View key={row[0]} className="mb-1 flex-row justify-between">
            {row.map((color) => renderSwatch(color, selectFromGrid))}
          </View>
        ))}
      </BottomSheet>
    </OptionRow>
  );
}
