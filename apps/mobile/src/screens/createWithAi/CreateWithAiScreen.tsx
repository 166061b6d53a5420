import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { AiJobSummary } from '../../api/types';
import { CreditBalance } from '../../components/credits/CreditBalance';
import { AppBar } from '../../components/structure/AppBar';
import { InlineLoadFailure } from '../../components/structure/InlineLoadFailure';
import { Screen } from '../../components/structure/Screen';
import { SectionHeader } from '../../components/structure/SectionHeader';
import { useAiJobs } from '../../hooks/useAiJobs';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useScrollToTopOnTabPress } from '../../hooks/useScrollToTopOnTabPress';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import type { MainTabParamList } from '../../navigation/types';
import { getPaging } from '../../state/paging';
import { GenerateAction } from './form/GenerateAction';
import { PromptForm } from './form/PromptForm';
import { RecentJobRow } from './RecentJobRow';
import { useGeneration } from './useGeneration';

type CreateWithAiScreenProps = BottomTabScreenProps<MainTabParamList, 'CreateWithAi'>;

export function CreateWithAiScreen({ route: { params } }: CreateWithAiScreenProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const generation = useGeneration((jobId) => navigation.navigate('AiJob', { jobId }));
  const isActionPinned = useIsShortWindow();
  const tabBarInset = useTabBarInset();
  const jobs = useAiJobs();
  const { hasPageFailed, loadNextPage } = getPaging(jobs);
  const listRef = useRef<FlashListRef<AiJobSummary>>(null);
  const isMotionReduced = useReducedMotion();
  const scrollToPrompt = useCallback(
    () => listRef.current?.scrollToTop({ animated: !isMotionReduced }),
    [isMotionReduced],
  );
  useScrollToTopOnTabPress(listRef);

  useEffect(() => {
    if (params?.scrollsToPrompt) {
      scrollToPrompt();
    }
  }, [params, scrollToPrompt]);

  return (
    <Screen>
      <AppBar title={t('ai.title')}>
        <CreditBalance onOpenStore={() => navigation.navigate('Store')} />
      </AppBar>
      <FlashList
        ref={listRef}
        data={jobs.data}
        keyExtractor={(job) => job.id}
        renderItem={({ item }) => <RecentJobRow job={item} />}
        ListHeaderComponent={
          <>
            <PromptForm generation={generation} onPromptBlocked={scrollToPrompt} />
            {!isActionPinned && (
              <View className="pb-2">
                <GenerateAction generation={generation} />
              </View>
            )}
            {Boolean(jobs.data?.length) && <SectionHeader title={t('ai.recent.title')} />}
          </>
        }
        ListFooterComponent={
          hasPageFailed || jobs.isLoadingError ? (
            <View className="px-screenInset pt-2">
              <InlineLoadFailure
                subject="aiJobs"
                isOffline={jobs.isPaused}
                onRetry={hasPageFailed ? loadNextPage : () => void jobs.refetch()}
              />
            </View>
          ) : null
        }
        contentContainerStyle={{ paddingBottom: isActionPinned ? 8 : tabBarInset }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={hasPageFailed ? undefined : loadNextPage}
      />
      {isActionPinned && (
        <View className="-mb-5 border-t border-outline" style={{ paddingBottom: tabBarInset }}>
          <GenerateAction generation={generation} />
        </View>
      )}
      {generation.creditsSheet}
    </Screen>
  );
}
