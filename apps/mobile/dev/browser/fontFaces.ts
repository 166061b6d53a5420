import { Asset } from 'expo-asset';

import { POSTER_FONT_ASSETS } from '../../src/services/fontAssets';

// In a browser, expo-font rewrites its style sheet for each new font, which unloads the earlier
// fonts for a moment. A word measured then would get a fallback font's width. Faces that are added
// by script stay loaded, and are still downloaded only on first use.
for (const [fontId, asset] of Object.entries(POSTER_FONT_ASSETS)) {
  document.fonts.add(new FontFace(fontId, `url("${Asset.fromModule(asset).uri}")`));
}
