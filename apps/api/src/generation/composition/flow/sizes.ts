import type { FlowInput } from './flowLayout';

/** Small text shrinks less than a headline does. */
export function scaleSmallText({ scale }: FlowInput, fontSize: number): number {
  return fontSize * Math.sqrt(scale);
}

export function scaleGap({ scale }: FlowInput, gap: number): number {
  return gap * scale ** 0.7;
}
