import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 8;

type BottomPanelProps = { children: ReactNode };

export function BottomPanel({ children }: BottomPanelProps) {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_BOTTOM_PADDING);
  return (
    <View className="rounded-t-sheet bg-surface pt-4" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
