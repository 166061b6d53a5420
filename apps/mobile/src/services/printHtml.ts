import type { Size } from '@toran/design';

// Percentages of the page's width, because iOS does not resolve heights against the page.
// US Letter, the shortest common page, is 129% as tall as it is wide.
const MAX_WIDTH_PERCENT = 92;
const MAX_HEIGHT_PERCENT = 120;

/** Returns a document that shows the whole image at `imageUrl`, centred on one page. */
export function buildPrintHtml(imageUrl: string, { width, height }: Size): string {
  const widthPercent = Math.min(MAX_WIDTH_PERCENT, (MAX_HEIGHT_PERCENT * width) / height);
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  @page { margin: 0; }
  body { margin: 0; padding-top: 4%; }
  img { display: block; margin: 0 auto; width: ${widthPercent}%; max-height: 92vh; object-fit: contain; }
</style>
<img src="${imageUrl}" alt="">`;
}
