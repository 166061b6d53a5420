import { layoutText, type TextLayout, type TextLayoutInput, type TextRun } from '../src';

/** Lays out `text` with every code point half an em wide; by default on one line at size 100. */
export function layoutSample(text: string, style: Partial<TextLayoutInput> = {}): TextLayout {
  const layer: TextLayoutInput = {
    text,
    fontId: 'poppins-bold',
    fontSize: 100,
    width: 5000,
    height: 1000,
    alignment: 'left',
    letterSpacing: 0,
    ...style,
  };
  return layoutText(layer, (segment) => [...segment].length / 2);
}

/** Returns the runs of the first line from left to right. */
export function listRuns(text: string, style: Partial<TextLayoutInput> = {}): TextRun[] {
  return layoutSample(text, style).lines[0]!.runs.sort((left, right) => left.x - right.x);
}
