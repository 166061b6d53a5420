import { layoutText, type Box, type TextLayoutInput } from '@toran/design';
import { measureGlyphBounds, measureText } from '../../rendering/measureText';

/** Returns the box that the glyphs of `layer` cover, relative to the layer's box. */
export function measureGlyphBox(layer: TextLayoutInput): Box {
  const { fontSize, lines } = layoutText(layer, measureText);
  const runs = lines.flatMap(({ runs: lineRuns, baselineY }) =>
    lineRuns.map((run) => {
      const { ascent, descent } = measureGlyphBounds(run.text, run.fontId);
      return { ...run, top: baselineY - ascent * fontSize, bottom: baselineY + descent * fontSize };
    }),
  );
  const x = Math.min(...runs.map((run) => run.x));
  const y = Math.min(...runs.map((run) => run.top));
  return {
    x,
    y,
    width: Math.max(...runs.map((run) => run.x + run.width)) - x,
    height: Math.max(...runs.map((run) => run.bottom)) - y,
  };
}
