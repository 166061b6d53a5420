/** The rows of a QR code, without a quiet zone. A dark module is true. */
export type QrModules = boolean[][];

/** The sides of a module, clockwise: the offset of the neighbour, the start corner and the end. */
const SIDES = [
  { neighbor: [0, -1], start: [0, 0], end: [1, 0] },
  { neighbor: [1, 0], start: [1, 0], end: [1, 1] },
  { neighbor: [0, 1], start: [1, 1], end: [0, 1] },
  { neighbor: [-1, 0], start: [0, 1], end: [0, 0] },
] as const;

/** Maps each corner, as "x y", to the ends of the edges between dark and light that start there. */
function listBoundaryEdges(modules: QrModules): Map<string, string[]> {
  const edges = new Map<string, string[]>();
  modules.forEach((row, y) =>
    row.forEach((isDark, x) => {
      for (const { neighbor, start, end } of SIDES) {
        if (isDark && !modules[y + neighbor[1]]?.[x + neighbor[0]]) {
          const corner = `${x + start[0]} ${y + start[1]}`;
          edges.set(corner, [...(edges.get(corner) ?? []), `${x + end[0]} ${y + end[1]}`]);
        }
      }
    }),
  );
  return edges;
}

/**
 * Returns SVG path data, one unit a module, that outlines the dark areas. Adjacent modules share
 * no edge, so antialiasing cannot leave a seam between them at any scale.
 */
export function traceModules(modules: QrModules): string {
  const edges = listBoundaryEdges(modules);
  const contours: string[] = [];
  for (const [start, ends] of edges) {
    const corners = [start];
    for (let corner = ends.pop(); corner; corner = edges.get(corner)?.pop()) {
      corners.push(corner);
    }
    if (corners.length > 1) {
      contours.push(`M${corners.join('L')}Z`);
    }
  }
  return contours.join('');
}
