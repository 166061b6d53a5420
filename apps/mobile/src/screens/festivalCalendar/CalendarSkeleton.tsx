import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../components/structure/Skeleton';
import { THUMBNAIL_SIZE } from './OccasionRow';

const ROW_COUNT = 6;

export function CalendarSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-screenInset pt-1">
      <Skeleton style={{ height: 86 }} />
      <Skeleton style={{ width: 140, height: 20 }} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton style={THUMBNAIL_SIZE} />
          <View className="gap-2">
            <Skeleton style={{ width: 130, height: 16 }} />
            <Skeleton style={{ width: 80, height: 12 }} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
