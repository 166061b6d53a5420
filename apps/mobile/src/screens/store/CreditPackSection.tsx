import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Text } from '../../components/controls/Text';
import { ConnectionNote } from '../../components/structure/ConnectionNote';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { StoreProduct } from '../../services/types';
import { PACK_SIZES, type CreditPackId } from '../../state/credits';
import { CreditPackCard, type CreditPack } from './CreditPackCard';

/** Returns the credit packs among `products`, smallest first. */
export function listPacks(products: StoreProduct[]): CreditPack[] {
  return products
    .filter((product): product is CreditPack => product.id in PACK_SIZES)
    .sort((left, right) => PACK_SIZES[left.id] - PACK_SIZES[right.id]);
}

type CreditPackSectionProps = {
  packs: CreditPack[];
  selectedPack: CreditPack;
  isPurchasing: boolean;
  onSelect: (packId: CreditPackId) => void;
  onPurchase: (packId: CreditPackId) => void;
};

export function CreditPackSection(props: CreditPackSectionProps) {
  const { packs, selectedPack, isPurchasing, onSelect, onPurchase } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View className="px-screenInset pb-5">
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
            isSelected={pack.id === selectedPack.id}
            onSelect={() => onSelect(pack.id)}
          />
        ))}
      </View>
      <View className="mt-3.5 gap-2">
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
