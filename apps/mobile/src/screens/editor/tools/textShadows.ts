import type { TextShadow } from '@toran/design';

export const TEXT_SHADOWS = {
  none: null,
  soft: { color: '#000000', opacity: 0.7, offsetX: 0, offsetY: 0.03, blur: 0.12 },
  hard: { color: '#000000', opacity: 0.85, offsetX: 0.05, offsetY: 0.05, blur: 0 },
  glow: { color: '#FFE066', opacity: 1, offsetX: 0, offsetY: 0, blur: 0.25 },
} as const satisfies Record<string, TextShadow | null>;

export type TextShadowName = keyof typeof TEXT_SHADOWS;

export const TEXT_SHADOW_NAMES = Object.keys(TEXT_SHADOWS) as TextShadowName[];

/** Returns the preset that `shadow` resembles most, because templates have shadows of their own. */
export function classifyShadow(shadow: TextShadow | null): TextShadowName {
  if (!shadow) {
    return 'none';
  }
  if (shadow.blur === 0) {
    return 'hard';
  }
  return shadow.offsetY === 0 ? 'glow' : 'soft';
}
