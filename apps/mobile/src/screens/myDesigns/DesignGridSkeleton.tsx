import { View } from 'react-native';

import { TileGrid } from '../../components/catalog/TileGrid';
import { Skeleton, SkeletonGroup } from '../../components/structure/Skeleton';
import { TILE_ASPECT_RATIO } from './CardTile';

const SKELETON_COUNT = 4;

export function DesignGridSkeleton() {
  return (
    <SkeletonGroup className="px-screenInset pt-1">
      <TileGrid columnCount={2}>
        {Array.from({ length: SKELETON_COUNT }, (_, index) => (
          <View key={index} className="gap-2.5 pb-2">
            <Skeleton style={{ aspectRatio: TILE_ASPECT_RATIO }} />
            <Skeleton style={{ width: '70%', height: 14 }} />
            <Skeleton style={{ width: '45%', height: 14 }} />
          </View>
        ))}
      </TileGrid>
    </SkeletonGroup>
  );
}
