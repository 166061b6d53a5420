import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useBrandKits } from '../../hooks/useBrandKits';
import { useProfile } from '../../hooks/useProfile';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { RadioRow } from '../controls/RadioRow';
import { BottomSheet } from '../structure/BottomSheet';
import { BrandKitSummary } from './BrandKitSummary';

type BrandSwitcherSheetProps = {
  isOpen: boolean;
  /** Says what the choice affects. */
  subtitle: string;
  selectedBrandKitId: string | null;
  onSelect: (brandKitId: string) => void;
  onClose: () => void;
};

export function BrandSwitcherSheet(props: BrandSwitcherSheetProps) {
  const { isOpen, subtitle, selectedBrandKitId, onSelect, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const brandKits = useBrandKits().data ?? [];
  const { defaultBrandKitId } = useProfile();

  function selectBrandKit(brandKitId: string): void {
    onSelect(brandKitId);
    onClose();
  }

  function openBrandKitForm(brandKitId?: string): void {
    onClose();
    navigation.navigate('BrandKit', { brandKitId });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t(brandKits.length > 0 ? 'brand.switcher.title' : 'home.brand.add')}
      subtitle={brandKits.length > 0 ? subtitle : t('brand.switcher.empty')}
      onClose={onClose}
    >
      <View role="radiogroup" className="mb-4 gap-2.5">
        {brandKits.map((brandKit) => (
          <View key={brandKit.id} className="flex-row items-center gap-1">
            <View className="flex-1">
              <RadioRow
                label={brandKit.name}
                isSelected={brandKit.id === selectedBrandKitId}
                onSelect={() => selectBrandKit(brandKit.id)}
              >
                <BrandKitSummary
                  brandKit={brandKit}
                  isDefault={brandKit.id === defaultBrandKitId}
                />
              </RadioRow>
            </View>
            <IconButton
              icon="edit-pencil"
              label={t('brand.switcher.edit', { name: brandKit.name })}
              onPress={() => openBrandKitForm(brandKit.id)}
            />
          </View>
        ))}
      </View>
      <Button
        label={t('brand.switcher.add')}
        icon="plus"
        variant="secondary"
        onPress={() => openBrandKitForm()}
      />
    </BottomSheet>
  );
}
