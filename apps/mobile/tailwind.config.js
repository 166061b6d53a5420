const { join } = require('node:path');

const { colors, radii, spacing } = require('./src/theme/tokens');

function toPixels(tokens) {
  return Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, `${value}px`]));
}

module.exports = {
  // Absolute, because the dev project runs Tailwind from its own directory.
  content: [join(__dirname, 'App.tsx'), join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: toPixels(radii), spacing: toPixels(spacing) },
  },
};
