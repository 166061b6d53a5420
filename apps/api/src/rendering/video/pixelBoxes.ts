import { getBoxArea, type Box } from '@toran/design';

export function createBox(left: number, top: number, right: number, bottom: number): Box {
  return { x: left, y: top, width: Math.max(0, right - left), height: Math.max(0, bottom - top) };
}

export function isOverlapping(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function intersectBoxes(first: Box, second: Box): Box {
  return createBox(
    Math.max(first.x, second.x),
    Math.max(first.y, second.y),
    Math.min(first.x + first.width, second.x + second.width),
    Math.min(first.y + first.height, second.y + second.height),
  );
}

export function uniteBoxes(first: Box, second: Box): Box {
  return createBox(
    Math.min(first.x, second.x),
    Math.min(first.y, second.y),
    Math.max(first.x + first.width, second.x + second.width),
    Math.max(first.y + first.height, second.y + second.height),
  );
}

/** Expands `box` to even coordinates, because 2 × 2 pixels share their chroma samples. */
export function alignBox({ x, y, width, height }: Box): Box {
  return createBox(
    2 * Math.floor(x / 2),
    2 * Math.floor(y / 2),
    2 * Math.ceil((x + width) / 2),
    2 * Math.ceil((y + height) / 2),
  );
}

/** Joins any two of `boxes` whose union adds at most `maxAddedArea`. The results may overlap. */
export function mergeBoxes(boxes: Box[], maxAddedArea: number): Box[] {
  const merged: Box[] = [];
  const pending = boxes.filter((box) => getBoxArea(box) > 0);
  for (let box = pending.pop(); box; box = pending.pop()) {
    const current = box;
    const index = merged.findIndex(
      (other) =>
        getBoxArea(uniteBoxes(current, other)) <=
        getBoxArea(current) + getBoxArea(other) + maxAddedArea,
    );
    if (index === -1) {
      merged.push(current);
    } else {
      pending.push(uniteBoxes(current, merged.splice(index, 1)[0]!));
    }
  }
  return merged;
}
