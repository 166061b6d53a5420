import { Asset } from 'expo-asset';

import { POSTER_FONT_ASSETS } from '../../src/services/fontAssets';
import { fetchBlob } from './fetchBlob';

const assetsByFontId = new Map(Object.entries(POSTER_FONT_ASSETS));
const rulesByFontId = new Map<string, string>();

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Returns an empty string unless `fontFamily` is a poster font. */
async function loadFontRule(fontFamily: string): Promise<string> {
  const fontId = fontFamily.replaceAll('"', '');
  const asset = assetsByFontId.get(fontId);
  if (asset !== undefined && !rulesByFontId.has(fontId)) {
    const dataUrl = await readDataUrl(await fetchBlob(Asset.fromModule(asset).uri));
    rulesByFontId.set(fontId, `@font-face { font-family: "${fontId}"; src: url("${dataUrl}"); }`);
  }
  return rulesByFontId.get(fontId) ?? '';
}

// A phone has its fonts in the app. The browser keeps each one that it has drawn, to export offline.
document.fonts.addEventListener('loadingdone', ({ fontfaces }) => {
  void Promise.allSettled(fontfaces.map(({ family }) => loadFontRule(family)));
});

/** Returns the `@font-face` rules, with their files embedded, of the poster fonts in `root`. */
export async function getEmbeddedFontCss(root: HTMLElement): Promise<string> {
  const fontFamilies = new Set(
    [...root.querySelectorAll('*')].map((element) => getComputedStyle(element).fontFamily),
  );
  return (await Promise.all([...fontFamilies].map(loadFontRule))).join('\n');
}
