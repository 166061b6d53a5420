import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Text } from '../../components/controls/Text';
import { ConnectionNote } from '../../components/structure/ConnectionNote';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StoreProduct } from '../../services/types';
import { PACK_SIZES, type CreditPackId } from '../../state/credits';
import { CreditPackCard, type CreditPack } from './CreditPackCard';

const PRESELECTED_PACK_ID: CreditPackId = 'credits-50';

function listPacks(products: StoreProduct[]): CreditPack[] {
  return products
    .filter((product): product is CreditPack => product.id in PACK_SIZES)
    .sort((left, right) => PACK_SIZES[left.id] - PACK_SIZES[right.id]);
}

type CreditPackSectionProps = {
  products: StoreProduct[];
  isPurchasing: boolean;
  onPurchase: (packId: CreditPackId) => void;
};

export function CreditPackSection({ products, isPurchasing, onPurchase }: CreditPackSectionProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [selectedId, setSelectedId] = useState(PRESELECTED_PACK_ID);
  const packs = listPacks(products);
  const selectedPack = packs.find(({ id }) => id === selectedId) ?? packs[0];
  if (!selectedPack) {
    return null;
  }
  return (
    <View className="grow px-screenInset pt-5">
      <Text role="heading" variant="heading">
        {t('store.packs.title')}
      </Text>
      <Text variant="detail" color="textSecondary" className="mt-0.5">
        {t('store.packs.subtitle')}
      </Text>
      <View role="radiogroup" className="mt-3.5 flex-row gap-cardGap">
        {packs.map((pack) => (
          <CreditPackCard
            key={pack.id}
            pack={pack}
            isSelected={pack === selectedPack}
            onSelect={() => !isPurchasing && setSelectedId(pack.id)}
          />
        ))}
      </View>
      <View className="grow justify-end gap-2 pt-5">
        <Button
          label={t('store.packs.buy', {
            count: PACK_SIZES[selectedPack.id],
            price: selectedPack.price,
          })}
          isDisabled={!isOnline}
          isLoading={isPurchasing}
          onPress={() => onPurchase(selectedPack.id)}
        />
        {!isOnline && <ConnectionNote />}
      </View>
    </View>
  );
}
