import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DesignInput, Export } from '../../api/types';
import { CardGrid } from '../../components/structure/CardGrid';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useScrollToTopOnTabPress } from '../../hooks/useScrollToTopOnTabPress';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/tokens';
import { DesignCard } from './DesignCard';
import { ExportCard } from './ExportCard';
import type { GridEntry } from './listEntries';

/** Each function must keep its identity, or every card renders again. */
export type CardActions = {
  openDesign: (designId: string) => void;
  openDesignMenu: (design: DesignInput) => void;
  openExport: (item: Export) => void;
  openExportMenu: (item: Export) => void;
};

const GRID_PADDING = spacing.screenInset - spacing.cardGap / 2;

type DesignGridProps = {
  entries: GridEntry[];
  /** Scrolls with the cards, and is as wide as the screen. */
  header: ReactNode;
  actions: CardActions;
  onRefresh: () => Promise<unknown>;
};

export function DesignGrid({ entries, header, actions, onRefresh }: DesignGridProps) {
  const listRef = useRef<FlashListRef<GridEntry>>(null);
  const today = useToday();
  const tabBarInset = useTabBarInset();
  const pullToRefresh = usePullToRefresh(onRefresh);
  useScrollToTopOnTabPress(listRef);

  function renderCard(entry: GridEntry, width: number): ReactNode {
    return entry.kind === 'design' ? (
      <DesignCard
        draft={entry.draft}
        exportRecord={entry.exportRecord}
        width={width}
        today={today}
        onOpenDesign={actions.openDesign}
        onOpenExport={actions.openExport}
        onOpenMenu={actions.openDesignMenu}
      />
    ) : (
      <ExportCard
        title={entry.draft.design.title}
        exportRecord={entry.exportRecord}
        width={width}
        onOpen={actions.openExport}
        onOpenMenu={actions.openExportMenu}
      />
    );
  }

  return (
    <CardGrid
      {...pullToRefresh}
      ref={listRef}
      data={entries}
      keyExtractor={({ id }) => id}
      renderCard={renderCard}
      ListHeaderComponent={<View style={{ marginHorizontal: -GRID_PADDING }}>{header}</View>}
      bottomInset={tabBarInset}
    />
  );
}
