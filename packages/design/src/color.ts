import type { Color } from './document/layers';

/** The WCAG minimum. */
const MIN_TEXT_CONTRAST = 4.5;

/** Each from 0 to 255. */
export type Channels = [red: number, green: number, blue: number];

export function parseChannels(color: Color): Channels {
  const value = Number.parseInt(color.slice(1), 16);
  return [(value >> 16) & 255, (value >> 8) & 255, value & 255];
}

/** The linear light of each sRGB channel value. A table, because contrast is measured per pixel. */
const LINEAR_LIGHT = Array.from({ length: 256 }, (_, channel) => {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

function getLuminance([red, green, blue]: Channels): number {
  return 0.2126 * LINEAR_LIGHT[red]! + 0.7152 * LINEAR_LIGHT[green]! + 0.0722 * LINEAR_LIGHT[blue]!;
}

/** Returns the WCAG contrast ratio, from 1 to 21. */
export function getChannelContrastRatio(first: Channels, second: Channels): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export function getContrastRatio(first: Color, second: Color): number {
  return getChannelContrastRatio(parseChannels(first), parseChannels(second));
}

/** True if white text has more contrast on `color` than black text has. */
export function isDarkColor(color: Color): boolean {
  return getContrastRatio(color, '#FFFFFF') >= getContrastRatio(color, '#000000');
}

/** Returns white or black, whichever has more contrast with `backgroundColor`: at least 4.5. */
export function getReadableTextColor(backgroundColor: Color): Color {
  return isDarkColor(backgroundColor) ? '#FFFFFF' : '#000000';
}

/** Returns `textColor` if it is readable on `backgroundColor`, and otherwise white or black. */
export function ensureReadable(textColor: Color, backgroundColor: Color): Color {
  return getContrastRatio(textColor, backgroundColor) >= MIN_TEXT_CONTRAST
    ? textColor
    : getReadableTextColor(backgroundColor);
}

export function formatRgba(color: Color, opacity: number): string {
  return `rgba(${parseChannels(color).join(', ')}, ${opacity})`;
}

/** Accepts 3 or 6 hexadecimal digits, with or without `#` and spaces. Otherwise returns null. */
export function parseColorCode(code: string): Color | null {
  const digits = code.replace(/[\s#]/g, '').toUpperCase();
  if (!/^([0-9A-F]{3}){1,2}$/.test(digits)) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}
