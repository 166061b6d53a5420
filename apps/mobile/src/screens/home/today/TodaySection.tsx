import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineLoadFailure } from '../../../components/structure/InlineLoadFailure';
import { useDailyPosters } from '../../../hooks/useDailyPosters';
import { useToday } from '../../../hooks/useToday';
import { MakeAgainRow } from './MakeAgainRow';
import { TodayCard, TodayCardSkeleton } from './TodayCard';

export function TodaySection() {
  const posters = useDailyPosters();
  const today = useToday();

  function renderPoster(): ReactNode {
    const poster = posters.data?.find(({ date }) => date === today);
    if (poster) {
      return <TodayCard poster={poster} />;
    }
    if (posters.data?.length === 0) {
      return null;
    }
    if (posters.isFetching) {
      return <TodayCardSkeleton />;
    }
    return (
      <InlineLoadFailure
        subject="todayPoster"
        isOffline={posters.isPaused}
        onRetry={() => void posters.refetch()}
      />
    );
  }

  return (
    <View className="gap-2 px-screenInset py-1">
      {renderPoster()}
      <MakeAgainRow />
    </View>
  );
}
