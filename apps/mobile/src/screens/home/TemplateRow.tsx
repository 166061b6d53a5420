import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TemplateFilter, TemplateSummary } from '../../api/types';
import { TemplateCard } from '../../components/catalog/TemplateCard';
import { getWidthForHeight } from '../../components/poster/canvasSize';
import { InlineLoadFailure } from '../../components/structure/InlineLoadFailure';
import { hasLoadFailed } from '../../components/structure/LoadFailure';
import { SectionHeader } from '../../components/structure/SectionHeader';
import { useActiveBrandKit } from '../../hooks/useBrandKits';
import { useTemplateRow } from '../../hooks/useTemplates';
import { CardRow, CardRowSkeleton } from './CardRow';

const CARD_HEIGHT = 190;
/** "See all" shows the rest. */
const MAX_CARD_COUNT = 12;

export function TemplateRowSkeleton() {
  return (
    <CardRowSkeleton cardWidth={getWidthForHeight('4:5', CARD_HEIGHT)} cardHeight={CARD_HEIGHT} />
  );
}

/** Takes one of each list in turn, and each template once. */
function alternateTemplates(
  first: TemplateSummary[],
  second: TemplateSummary[],
): TemplateSummary[] {
  const templates = [
    ...first.flatMap((template, index) => [template, ...second.slice(index, index + 1)]),
    ...second.slice(first.length),
  ];
  return [...new Map(templates.map((template) => [template.id, template])).values()];
}

type TemplateRowProps = {
  title: string;
  filter: TemplateFilter;
  seeAllFilter?: TemplateFilter;
  /** Shown between the first matches of `filter`. */
  extraTemplates?: TemplateSummary[];
};

/** Loads its templates when it is mounted, which Home's list does just before it comes into view. */
export function TemplateRow({
  title,
  filter,
  seeAllFilter = filter,
  extraTemplates = [],
}: TemplateRowProps) {
  const navigation = useNavigation();
  const brandKit = useActiveBrandKit();
  const templates = useTemplateRow(filter);
  // Home has a row for videos, so the other rows do not repeat them.
  const matches = templates.data?.filter(({ type }) => type === (filter.type ?? 'poster'));

  const isUnavailable = matches ? matches.length === 0 : templates.isPaused;
  if (isUnavailable) {
    return null;
  }

  function renderContent(): ReactNode {
    if (hasLoadFailed(templates)) {
      return (
        <View className="px-screenInset">
          <InlineLoadFailure
            subject="templates"
            isOffline={false}
            onRetry={() => void templates.refetch()}
          />
        </View>
      );
    }
    if (!matches) {
      return <TemplateRowSkeleton />;
    }
    return (
      <View style={{ height: CARD_HEIGHT }}>
        <CardRow
          items={alternateTemplates(matches, extraTemplates).slice(0, MAX_CARD_COUNT)}
          renderItem={({ item }) => (
            <TemplateCard
              template={item}
              brand={brandKit}
              width={getWidthForHeight(item.aspect, CARD_HEIGHT)}
            />
          )}
        />
      </View>
    );
  }

  return (
    <View testID={`row-${title}`} className="pb-2.5">
      <SectionHeader
        title={title}
        onSeeAll={() => navigation.navigate('TemplateBrowser', { filter: seeAllFilter })}
      />
      {renderContent()}
    </View>
  );
}
