import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '@toran/design';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BrandKit } from '../../api/types';
import { useBrandKits } from '../../hooks/useBrandKits';
import { useProfile } from '../../hooks/useProfile';
import { Badge } from '../controls/Badge';
import { Button } from '../controls/Button';
import { IconButton } from '../controls/IconButton';
import { RadioRow } from '../controls/RadioRow';
import { Text } from '../controls/Text';
import { BottomSheet } from '../structure/BottomSheet';
import { BrandAvatar } from './BrandAvatar';

type BrandKitSummaryProps = { brandKit: BrandKit; isDefault: boolean };

export function BrandKitSummary({ brandKit, isDefault }: BrandKitSummaryProps) {
  const { t } = useTranslation();
  const detail = brandKit.phone ? formatPhone(brandKit.phone) : brandKit.address;
  return (
    <>
      <BrandAvatar brandKit={brandKit} size={46} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="action" numberOfLines={2} className="shrink">
            {brandKit.name}
          </Text>
          {isDefault && <Badge label={t('brand.switcher.default')} tone="accent" />}
        </View>
        {Boolean(detail) && (
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={1}
            adjustsFontSizeToFit={Boolean(brandKit.phone)}
          >
            {detail}
          </Text>
        )}
      </View>
    </>
  );
}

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
