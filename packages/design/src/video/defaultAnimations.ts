import type { ImageLayer, Layer, LayerAnimation, Size, TextRole } from '../document/layers';
import { getBoxArea, touchesCanvasEdge } from '../geometry/boxes';
import { getCenter } from '../geometry/frames';
import { detectScript } from '../text/scripts';
import type { LayerGroup } from './layerGroups';

const STILL: LayerAnimation = { entrance: 'none', motion: 'none' };

const TEXT_ANIMATIONS: Record<TextRole, LayerAnimation> = {
  eyebrow: { entrance: 'wipe', motion: 'none' },
  headline: { entrance: 'rise', motion: 'none' },
  subheadline: { entrance: 'rise', motion: 'none' },
  body: { entrance: 'rise', motion: 'none' },
  listItem: { entrance: 'wipe', motion: 'none' },
  price: { entrance: 'pop', motion: 'none' },
  discount: { entrance: 'pop', motion: 'none' },
  date: { entrance: 'wipe', motion: 'none' },
  personName: { entrance: 'rise', motion: 'none' },
  callToAction: { entrance: 'pop', motion: 'pulse' },
  note: { entrance: 'fade', motion: 'none' },
  brand: { entrance: 'fade', motion: 'none' },
};

// The catalog's round decorations. Those with rotational symmetry spin, and the others swell.
const SYMMETRIC_ARTWORK_IDS = ['pongal-sun', 'mandala-halo', 'filigree-medallion'];
const SYMMETRIC_SHAPE_ID = /^(rosette|seal|seal-shadow|backing-(rear|front|star|beads|rays))$/;
const DISC_ID = /^(halo|backing-ring|sun-\d)$/;

const MAX_RULE_HEIGHT = 24;
const MAX_ICON_AREA = 130 * 130;
/** A hero that ends in this last fraction of the canvas height stands on the bottom edge. */
const GROUND_FRACTION = 0.14;

export function isSquare({ width, height }: Size): boolean {
  return Math.abs(width - height) <= 0.01 * width;
}

function isSymmetric(layer: Layer): boolean {
  return layer.kind === 'image'
    ? layer.source.kind === 'artwork' && SYMMETRIC_ARTWORK_IDS.includes(layer.source.artworkId)
    : SYMMETRIC_SHAPE_ID.test(layer.id);
}

/** Returns the motion that `layer` has apart from its group, such as a seal behind its text. */
export function getOwnMotion(layer: Layer): LayerAnimation['motion'] | null {
  if (layer.animation) {
    return layer.animation.motion === 'spin' ? 'spin' : null;
  }
  if (isSquare(layer) && isSymmetric(layer)) {
    return 'spin';
  }
  return isSquare(layer) && DISC_ID.test(layer.id) ? 'zoom' : null;
}

/** True if `hero` stands on the bottom of the canvas, or on a floor or platform among `layers`. */
export function isGrounded(hero: Layer, layers: Layer[], canvas: Size): boolean {
  const { x } = getCenter(hero);
  const bottom = hero.y + hero.height;
  const isFloor = (layer: Layer): boolean =>
    (layer.kind === 'image' || layer.kind === 'shape') &&
    layer.y > hero.y &&
    layer.y < bottom &&
    layer.x < x &&
    layer.x + layer.width > x &&
    layer.width > hero.width / 2;
  return bottom >= canvas.height * (1 - GROUND_FRACTION) || layers.some(isFloor);
}

function getImageAnimation(layer: ImageLayer, layers: Layer[], canvas: Size): LayerAnimation {
  const isAtEdge = touchesCanvasEdge(layer, canvas);
  switch (layer.role) {
    case 'background':
      return STILL;
    case 'hero':
      return {
        entrance: isAtEdge ? 'fade' : 'pop',
        motion: isAtEdge || isGrounded(layer, layers, canvas) ? 'zoom' : 'float',
      };
    case 'photo':
      return { entrance: isAtEdge ? 'fade' : 'rise', motion: 'zoom' };
    case 'logo':
      return { entrance: 'pop', motion: 'none' };
    case 'ornament':
      return layer.id === 'header' ? { entrance: 'none', motion: 'float' } : STILL;
  }
}

function getShapeAnimation(
  { primaryLayer, layers, box }: LayerGroup,
  canvas: Size,
): LayerAnimation {
  if (primaryLayer.id === 'rays') {
    return { entrance: 'none', motion: 'spin' };
  }
  if (touchesCanvasEdge(box, canvas)) {
    return STILL;
  }
  if (layers.length === 1 && box.height <= MAX_RULE_HEIGHT) {
    return { entrance: 'wipe', motion: 'none' };
  }
  if (getBoxArea(box) <= MAX_ICON_AREA) {
    return { entrance: 'pop', motion: primaryLayer.id === 'sparkles' ? 'pulse' : 'none' };
  }
  return STILL;
}

function getDefaultAnimation(
  group: LayerGroup,
  sceneLayers: Layer[],
  canvas: Size,
): LayerAnimation {
  switch (group.primaryLayer.kind) {
    case 'text':
      return TEXT_ANIMATIONS[group.primaryLayer.role];
    case 'image':
      return getImageAnimation(group.primaryLayer, sceneLayers, canvas);
    case 'shape':
      return getShapeAnimation(group, canvas);
    case 'qrCode':
      return STILL;
  }
}

function hasJoinedLetters(layer: Layer): boolean {
  return layer.kind === 'text' && (detectScript(layer.text) ?? 'latin') !== 'latin';
}

/** Returns the `animation` of the primary layer, or else the one for its kind and role. */
export function getGroupAnimation(
  group: LayerGroup,
  sceneLayers: Layer[],
  canvas: Size,
): LayerAnimation {
  const { primaryLayer, layers, box } = group;
  const { entrance, motion } =
    primaryLayer.animation ?? getDefaultAnimation(group, sceneLayers, canvas);
  // A wipe would cut through a card, or show parts of conjuncts, which read as other letters.
  const canWipe = layers.length === 1 && !hasJoinedLetters(primaryLayer);
  const canFloat = box.y + box.height < canvas.height;
  return {
    entrance: entrance === 'wipe' && !canWipe ? 'rise' : entrance,
    motion: motion === 'float' && !canFloat ? 'zoom' : motion,
  };
}
