import { getCanvasSize, type Aspect, type Color } from '@toran/design';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

type CanvasFrameProps = {
  aspect: Aspect;
  /** Points per canvas unit. */
  scale: number;
  backgroundColor: Color;
  children: ReactNode;
  ref?: Ref<View>;
};

/** The clipped surface that layers are drawn on. Touches and screen readers pass over it. */
export function CanvasFrame({ aspect, scale, backgroundColor, children, ref }: CanvasFrameProps) {
  const { width, height } = getCanvasSize(aspect);
  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      style={{
        width: width * scale,
        height: height * scale,
        backgroundColor,
        direction: 'ltr',
        overflow: 'hidden',
        pointerEvents: 'none',
      }}
    >
      {children}
    </View>
  );
}
