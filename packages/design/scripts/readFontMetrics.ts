import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font } from 'fontkit';

import { FONTS, type FontId, type FontMetrics } from '../src/text/fonts';
import type { Script } from '../src/text/scripts';

/** A letter without marks, whose bounds give the visual centre of a line in its script. */
const REFERENCE_LETTERS: Record<Script, string> = {
  latin: 'H',
  devanagari: 'म',
  tamil: 'ம',
  telugu: 'ల',
  kannada: 'ಲ',
  malayalam: 'മ',
  bengali: 'ম',
  gujarati: 'મ',
  gurmukhi: 'ਮ',
  odia: 'ମ',
  arabic: 'ط',
};

const resolveModule = createRequire(import.meta.url).resolve;

export function readFontFile(fontId: FontId): Buffer {
  return readFileSync(resolveModule(FONTS[fontId].file));
}

function encodeCoverage(font: Font): string {
  const codePoints = font.characterSet
    .filter((codePoint) => font.hasGlyphForCodePoint(codePoint))
    .sort((left, right) => left - right);
  const covered = new Set(codePoints);
  const rangeEnds = codePoints.filter((codePoint) => !covered.has(codePoint + 1));
  return codePoints
    .filter((codePoint) => !covered.has(codePoint - 1))
    .map((start, index) => (start === rangeEnds[index] ? [start] : [start, rangeEnds[index]]))
    .map((range) => range.map((codePoint) => codePoint?.toString(16)).join('-'))
    .join(' ');
}

export function readFontMetrics(fontId: FontId): FontMetrics {
  const { script } = FONTS[fontId];
  const font = create(readFontFile(fontId)) as Font;
  const convertToEm = (units: number): number => Number((units / font.unitsPerEm).toFixed(3));
  const { minY, maxY } = font.layout(REFERENCE_LETTERS[script]).bbox;
  return {
    contentCenter: convertToEm((font.ascent + font.descent) / 2),
    visualCenter: convertToEm((minY + maxY) / 2),
    spaceWidth: convertToEm(font.layout(' ').advanceWidth),
    coverage: encodeCoverage(font),
  };
}
