import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/structure/EmptyState';
import { hasLoadFailed, LoadFailure } from '../../components/structure/LoadFailure';
import { OfflineBanner } from '../../components/structure/OfflineBanner';
import { Screen } from '../../components/structure/Screen';
import { useAccount } from '../../hooks/useAppContext';
import { useCategories } from '../../hooks/useCategories';
import { useUpcomingFestivals } from '../../hooks/useOccasions';
import { useProfile } from '../../hooks/useProfile';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollToTopOnTabPress } from '../../hooks/useScrollToTopOnTabPress';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useToday } from '../../hooks/useToday';
import { findLocalName, getLanguageName } from '../../i18n/names';
import { queryKeys } from '../../state/queryKeys';
import { BusinessStrip } from './BusinessStrip';
import { FestivalStrip } from './FestivalStrip';
import { HomeHeader } from './HomeHeader';
import { HomeSkeleton } from './HomeSkeleton';
import { SearchButton } from './SearchButton';
import { listSections, type HomeSection } from './sections';
import { TemplateRow } from './TemplateRow';
import { TodaySection } from './today/TodaySection';
import { useFontPreload } from './useFontPreload';
import { VideoRow } from './VideoRow';

/** In points. A row requests its templates when it comes this close to the screen. */
const ROW_PRELOAD_DISTANCE = 200;

function renderSection({ item }: ListRenderItemInfo<HomeSection>): ReactElement {
  switch (item.kind) {
    case 'festivals':
      return <FestivalStrip />;
    case 'businesses':
      return <BusinessStrip categories={item.categories} />;
    case 'videos':
      return <VideoRow categoryId={item.categoryId} festivalIds={item.festivalIds} />;
    case 'templates':
      return <TemplateRow title={item.title} filter={item.filter} />;
  }
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { queryClient, sync } = useAccount();
  const { language, categoryId } = useProfile();
  const categories = useCategories(language);
  const festivals = useUpcomingFestivals();
  const today = useToday();
  const sections = useMemo(
    () =>
      listSections(
        {
          categories: categories.data ?? [],
          festivals: festivals.data ?? [],
          ownCategoryId: categoryId,
          today,
        },
        t,
      ),
    [categories.data, festivals.data, categoryId, today, t],
  );
  const [isScrolled, setIsScrolled] = useState(false);
  const listRef = useRef<FlashListRef<HomeSection>>(null);
  const tabBarInset = useTabBarInset();
  const pullToRefresh = usePullToRefresh(refreshContent);
  useScrollToTopOnTabPress(listRef);
  useFontPreload(language);

  function refreshContent(): Promise<unknown> {
    void sync.syncNow();
    const displayedKeys = [
      queryKeys.credits,
      queryKeys.categories(language),
      queryKeys.occasions(language),
      queryKeys.dailyPosters({ language }),
      queryKeys.templates({ language }),
    ];
    return Promise.all(
      displayedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  }

  function renderPlaceholder(): ReactElement {
    if (hasLoadFailed(categories)) {
      return <LoadFailure query={categories} />;
    }
    if (!categories.data) {
      return <HomeSkeleton />;
    }
    return (
      <EmptyState
        illustration="noResults"
        title={t('home.empty.title')}
        body={t('home.empty.body', { language: getLanguageName(language) })}
      />
    );
  }

  return (
    <Screen>
      <HomeHeader
        categoryName={findLocalName(categories.data, categoryId)}
        hasDivider={isScrolled}
      />
      <FlashList
        {...pullToRefresh}
        ref={listRef}
        testID="home-sections"
        data={sections}
        keyExtractor={(section) => section.id}
        getItemType={(section) => section.kind}
        renderItem={renderSection}
        ListHeaderComponent={
          <>
            <SearchButton />
            {sections.length > 0 && <OfflineBanner />}
            {sections.length > 0 && <TodaySection />}
          </>
        }
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: tabBarInset }}
        drawDistance={ROW_PRELOAD_DISTANCE}
        showsVerticalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      />
    </Screen>
  );
}
