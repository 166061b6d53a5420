import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

type ScreenProps = { children: ReactNode; className?: string };

/** Fills the window, and keeps its content below the status bar. */
export function Screen({ children, className = 'bg-background' }: ScreenProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View className={`flex-1 ${className}`} style={{ paddingTop: top }}>
      {children}
    </View>
  );
}
