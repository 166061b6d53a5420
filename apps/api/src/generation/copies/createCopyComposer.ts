import { createCanvas, loadImage as decodeImage } from '@napi-rs/canvas';
import { updateSceneLayers, type DesignDocument, type DocumentOrigin } from '@toran/design';
import { createPreviewArtworkLoader } from '../../catalog/artworkLoader';
import type { Content } from '../../catalog/content/loadContent';
import { checkDocument } from '../../catalog/quality/checkDocument';
import type { LoadImage } from '../../rendering';
import { placeAddedLayers } from './addedLayers';
import { composeSample, type ComposedPoster } from './composeSample';
import type { CopyComposer, CopyTask, DesignCopy } from './copyTask';
import { listKeptLayerIds } from './keptTexts';
import { mergeDocument, insertAddedLayers, listAddedLayers } from './mergeDocument';
import { readEditedTexts } from './ownTexts';
import { createSample, type Sample } from './samples';
import { listSlotLayers } from './textSlots';

/** A lost text is worse than any number of faults in the texts that are shown. */
const MISSING_TEXT_FAULT_COUNT = 1000;

/** Loads catalog artwork, and a grey square in place of a photo or of unknown artwork. */
export function createCheckImageLoader(content: Content): LoadImage {
  const loadArtwork = createPreviewArtworkLoader();
  const canvas = createCanvas(8, 8);
  const context = canvas.getContext('2d');
  context.fillStyle = '#808080';
  context.fillRect(0, 0, canvas.width, canvas.height);
  const placeholder = decodeImage(canvas.toBuffer('image/png'));
  return (source) =>
    source.kind === 'artwork' && Object.hasOwn(content.artwork, source.artworkId)
      ? loadArtwork(source)
      : placeholder;
}

/** Returns the origin of `document`, with the texts and the overlay style edited since `base`. */
function updateOrigin(document: DesignDocument, base: ComposedPoster): DocumentOrigin {
  const { origin, brandOverlay, scenes } = document;
  const hasOwnStyle = brandOverlay.style !== base.document.brandOverlay.style;
  return {
    ...origin,
    ownTexts: { ...origin?.ownTexts, ...readEditedTexts(base, scenes[0].layers) },
    ...(hasOwnStyle && { brandStyle: brandOverlay.style }),
  };
}

function countMissingTexts({ origin, scenes }: DesignDocument): number {
  return Object.entries(origin?.ownTexts ?? {}).filter(
    ([slot, text]) => text && listSlotLayers(scenes[0].layers, slot).length === 0,
  ).length;
}

/** Composes on the calling thread, which it blocks. */
export function createCopyComposer(content: Content): CopyComposer {
  const loadImage = createCheckImageLoader(content);

  /** Keeps the design's own layout, unless another one has fewer faults. */
  async function composeBestLayout(
    document: DesignDocument,
    base: ComposedPoster,
    sample: Sample,
  ): Promise<DesignDocument> {
    const origin = updateOrigin(document, base);
    let best = { copy: document, faultCount: Infinity };
    for (const layoutId of sample.layoutIds) {
      const target = composeSample(content, sample, { ...origin, layoutId });
      const merged = mergeDocument(content, base, document, target);
      const copy = { ...merged, origin: { ...origin, layoutId } };
      // The check leaves out the owner's styles, whose faults are no reason to change the layout.
      const faults = await checkDocument(target.document, loadImage);
      const faultCount = faults.length + countMissingTexts(copy) * MISSING_TEXT_FAULT_COUNT;
      if (faultCount < best.faultCount) {
        best = { copy, faultCount };
      }
      if (faultCount === 0) {
        break;
      }
    }
    return best.copy;
  }

  async function composeCopy({ source, document, ...edition }: CopyTask): Promise<DesignCopy> {
    const baseSample = await createSample(content, source, document);
    const sample = await createSample(content, source, edition);
    const base = composeSample(content, baseSample, document.origin ?? {});
    const composed = await composeBestLayout(document, base, sample);

    const addedLayers = listAddedLayers(base, document, composed);
    const placedLayers = await placeAddedLayers(addedLayers, document.aspect, composed, loadImage);
    const layersJson = updateSceneLayers(composed, 0, (layers) =>
      insertAddedLayers(layers, placedLayers, document.scenes[0].layers),
    );
    const isTranslated = edition.language !== document.language;
    return {
      layersJson,
      keptLayerIds: isTranslated
        ? listKeptLayerIds(layersJson, placedLayers, baseSample.wording, sample.wording)
        : [],
    };
  }

  return { composeCopy };
}
