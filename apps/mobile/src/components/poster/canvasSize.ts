import { getCanvasSize, type Aspect, type Size } from '@toran/design';

/** Returns the largest size with the proportions of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

export function getWidthForHeight(aspect: Aspect, height: number): number {
  const canvas = getCanvasSize(aspect);
  return (height * canvas.width) / canvas.height;
}
