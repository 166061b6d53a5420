import { getBrandZones } from '../brand/resolveBrandLayers';
import { listBadges } from '../document/badges';
import { getCanvasSize, type DesignDocument } from '../document/document';
import type { Box, Layer } from '../document/layers';
import { getOverlapArea } from '../geometry/boxes';
import { MIN_QR_CARD_WIDTH, QR_CARD_HEIGHT_RATIO } from './qrCodeFrame';

/** In canvas units. */
const EDGE_MARGIN = 40;
const GRID_STEP = 20;
const CLEARANCE = 12;
const CARD_SIZE = { width: MIN_QR_CARD_WIDTH, height: MIN_QR_CARD_WIDTH * QR_CARD_HEIGHT_RATIO };
/** The cost of covering one square unit. */
const COSTS = { qrCode: 1000, text: 50, badge: 5, picture: 1, decoration: 0 };

function getCoverCost(layer: Layer): number {
  switch (layer.kind) {
    case 'qrCode':
    case 'text':
      return COSTS[layer.kind];
    case 'image':
      return ['background', 'ornament'].includes(layer.role) ? COSTS.decoration : COSTS.picture;
    case 'shape':
      return COSTS.decoration;
  }
}

/** From `max` down to `min`. */
function listSteps(min: number, max: number): number[] {
  const length = Math.max(0, Math.floor((max - min) / GRID_STEP)) + 1;
  return Array.from({ length }, (_, index) => max - index * GRID_STEP);
}

/** Returns the box for a new code that covers the least text, then of badges and pictures. */
export function placeQrCode(
  { aspect, brandOverlay }: Pick<DesignDocument, 'aspect' | 'brandOverlay'>,
  layers: Layer[],
): Box {
  const canvas = getCanvasSize(aspect);
  const obstacles = [
    ...layers.map((layer) => ({ box: layer, cost: getCoverCost(layer) })),
    ...listBadges(layers)
      .flat()
      .map((box) => ({ box, cost: COSTS.badge })),
    ...getBrandZones(brandOverlay, aspect).map((box) => ({ box, cost: COSTS.text })),
  ].filter(({ cost }) => cost > 0);

  function getCost({ x, y, width, height }: Box): number {
    const size = { width: width + 2 * CLEARANCE, height: height + 2 * CLEARANCE };
    const area = { x: x - CLEARANCE, y: y - CLEARANCE, ...size };
    return obstacles.reduce((sum, { box, cost }) => sum + cost * getOverlapArea(area, box), 0);
  }

  const xs = listSteps(EDGE_MARGIN, canvas.width - EDGE_MARGIN - CARD_SIZE.width);
  const ys = listSteps(
    EDGE_MARGIN + brandOverlay.topInset,
    canvas.height - EDGE_MARGIN - CARD_SIZE.height,
  );
  // Of equal candidates, the first is nearest to the bottom right corner.
  return ys
    .flatMap((y) => xs.map((x) => ({ x, y, ...CARD_SIZE })))
    .map((box) => ({ box, cost: getCost(box) }))
    .reduce((best, candidate) => (candidate.cost < best.cost ? candidate : best)).box;
}
