import { useNavigation } from '@react-navigation/native';
import { QR_TARGET_FIELDS, type QrTarget } from '@toran/design';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandSwitcherSheet } from '../../../components/brand/BrandSwitcherSheet';
import { AnnouncedText } from '../../../components/controls/AnnouncedText';
import { Button } from '../../../components/controls/Button';
import { MAX_COMPACT_FONT_SCALE } from '../../../theme/tokens';
import { editOverlay } from '../brand/editOverlay';
import { useEditor, useEditorStore } from '../useEditor';
import type { HiddenReason } from './useHiddenReason';

type HiddenCodeNoticeProps = { reason: HiddenReason; target: QrTarget };

/** Says why a code is hidden, with the action that shows it. */
export function HiddenCodeNotice({ reason, target }: HiddenCodeNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editorStore = useEditorStore();
  const brandKitId = useEditor((state) => state.design.brandKitId ?? undefined);
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const { message, label, onPress } = {
    missingBrand: {
      message: t('qrCode.missingBrand'),
      label: t('editor.brand.choose'),
      onPress: () => setIsSwitcherOpen(true),
    },
    hiddenBrand: {
      message: t('qrCode.hiddenBrand'),
      label: t('editor.brand.show'),
      onPress: () => editOverlay(editorStore, { isVisible: true }),
    },
    missingField: {
      message: t(`qrCode.missingField.${target}`),
      label: t(`qrCode.addField.${target}`),
      onPress: () =>
        navigation.navigate('BrandKit', { brandKitId, focusedField: QR_TARGET_FIELDS[target] }),
    },
  }[reason];

  return (
    <View className="mx-4 flex-1 flex-row items-center gap-2 rounded-input bg-accentSubtle pl-3 pr-2">
      <AnnouncedText
        role="alert"
        variant="label"
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {message}
      </AnnouncedText>
      <Button
        label={label}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        isCompact
        className="max-w-[50%]"
        onPress={onPress}
      />
      <BrandSwitcherSheet
        isOpen={isSwitcherOpen}
        subtitle={t('editor.brand.subtitle')}
        selectedBrandKitId={null}
        onSelect={(selectedId) => editOverlay(editorStore, { isVisible: true }, selectedId)}
        onClose={() => setIsSwitcherOpen(false)}
      />
    </View>
  );
}
