import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// TalkBack has no modal views, so whatever a sheet covers has to hide itself.

/** The ids of the mounted containers, the topmost last. */
const useModalIds = create<string[]>(() => []);

type ContainerProps = { children?: ReactNode };

/** VoiceOver skips only the siblings of a modal view, and this view is the navigator's sibling. */
export function ModalContainer({ children }: ContainerProps) {
  const id = useId();
  const isCovered = useModalIds((ids) => ids.includes(id) && ids.at(-1) !== id);

  useEffect(() => {
    useModalIds.setState((ids) => [...ids, id], true);
    return () => useModalIds.setState((ids) => ids.filter((otherId) => otherId !== id), true);
  }, [id]);

  return (
    <View
      accessibilityElementsHidden={isCovered}
      // `View` ignores `aria-modal`: only `Pressable` and the touchables translate it.
      accessibilityViewIsModal={!isCovered}
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

/** Hides `children` from screen readers while a `ModalContainer` is mounted. */
export function ModalBackground({ children }: ContainerProps) {
  const isCovered = useModalIds((ids) => ids.length > 0);
  return (
    <View
      accessibilityElementsHidden={isCovered}
      // A flattened view would be created on each change, which moves the native screens into it.
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={{ flex: 1 }}
    >
      {children}
    </View>
  );
}
