import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';

import type { DesignInput } from '../../api/types';
import { CardGrid } from '../../components/structure/CardGrid';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useToday } from '../../hooks/useToday';
import type { DraftRecord } from '../../state/draftStorage';
import { DesignCard } from './DesignCard';

type DesignGridProps = {
  records: DraftRecord[];
  onRefresh: () => Promise<unknown>;
  onOpenMenu: (design: DesignInput) => void;
};

export function DesignGrid({ records, onRefresh, onOpenMenu }: DesignGridProps) {
  const listRef = useRef<FlashListRef<DraftRecord>>(null);
  const today = useToday();
  const tabBarInset = useTabBarInset();
  const pullToRefresh = usePullToRefresh(onRefresh);
  useScrollToTop(listRef);
  return (
    <CardGrid
      {...pullToRefresh}
      ref={listRef}
      data={records}
      keyExtractor={({ design }) => design.id}
      renderCard={(record, width) => (
        <DesignCard record={record} width={width} today={today} onOpenMenu={onOpenMenu} />
      )}
      bottomInset={tabBarInset}
    />
  );
}
