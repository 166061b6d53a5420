import {
  getCanvasSize,
  getCenter,
  getChannelContrastRatio,
  parseChannels,
  type Aspect,
  type Color,
  type Frame,
  type Layer,
} from '@toran/design';
import { MIN_FONT_SIZE } from '../../catalog/composition/fitText';
import { STORY_SAFE_MARGIN } from '../../catalog/composition/page';
import type { BackgroundSample } from '../../catalog/quality/backgroundSamples';
import { doFramesOverlap, measureTextLayer } from '../../catalog/quality/textGeometry';

type SampleBackground = (frame: Frame) => BackgroundSample[];

const EDGE_MARGIN = 40;
const STORY_MARGIN = STORY_SAFE_MARGIN + 10;
const GRID_STEP = 24;
const SCALABLE_KINDS: Layer['kind'][] = ['image', 'shape', 'text'];
const SCALES = [1, 0.8, 0.6];
const MIN_CONTRAST = 4.5;
const MAX_UNREADABLE_SHARE = 0.02;

export function getVisibleFrame(layer: Layer): Frame {
  return layer.kind === 'text' && layer.text.trim() ? measureTextLayer(layer).glyphFrame : layer;
}

function listTextColors(ownColor: Color): Color[] {
  return [ownColor, '#FFFFFF', '#000000'];
}

function isReadable(color: Color, { rgb }: BackgroundSample): boolean {
  return getChannelContrastRatio(parseChannels(color), rgb) >= MIN_CONTRAST;
}

function listSteps(min: number, max: number, preferred: number): number[] {
  const count = Math.max(0, Math.floor((max - min) / GRID_STEP) + 1);
  const steps = Array.from({ length: count }, (_, index) => min + index * GRID_STEP);
  return count > 0 ? [Math.min(Math.max(preferred, min), max), ...steps] : [];
}

/** Returns the positions of `preferred` at `scale` in the safe area, nearest first. */
function listPositions(preferred: Frame, scale: number, aspect: Aspect): Frame[] {
  const canvas = getCanvasSize(aspect);
  const marginY = aspect === '9:16' ? STORY_MARGIN : EDGE_MARGIN;
  const [width, height] = [preferred.width * scale, preferred.height * scale];
  const center = getCenter(preferred);
  const [left, top] = [center.x - width / 2, center.y - height / 2];
  return listSteps(EDGE_MARGIN, canvas.width - EDGE_MARGIN - width, left)
    .flatMap((x) =>
      listSteps(marginY, canvas.height - marginY - height, top).map((y) => ({ x, y })),
    )
    .sort((a, b) => Math.hypot(a.x - left, a.y - top) - Math.hypot(b.x - left, b.y - top))
    .map((position) => ({ ...position, width, height, rotation: 0 }));
}

/** Tests the middle line of `frame` first, which is cheap and rules out most positions. */
function isEverySample(
  sample: SampleBackground,
  frame: Frame,
  predicate: (sample: BackgroundSample) => boolean,
): boolean {
  const middleLine = { ...frame, y: getCenter(frame).y, height: 1 };
  return sample(middleLine).every(predicate) && sample(frame).every(predicate);
}

/** Returns the scales at which every text of `group` stays readable. A QR code keeps its size. */
function listScales(group: Layer[]): number[] {
  if (group.some(({ kind }) => !SCALABLE_KINDS.includes(kind))) {
    return [1];
  }
  const fontSizes = group.flatMap((layer) => (layer.kind === 'text' ? layer.fontSize : []));
  const minScale = Math.min(1, MIN_FONT_SIZE / Math.min(...fontSizes));
  return SCALES.filter((scale) => scale >= minScale);
}

/** Prefers a position where bare text is readable, and then one clear of the illustration. */
export function findPosition(
  group: Layer[],
  preferred: Frame,
  aspect: Aspect,
  obstacles: Frame[],
  sample: SampleBackground,
): Frame {
  const positions = listScales(group).flatMap((scale) => listPositions(preferred, scale, aspect));
  const freePositions = positions.filter(
    (frame) => !obstacles.some((obstacle) => doFramesOverlap(frame, obstacle)),
  );
  const [lowestLayer] = group;
  const textColors = lowestLayer?.kind === 'text' ? listTextColors(lowestLayer.color) : [];
  const isClear = (point: BackgroundSample): boolean => !point.isOnIllustration;
  const predicates = textColors.map(
    (color) => (point: BackgroundSample) => isClear(point) && isReadable(color, point),
  );
  for (const predicate of [...predicates, isClear]) {
    const position = freePositions.find((frame) => isEverySample(sample, frame, predicate));
    if (position) {
      return position;
    }
  }
  return freePositions[0] ?? positions[0] ?? preferred;
}

/** Text that would vanish on its new background turns white or black. A shadow prevents that. */
export function keepReadable(layer: Layer, sample: SampleBackground): Layer {
  if (layer.kind !== 'text' || layer.shadow) {
    return layer;
  }
  const points = sample(getVisibleFrame(layer));
  const countUnreadablePoints = (color: Color): number =>
    points.filter((point) => !isReadable(color, point)).length;
  if (countUnreadablePoints(layer.color) <= points.length * MAX_UNREADABLE_SHARE) {
    return layer;
  }
  const [color = layer.color] = listTextColors(layer.color).sort(
    (first, second) => countUnreadablePoints(first) - countUnreadablePoints(second),
  );
  return { ...layer, color };
}
