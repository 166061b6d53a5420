import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ProductId } from '../../api/types';
import { Button } from '../../components/controls/Button';
import { CreditBalance } from '../../components/credits/CreditBalance';
import { AppBar } from '../../components/structure/AppBar';
import { Banner } from '../../components/structure/Banner';
import { EmptyState } from '../../components/structure/EmptyState';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { Screen } from '../../components/structure/Screen';
import { Skeleton, SkeletonGroup } from '../../components/structure/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import {
  useProducts,
  usePurchase,
  useRestore,
  useUnfinishedPurchases,
} from '../../hooks/usePurchases';
import type { RootScreenProps } from '../../navigation/types';
import { PREMIUM_PRODUCT_ID, type CreditPackId } from '../../state/credits';
import type { PurchaseStatus, RestoreStatus } from '../../state/purchases';
import { showToast } from '../../state/toastStore';
import { radii } from '../../theme/tokens';
import { CreditPackSection, listPacks } from './CreditPackSection';
import { OutcomeSheet, type Outcome } from './OutcomeSheet';
import { PremiumSection } from './PremiumSection';
import { RestoreButton } from './RestoreButton';

const PRESELECTED_PACK_ID: CreditPackId = 'credits-50';

function StoreSkeleton() {
  return (
    <SkeletonGroup className="gap-5 px-screenInset">
      <Skeleton style={{ height: 300, borderRadius: radii.banner }} />
      <Skeleton style={{ height: 190, borderRadius: radii.container }} />
    </SkeletonGroup>
  );
}

export function StoreScreen({ navigation }: RootScreenProps<'Store'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isShortWindow = useIsShortWindow();
  const bottomInset = useSafeAreaInsets().bottom;
  const products = useProducts();
  const hasUnconfirmedPurchase = useUnfinishedPurchases().data;
  const purchase = usePurchase();
  const restore = useRestore();
  const [sheet, setSheet] = useState<{ outcome: Outcome; isOpen: boolean } | null>(null);
  const [selectedPackId, setSelectedPackId] = useState(PRESELECTED_PACK_ID);
  const packs = listPacks(products.data ?? []);
  const selectedPack = packs.find(({ id }) => id === selectedPackId) ?? packs[0];
  // After a granted purchase the screen is closing, and still receives taps.
  const isBusy = purchase.isPending || purchase.data === 'granted' || restore.isPending;
  const isPurchasingPremium = purchase.isPending && purchase.variables === PREMIUM_PRODUCT_ID;

  function showResult(status: PurchaseStatus | RestoreStatus): void {
    if (status === 'granted') {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } else if (status === 'cancelled') {
      showToast(t('store.cancelled'), 'info');
    } else if (status === 'restored') {
      showToast(t('store.restored'), 'success');
    } else {
      setSheet({ outcome: status, isOpen: true });
    }
  }

  function startPurchase(productId: ProductId): void {
    if (!isBusy) {
      purchase.mutate(productId, { onSuccess: showResult });
    }
  }

  function startRestore(): void {
    if (!isBusy) {
      restore.mutate(undefined, { onSuccess: showResult });
    }
  }

  function renderPacks(): ReactNode {
    if (hasLoadFailed(products)) {
      return <LoadFailure query={{ ...products, isPaused: !isOnline }} />;
    }
    if (!products.data) {
      return <StoreSkeleton />;
    }
    if (products.data.length === 0) {
      return (
        <EmptyState
          illustration="emptyCredits"
          title={t('store.unavailable.title')}
          body={t('store.unavailable.body')}
        >
          <Button label={t('store.unavailable.action')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return (
      selectedPack && (
        <CreditPackSection
          packs={packs}
          selectedPack={selectedPack}
          isPurchasing={purchase.isPending && !isPurchasingPremium}
          onSelect={(packId) => !isBusy && setSelectedPackId(packId)}
          onPurchase={startPurchase}
        />
      )
    );
  }

  const premiumSection = (
    <PremiumSection
      price={products.data?.find(({ id }) => id === PREMIUM_PRODUCT_ID)?.price}
      isPurchasing={isPurchasingPremium}
      onPurchase={() => startPurchase(PREMIUM_PRODUCT_ID)}
    />
  );

  return (
    <Screen>
      <AppBar title={t('store.title')} isModal onBack={navigation.goBack}>
        <CreditBalance />
      </AppBar>
      <ScrollView
        contentContainerStyle={{ flexGrow: 1, paddingTop: 4, paddingBottom: bottomInset + 8 }}
      >
        {hasUnconfirmedPurchase && (
          <Banner icon="clock" title={t('store.waiting.title')} body={t('store.waiting.body')} />
        )}
        {!isShortWindow && premiumSection}
        {renderPacks()}
        {isShortWindow && premiumSection}
        {isOnline && Boolean(products.data?.length) && (
          <RestoreButton isRestoring={restore.isPending} onRestore={startRestore} />
        )}
      </ScrollView>
      {sheet && <OutcomeSheet {...sheet} onClose={() => setSheet({ ...sheet, isOpen: false })} />}
    </Screen>
  );
}
