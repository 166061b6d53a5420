import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ConnectionNote } from '../../components/structure/ConnectionNote';
import { useIsOnline } from '../../hooks/useIsOnline';
import { PACK_SIZES, type CreditPackId } from '../../state/credits';
import type { CreditPack } from './CreditPackCard';

type StoreFooterProps = {
  /** Undefined when the store offers only Premium. */
  selectedPack: CreditPack | undefined;
  isPurchasing: boolean;
  isRestoring: boolean;
  onPurchase: (packId: CreditPackId) => void;
  onRestore: () => void;
};

export function StoreFooter(props: StoreFooterProps) {
  const { selectedPack, isPurchasing, isRestoring, onPurchase, onRestore } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View className="gap-1 px-screenInset pt-2">
      {selectedPack && (
        <Button
          label={t('store.packs.buy', {
            count: PACK_SIZES[selectedPack.id],
            price: selectedPack.price,
          })}
          isDisabled={!isOnline}
          isLoading={isPurchasing}
          onPress={() => onPurchase(selectedPack.id)}
        />
      )}
      <View className="min-h-touch justify-center">
        {isOnline ? (
          <Button
            label={t('store.restore')}
            variant="plain"
            isCompact
            isLoading={isRestoring}
            onPress={onRestore}
          />
        ) : (
          <ConnectionNote />
        )}
      </View>
    </View>
  );
}
