import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/structure/Skeleton';
import { FestivalStripSkeleton } from './FestivalStrip';
import { TemplateRowSkeleton } from './TemplateRow';
import { TodayCardSkeleton } from './today/TodayCard';

type SectionSkeletonProps = { children: ReactNode };

function SectionSkeleton({ children }: SectionSkeletonProps) {
  return (
    <View className="pb-2.5">
      <View className="h-touch justify-center px-screenInset">
        <Skeleton style={{ width: 160, height: 18 }} />
      </View>
      {children}
    </View>
  );
}

export function HomeSkeleton() {
  return (
    <SkeletonGroup>
      <View className="px-screenInset py-1">
        <TodayCardSkeleton />
      </View>
      <SectionSkeleton>
        <FestivalStripSkeleton />
      </SectionSkeleton>
      <SectionSkeleton>
        <TemplateRowSkeleton />
      </SectionSkeleton>
      <SectionSkeleton>
        <TemplateRowSkeleton />
      </SectionSkeleton>
    </SkeletonGroup>
  );
}
