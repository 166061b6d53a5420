import {
  applyFrame,
  getCanvasSize,
  getCenter,
  isRightToLeftLanguage,
  keepFrameOnCanvas,
  replaceLayer,
  rotateFrame,
  transformFrame,
  updateSceneLayers,
  type DesignDocument,
  type Layer,
  type Vector,
} from '@toran/design';
import { checkDocument } from '../../catalog/quality/checkDocument';
import type { LoadImage } from '../../rendering';
import type { Edition } from './copyTask';
import { getOffset, getScale, isUniformScale, type MovedGroup } from './layerMoves';

/** A group goes to the owner's position, or by the owner's offset from where the layout put it. */
type Placement = 'position' | 'offset';

type CheckedCopy = { copy: DesignDocument; faultCount: number };

/** Bounds the time that the checks take. Further groups stay where the layout put them. */
const MAX_SINGLE_CHECK_COUNT = 6;

/** A right-to-left layout is the mirror image of a left-to-right one. */
function isMirrored(source: Edition, target: Edition): boolean {
  return isRightToLeftLanguage(source.language) !== isRightToLeftLanguage(target.language);
}

function getNewCenter(
  group: MovedGroup,
  placement: Placement,
  source: Edition,
  target: Edition,
): Vector {
  const { width, height } = getCanvasSize(target.aspect);
  const ratioY = height / getCanvasSize(source.aspect).height;
  if (placement === 'position') {
    const { x, y } = getCenter(group.edited);
    return { x: isMirrored(source, target) ? width - x : x, y: y * ratioY };
  }
  const { x, y } = getCenter(group.anchor);
  const offset = getOffset(group);
  return { x: x + (isMirrored(source, target) ? -offset.x : offset.x), y: y + offset.y * ratioY };
}

/** A side drag changes the shape of one box. Its text keeps the owner's font size. */
function stretchLayer(layer: Layer, { original, edited }: MovedGroup): Layer {
  const scale = getScale(original, edited);
  const { x, y } = getCenter(layer);
  const [width, height] = [layer.width * scale.x, layer.height * scale.y];
  const box = { x: x - width / 2, y: y - height / 2, width, height };
  return layer.kind === 'text' && original.kind === 'text' && edited.kind === 'text'
    ? { ...layer, ...box, fontSize: layer.fontSize * (edited.fontSize / original.fontSize) }
    : { ...layer, ...box };
}

function moveGroup(
  copy: DesignDocument,
  group: MovedGroup,
  placement: Placement,
  source: Edition,
): DesignDocument {
  const { original, edited, anchor } = group;
  const scale = getScale(original, edited);
  const isStretched = !isUniformScale(scale);
  const factor = isStretched ? 1 : scale.x;
  const [width, height] = [anchor.width * factor, anchor.height * factor];
  const { x, y } = getNewCenter(group, placement, source, copy);
  const frame = { x: x - width / 2, y: y - height / 2, width, height, rotation: anchor.rotation };
  const degrees = edited.rotation - original.rotation;
  const anchorFrame = keepFrameOnCanvas(
    rotateFrame(frame, isMirrored(source, copy) ? -degrees : degrees),
    getCanvasSize(copy.aspect),
  );
  const movedLayers = group.layers
    .map((layer) => applyFrame(layer, transformFrame(layer, anchor, anchorFrame)))
    .map((layer) => (isStretched && layer.id === anchor.id ? stretchLayer(layer, group) : layer));
  return updateSceneLayers(copy, 0, (layers) => movedLayers.reduce(replaceLayer, layers));
}

/**
 * Repeats on `copy` the moves that the owner made in the edition `source`. With the same aspect all
 * of them are kept; with another, those that add no fault to the quality check.
 */
export async function applyMoves(
  copy: DesignDocument,
  groups: MovedGroup[],
  source: Edition,
  loadImage: LoadImage,
): Promise<DesignDocument> {
  if (groups.length === 0) {
    return copy;
  }
  const isSameAspect = copy.aspect === source.aspect;
  const placements: Placement[] = isSameAspect ? ['position', 'offset'] : ['offset', 'position'];

  async function checkCopy(candidate: DesignDocument): Promise<CheckedCopy> {
    return { copy: candidate, faultCount: (await checkDocument(candidate, loadImage)).length };
  }

  async function moveWithFewestFaults(
    start: DesignDocument,
    movedGroups: MovedGroup[],
  ): Promise<CheckedCopy> {
    const candidates = placements.map((placement) =>
      movedGroups.reduce((moved, group) => moveGroup(moved, group, placement, source), start),
    );
    const checkedCopies = await Promise.all(candidates.map(checkCopy));
    return checkedCopies.reduce((best, next) => (next.faultCount < best.faultCount ? next : best));
  }

  // Layers that the owner swapped are sound only when they move together.
  const allMoved = await moveWithFewestFaults(copy, groups);
  if (isSameAspect) {
    return allMoved.copy;
  }
  let accepted = await checkCopy(copy);
  if (allMoved.faultCount <= accepted.faultCount) {
    return allMoved.copy;
  }
  for (const group of groups.slice(0, MAX_SINGLE_CHECK_COUNT)) {
    const candidate = await moveWithFewestFaults(accepted.copy, [group]);
    accepted = candidate.faultCount <= accepted.faultCount ? candidate : accepted;
  }
  return accepted.copy;
}
