import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../components/controls/Text';
import { BalanceCard } from '../../components/credits/BalanceCard';
import { AppBar } from '../../components/structure/AppBar';
import { EmptyState } from '../../components/structure/EmptyState';
import { InlineLoadFailure } from '../../components/structure/InlineLoadFailure';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { Screen } from '../../components/structure/Screen';
import { Skeleton, SkeletonGroup } from '../../components/structure/Skeleton';
import { useAccount } from '../../hooks/useAppContext';
import { useCreditHistory } from '../../hooks/useCredits';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/types';
import { getPaging } from '../../state/paging';
import { queryKeys } from '../../state/queryKeys';
import { radii, spacing } from '../../theme/tokens';
import { CreditEntryRow } from './CreditEntryRow';
import { listHistoryItems, type HistoryItem } from './historyItems';

export function CreditHistoryScreen({ navigation }: RootScreenProps<'CreditHistory'>) {
  const { t } = useTranslation();
  const { queryClient } = useAccount();
  const today = useToday();
  const bottomInset = useSafeAreaInsets().bottom;
  const history = useCreditHistory();
  const { hasPageFailed, isPageExpected, loadNextPage } = getPaging(history);
  const items = listHistoryItems(history.data ?? [], today);
  const pullToRefresh = usePullToRefresh(() =>
    queryClient.invalidateQueries({ queryKey: queryKeys.credits }),
  );

  function renderItem(item: HistoryItem): ReactElement {
    return item.kind === 'entry' ? (
      <CreditEntryRow item={item} today={today} />
    ) : (
      <Text role="heading" variant="label" color="textSecondary" className="px-[22px] pb-2 pt-5">
        {item.title}
      </Text>
    );
  }

  function renderFooter(): ReactElement | null {
    if (hasLoadFailed(history)) {
      return <LoadFailure query={history} />;
    }
    if (hasPageFailed) {
      return (
        <View className="px-screenInset pt-5">
          <InlineLoadFailure
            subject="creditHistory"
            isOffline={history.isPaused}
            onRetry={loadNextPage}
          />
        </View>
      );
    }
    if (isPageExpected) {
      return (
        <SkeletonGroup className="px-screenInset pt-5">
          <Skeleton style={{ height: 136, borderRadius: radii.container }} />
        </SkeletonGroup>
      );
    }
    return items.length > 0 ? null : (
      <View className="pt-8">
        <EmptyState
          illustration="emptyCredits"
          title={t('credits.history.empty.title')}
          body={t('credits.history.empty.body')}
        />
      </View>
    );
  }

  return (
    <Screen>
      <AppBar title={t('credits.history.title')} onBack={navigation.goBack} />
      <FlashList
        {...pullToRefresh}
        testID="credit-history"
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.kind}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={<BalanceCard storeLabel={t('credits.history.buy')} />}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={{ paddingTop: 4, paddingBottom: bottomInset + spacing.screenInset }}
        // A purchase that is added at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={hasPageFailed ? undefined : loadNextPage}
        onEndReachedThreshold={1}
      />
    </Screen>
  );
}
