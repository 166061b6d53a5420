import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BrandKit } from '../../api/types';
import { BrandAvatar } from '../../components/brand/BrandAvatar';
import { BrandKitSummary } from '../../components/brand/BrandKitSummary';
import { Icon } from '../../components/controls/Icon';
import { RadioRow } from '../../components/controls/RadioRow';
import { Text } from '../../components/controls/Text';
import { Touchable } from '../../components/controls/Touchable';
import { BottomSheet } from '../../components/structure/BottomSheet';
import { useBrandKits } from '../../hooks/useBrandKits';

type BrandFilterProps = {
  /** Null selects every kit. */
  selectedKit: BrandKit | null;
  onSelect: (brandKitId: string | null) => void;
};

/** Renders nothing when there is no kit to choose between. */
export function BrandFilter({ selectedKit, onSelect }: BrandFilterProps) {
  const { t } = useTranslation();
  const brandKits = useBrandKits().data ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const allLabel = t('myDesigns.brandFilter.all');

  function selectKit(brandKitId: string | null): void {
    onSelect(brandKitId);
    setIsOpen(false);
  }

  return (
    <>
      {(brandKits.length > 1 || selectedKit) && (
        <Touchable
          aria-label={t('myDesigns.brandFilter.open', { name: selectedKit?.name ?? allLabel })}
          className={`min-h-touch flex-row items-center gap-0.5 rounded-full border bg-surface px-1.5 ${selectedKit ? 'border-textPrimary' : 'border-outline'}`}
          onPress={() => setIsOpen(true)}
        >
          <View className="size-8 items-center justify-center">
            {selectedKit ? (
              <BrandAvatar brandKit={selectedKit} size={32} />
            ) : (
              <Icon name="shop" size={20} />
            )}
          </View>
          <Icon name="nav-arrow-down" size={18} strokeWidth={2.2} />
        </Touchable>
      )}
      <BottomSheet
        isOpen={isOpen}
        title={t('myDesigns.brandFilter.title')}
        onClose={() => setIsOpen(false)}
      >
        <View role="radiogroup" className="gap-2.5">
          <RadioRow label={allLabel} isSelected={!selectedKit} onSelect={() => selectKit(null)}>
            <View className="size-[46px] items-center justify-center rounded-full bg-surfaceInset">
              <Icon name="shop" />
            </View>
            <Text variant="action" className="flex-1">
              {allLabel}
            </Text>
          </RadioRow>
          {brandKits.map((brandKit) => (
            <RadioRow
              key={brandKit.id}
              label={brandKit.name}
              isSelected={brandKit.id === selectedKit?.id}
              onSelect={() => selectKit(brandKit.id)}
            >
              <BrandKitSummary brandKit={brandKit} isDefault={false} />
            </RadioRow>
          ))}
        </View>
      </BottomSheet>
    </>
  );
}
