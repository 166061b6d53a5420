import type { FontId } from '@toran/design';
import { useEffect, useState } from 'react';

import { reportError } from '../services/crashReporting';
import { isFontLoaded, loadFont } from '../services/fonts';

/** Loads `fontId` on demand. Returns its `fontFamily`, or undefined until it has loaded. */
export function useFontFamily(fontId: FontId | null): string | undefined {
  const [loadedFontId, setLoadedFontId] = useState<FontId | null>(null);
  const isReady = fontId !== null && (fontId === loadedFontId || isFontLoaded(fontId));

  useEffect(() => {
    if (fontId !== null && !isReady) {
      loadFont(fontId).then(() => setLoadedFontId(fontId), reportError);
    }
  }, [fontId, isReady]);

  return isReady ? fontId : undefined;
}
