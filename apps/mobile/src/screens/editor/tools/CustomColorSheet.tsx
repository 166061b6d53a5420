import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { parseColorCode, type Color } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { ColorSwatch } from '../../../components/controls/ColorSwatch';
import { TextField } from '../../../components/controls/TextField';
import { BottomSheet } from '../../../components/structure/BottomSheet';

// prettier-ignore
const COLOR_GRID = [
  ['#FFFFFF', '#FFF6E0', '#D9D4D0', '#968A84', '#5B5157', '#231A20', '#000000'],
  ['#FFD6D2', '#FFE2BF', '#FFF3B0', '#CFF2D4', '#CDE8FF', '#E2D6FF', '#FFD6EA'],
  ['#FF8A80', '#FFB35C', '#FFE066', '#7ED691', '#7DBBFF', '#B197FC', '#FF8CC0'],
  ['#F0384A', '#FF8200', '#FFD02E', '#2FA84F', '#2F7BEA', '#7A4DF0', '#EC0F7A'],
  ['#B5122B', '#C2560A', '#C8952B', '#19703F', '#1746D1', '#531283', '#A80D56'],
  ['#6B0A18', '#6E2C08', '#6F5210', '#0C3D22', '#0B1F66', '#24084F', '#4A1230'],
];

const MAX_CODE_LENGTH = 12;

type ColorChoiceProps = { selectedColor: Color | undefined; onSelect: (color: Color) => void };

function ColorCodeField({ selectedColor, onSelect }: ColorChoiceProps) {
  const { t } = useTranslation();
  const [code, setCode] = useState(selectedColor ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const color = parseColorCode(code);

  function submitCode(): void {
    setIsSubmitted(true);
    if (color) {
      onSelect(color);
    }
  }

  return (
    <View className="mt-3 flex-row items-start gap-2.5">
      <TextField
        label={t('editor.colorCode.label')}
        autoCapitalize="characters"
        autoCorrect={false}
        className="flex-1"
        enterKeyHint="done"
        error={isSubmitted && !color ? t('editor.colorCode.invalid') : undefined}
        inputComponent={BottomSheetTextInput}
        maxLength={MAX_CODE_LENGTH}
        selectTextOnFocus
        value={code}
        accessory={
          color && (
            <View
              className="mr-1.5 size-8 rounded-full border border-outline"
              style={{ backgroundColor: color }}
            />
          )
        }
        onChangeText={setCode}
        onSubmitEditing={submitCode}
      />
      <Button label={t('editor.colorCode.apply')} onPress={submitCode} />
    </View>
  );
}

type CustomColorSheetProps = ColorChoiceProps & { isOpen: boolean; onClose: () => void };

export function CustomColorSheet({ isOpen, onClose, ...choice }: CustomColorSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet isOpen={isOpen} title={t('editor.moreColors')} onClose={onClose}>
      {COLOR_GRID.map((row) => (
        <View key={row[0]} className="mb-1 flex-row justify-between">
          {row.map((color) => (
            <ColorSwatch
              key={color}
              color={color}
              label={t('editor.color', { color })}
              isSelected={color === choice.selectedColor}
              onSelect={() => choice.onSelect(color)}
            />
          ))}
        </View>
      ))}
      <ColorCodeField {...choice} />
    </BottomSheet>
  );
}
