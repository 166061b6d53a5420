import type { Box, Size } from '../document/layers';

export function getBoxArea({ width, height }: Size): number {
  return width * height;
}

export function getOverlapArea(first: Box, second: Box): number {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const width = Math.max(0, right - Math.max(first.x, second.x));
  return width * Math.max(0, bottom - Math.max(first.y, second.y));
}

export function getBoundingBox(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

export function touchesCanvasEdge({ x, y, width, height }: Box, canvas: Size): boolean {
  return x <= 0 || y <= 0 || x + width >= canvas.width || y + height >= canvas.height;
}
