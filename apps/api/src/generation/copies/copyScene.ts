import type { BrandOverlayStyle, DesignDocument, Layer, Scene } from '@toran/design';
import type { Content } from '../../catalog/content/loadContent';
import { checkDocument } from '../../catalog/quality/checkDocument';
import type { LoadImage } from '../../rendering';
import { placeAddedLayers } from './addedLayers';
import { applyMoves } from './applyMoves';
import { composeSample, type ComposedPoster } from './composeSample';
import { findMoves, listMovedGroups } from './layerMoves';
import { insertAddedLayers } from './layerOrder';
import { readEditedTexts } from './ownTexts';
import type { Sample } from './samples';
import { applyStyleEdits, getChanges } from './styleEdits';
import { findSlot, listSlotLayers, type SlotTexts } from './textSlots';

export type CopyTools = { content: Content; loadImage: LoadImage };

type SceneTask = {
  document: DesignDocument;
  scene: Scene;
  /** The index of the template's scene that `baseSample` and `sample` show. */
  sceneIndex: number;
  /** In the edition of `document`. */
  baseSample: Sample;
  /** In the edition of the copy. */
  sample: Sample;
};

type OwnChoices = { ownTexts: SlotTexts; brandStyle: BrandOverlayStyle | undefined };

/** A text without a layer is worse than any number of faults in the texts that have one. */
const MISSING_TEXT_FAULT_COUNT = 1000;

function listMissingSlots({ document }: ComposedPoster, ownTexts: SlotTexts): string[] {
  return Object.keys(ownTexts).filter(
    (slot) => ownTexts[slot] && listSlotLayers(document.scenes[0].layers, slot).length === 0,
  );
}

/** Keeps the design's own layout, unless another one sets the texts with fewer faults. */
async function selectLayoutId(
  { content, loadImage }: CopyTools,
  sample: Sample,
  choices: OwnChoices,
): Promise<string> {
  let best = { layoutId: sample.layoutIds[0], faultCount: Infinity };
  if (sample.layoutIds.length === 1) {
    return best.layoutId;
  }
  for (const layoutId of sample.layoutIds) {
    const poster = composeSample(content, sample, { ...choices, layoutId });
    const faultCount =
      (await checkDocument(poster.document, loadImage)).length +
      listMissingSlots(poster, choices.ownTexts).length * MISSING_TEXT_FAULT_COUNT;
    if (faultCount === 0) {
      return layoutId;
    }
    if (faultCount < best.faultCount) {
      best = { layoutId, faultCount };
    }
  }
  return best.layoutId;
}

/** Returns the layers that the owner added, and their texts that `target` has no layer for. */
function listAddedLayers(
  layers: Layer[],
  base: ComposedPoster,
  target: ComposedPoster,
  ownTexts: SlotTexts,
): Layer[] {
  const composedIds = [base, target].flatMap(({ document }) =>
    document.scenes[0].layers.map(({ id }) => id),
  );
  const missingSlots = listMissingSlots(target, ownTexts);
  return layers.filter((layer) => {
    const slot = findSlot(layer);
    return slot === null ? !composedIds.includes(layer.id) : missingSlots.includes(slot);
  });
}

/**
 * Returns a copy of `document` with `scene` alone. It is a three-way merge: the changes from the
 * scene as it was first composed to the owner's version are applied to a new composition.
 */
export async function copyScene(
  tools: CopyTools,
  { document, scene, sceneIndex, baseSample, sample }: SceneTask,
): Promise<DesignDocument> {
  const { content, loadImage } = tools;
  const base = composeSample(content, baseSample, { ...document.origin, ...scene.origin });
  const overlayEdits = getChanges(base.document.brandOverlay, document.brandOverlay);
  const brandStyle = overlayEdits.style ?? document.origin?.brandStyle;
  const ownTexts = { ...scene.origin?.ownTexts, ...readEditedTexts(base, scene.layers) };
  const moves = findMoves(content, base, scene.layers);

  // The owner's positions are all kept on a canvas of the same aspect, and suit only their layout.
  const ownLayoutId = scene.origin?.layoutId ?? baseSample.layoutIds[0];
  const keepsLayout =
    moves.size > 0 &&
    sample.style.aspect === document.aspect &&
    sample.layoutIds.includes(ownLayoutId);
  const layoutId = keepsLayout
    ? ownLayoutId
    : await selectLayoutId(tools, sample, { ownTexts, brandStyle });
  const target = composeSample(content, sample, { ownTexts, brandStyle, layoutId });
  const { aspect, language, brandOverlay } = target.document;
  const { topInset, bottomInset } = brandOverlay;
  const layers = applyStyleEdits(content, base, scene.layers, target);
  const copiedScene = { ...scene, layers, origin: { sceneIndex, layoutId, ownTexts } };
  const unmovedCopy: DesignDocument = {
    ...document,
    aspect,
    language,
    scenes: [copiedScene],
    brandOverlay: { ...brandOverlay, ...overlayEdits, topInset, bottomInset },
    ...(brandStyle && { origin: { ...document.origin, brandStyle } }),
  };

  const movedGroups = listMovedGroups(moves, base, target, layers);
  const copy = await applyMoves(unmovedCopy, movedGroups, document, loadImage);

  const addedLayers = listAddedLayers(scene.layers, base, target, ownTexts);
  const placedLayers = await placeAddedLayers(addedLayers, document.aspect, copy, loadImage);
  const mergedLayers = insertAddedLayers(copy.scenes[0].layers, placedLayers, scene.layers);
  return { ...copy, scenes: [{ ...copiedScene, layers: mergedLayers }] };
}
