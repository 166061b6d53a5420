import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Skeleton, SkeletonGroup } from '../../components/structure/Skeleton';
import { colors } from '../../theme/tokens';

const CHIP_WIDTHS = [132, 76, 92];
const TOOL_COUNT = 6;

/** The outline of the editor: the canvas, the brand bar and the tool panel. */
export function EditorSkeleton() {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 20);
  return (
    <SkeletonGroup className="flex-1">
      <View className="flex-1 items-center justify-center px-3.5 py-1.5">
        <Skeleton
          style={{
            flex: 1,
            maxWidth: '100%',
            aspectRatio: 4 / 5,
            borderRadius: 6,
            backgroundColor: colors.sheetHandle,
          }}
        />
      </View>
      <View className="mx-3.5 mb-2 h-14 flex-row items-center gap-2 rounded-full bg-surface px-3">
        <Skeleton style={{ width: 36, height: 36 }} />
        <Skeleton style={{ width: 112, height: 14 }} />
      </View>
      <View className="gap-4 rounded-t-sheet bg-surface px-4 pt-6" style={{ paddingBottom }}>
        <Skeleton style={{ width: 120, height: 14 }} />
        <View className="flex-row gap-2">
          {CHIP_WIDTHS.map((width) => (
            <Skeleton key={width} style={{ width, height: 44, borderRadius: 22 }} />
          ))}
        </View>
        <View className="flex-row justify-between pt-2">
          {Array.from({ length: TOOL_COUNT }, (_, index) => (
            <Skeleton key={index} style={{ width: 40, height: 40 }} />
          ))}
        </View>
      </View>
    </SkeletonGroup>
  );
}
