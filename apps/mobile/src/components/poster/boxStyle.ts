import type { Box, Frame } from '@toran/design';

type BoxStyle = {
  position: 'absolute';
  left: number;
  top: number;
  width: number;
  height: number;
};

/** Converts `box` from canvas units to points. */
export function getBoxStyle({ x, y, width, height }: Box, scale: number): BoxStyle {
  'worklet';
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

type FrameStyle = BoxStyle & { transform: [{ rotate: string }] };

export function getFrameStyle(frame: Frame, scale: number): FrameStyle {
  'worklet';
  return { ...getBoxStyle(frame, scale), transform: [{ rotate: `${frame.rotation}deg` }] };
}
