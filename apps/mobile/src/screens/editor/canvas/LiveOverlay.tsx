import { clipFrameToCanvas } from '@toran/design';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getFrameStyle } from '../../../components/poster/boxStyle';
import { colors } from '../../../theme/tokens';
import { SelectionOutline } from './SelectionBox';
import type { Viewport } from './viewport';

const EMPTY_FRAME = { x: 0, y: 0, width: 0, height: 0, rotation: 0 };
/** The white edges keep a guide visible on a pink poster. */
const GUIDE_STYLE = {
  position: 'absolute',
  backgroundColor: colors.secondary,
  boxShadow: '0px 0px 0px 0.5px rgba(255, 255, 255, 0.8)',
} as const;
const GUIDE_WIDTH = 2;

type LiveOverlayProps = { viewport: Viewport };

/** Draws the snapping guides, and the outline of the layer under the finger. */
export function LiveOverlay({ viewport: { canvas, scale, liveEdit } }: LiveOverlayProps) {
  const outlineStyle = useAnimatedStyle(() => {
    const live = liveEdit.get();
    const frame = live ? clipFrameToCanvas(live.frame, canvas) : EMPTY_FRAME;
    return { ...getFrameStyle(frame, scale), opacity: live ? 1 : 0 };
  });
  const verticalGuideStyle = useAnimatedStyle(() => {
    const x = liveEdit.get()?.guides.x ?? null;
    return { opacity: x === null ? 0 : 1, left: (x ?? 0) * scale - GUIDE_WIDTH / 2 };
  });
  const horizontalGuideStyle = useAnimatedStyle(() => {
    const y = liveEdit.get()?.guides.y ?? null;
    return { opacity: y === null ? 0 : 1, top: (y ?? 0) * scale - GUIDE_WIDTH / 2 };
  });

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Animated.View
        testID="vertical-guide"
        style={[GUIDE_STYLE, { width: GUIDE_WIDTH, height: '100%' }, verticalGuideStyle]}
      />
      <Animated.View
        testID="horizontal-guide"
        style={[GUIDE_STYLE, { width: '100%', height: GUIDE_WIDTH }, horizontalGuideStyle]}
      />
      <Animated.View style={outlineStyle}>
        <SelectionOutline />
      </Animated.View>
    </View>
  );
}
