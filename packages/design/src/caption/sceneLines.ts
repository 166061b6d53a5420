import type { Layer, TextLayer } from '../document/layers';
import { getCenter } from '../geometry/frames';

/** The layers of one line of a caption, in the order in which they are read. */
type Line = [TextLayer, ...TextLayer[]];

/** The catalog's layer ids for an offer and for the rows of a list. */
const OFFER_IDS = ['offer-prefix', 'offer', 'offer-suffix'];
const ROW_ID_PATTERN = /^(item|price)-(\d+)$/;
const ROW_NUMBER_ID_PATTERN = /^number-\d+$/;

function getText({ text }: TextLayer): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function isCaptionText(layer: Layer): layer is TextLayer {
  return (
    layer.kind === 'text' &&
    layer.opacity > 0 &&
    getText(layer) !== '' &&
    !ROW_NUMBER_ID_PATTERN.test(layer.id)
  );
}

/** Sorts from top to bottom, and the layers of one row in the direction of the script. */
function sortByPosition(layers: TextLayer[], isRightToLeft: boolean): TextLayer[] {
  return [...layers].sort((first, second) => {
    const [firstCenter, secondCenter] = [getCenter(first), getCenter(second)];
    const offsetY = firstCenter.y - secondCenter.y;
    const isSameRow = Math.abs(offsetY) < Math.min(first.height, second.height) / 4;
    return isSameRow ? (firstCenter.x - secondCenter.x) * (isRightToLeft ? -1 : 1) : offsetY;
  });
}

/** A single word above or below a headline is part of its phrase, as in "Happy Diwali". */
function isHeadlinePart(layer: TextLayer): boolean {
  const isSingleWord = !getText(layer).includes(' ');
  return (
    layer.role === 'headline' || (isSingleWord && ['eyebrow', 'subheadline'].includes(layer.role))
  );
}

/** Layers with the same key share a line. */
function getLineKey(layer: TextLayer): string {
  const rowNumber = ROW_ID_PATTERN.exec(layer.id)?.[2];
  if (rowNumber) {
    return `row:${rowNumber}`;
  }
  if (OFFER_IDS.includes(layer.id)) {
    return 'offer:';
  }
  return isHeadlinePart(layer) ? 'headline:' : `layer:${layer.id}`;
}

function groupLines(layers: TextLayer[]): Line[] {
  const linesByKey = new Map<string, Line>();
  for (const layer of layers) {
    const key = getLineKey(layer);
    const line = linesByKey.get(key);
    linesByKey.set(key, line ? [...line, layer] : [layer]);
  }
  return [...linesByKey.values()];
}

function isListRow(line: Line): boolean {
  return line.some(({ role }) => role === 'listItem');
}

function isCallToAction([{ role }]: Line): boolean {
  return role === 'callToAction';
}

function formatLine(line: Line): string {
  if (isListRow(line)) {
    const items = line.filter(({ role }) => role === 'listItem');
    const prices = line.filter(({ role }) => role !== 'listItem');
    return `• ${[...items, ...prices].map(getText).join(' – ')}`;
  }
  const orderedLayers = [...line].sort(
    (first, second) => OFFER_IDS.indexOf(first.id) - OFFER_IDS.indexOf(second.id),
  );
  return orderedLayers.map(getText).join(' ');
}

/** Returns the texts of `layers` in reading order, with each list unbroken and the call to action last. */
export function listSceneLines(layers: Layer[], isRightToLeft: boolean): string[] {
  const lines = groupLines(sortByPosition(layers.filter(isCaptionText), isRightToLeft));
  const rows = lines.filter(isListRow);
  const bodyLines = lines
    .filter((line) => !isCallToAction(line))
    .flatMap((line) => {
      if (line === rows[0]) {
        return rows;
      }
      return isListRow(line) ? [] : [line];
    });
  return [...bodyLines, ...lines.filter(isCallToAction)].map(formatLine);
}
