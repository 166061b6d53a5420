import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/controls/Text';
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
  selectedPackId: CreditPackId;
  onSelect: (packId: CreditPackId) => void;
};

export function CreditPackSection({ packs, selectedPackId, onSelect }: CreditPackSectionProps) {
  const { t } = useTranslation();
  return (
    <View className="px-screenInset pt-5">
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
            isSelected={pack.id === selectedPackId}
            onSelect={() => onSelect(pack.id)}
          />
        ))}
      </View>
    </View>
  );
}
