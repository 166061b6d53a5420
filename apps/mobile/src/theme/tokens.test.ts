import { getContrastRatio } from '@toran/design';

import { colors } from './tokens';

// The browser's contrast check skips text on a gradient, so each stop is checked here.
const GRADIENT_STOPS = ['celebration', 'accentSubtle', 'secondarySubtle', 'background'];

test.each(['textPrimary', 'textSecondary', 'textTertiary', 'accentText', 'secondary'])(
  '%s has a contrast of at least 4.5 on every gradient',
  (name) => {
    const ratios = GRADIENT_STOPS.map((stop) => getContrastRatio(colors[name], colors[stop]));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
