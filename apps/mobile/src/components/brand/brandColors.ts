export const BRAND_COLORS = [
  { name: 'pink', color: '#CC1269' },
  { name: 'red', color: '#B5122B' },
  { name: 'orange', color: '#E8590C' },
  { name: 'yellow', color: '#FFA716' },
  { name: 'green', color: '#19703F' },
  { name: 'teal', color: '#0F6E70' },
  { name: 'blue', color: '#2750B0' },
  { name: 'purple', color: '#6B2FA8' },
  { name: 'brown', color: '#7A4420' },
  { name: 'black', color: '#231A20' },
] as const;

export const DEFAULT_BRAND_COLOR = BRAND_COLORS[0].color;
