import { getPosterStyle } from '../../catalog/composeTemplate';
import type { PosterStyle } from '../../catalog/composition/composePoster';
import type { BaseLayout } from '../../catalog/composition/layout';
import { getCopy, getRecord, type Content } from '../../catalog/content/loadContent';
import { listCopyFields, type Copy } from '../../catalog/content/schemas';
import { LAYOUTS } from '../../catalog/layouts';
import { planScenes } from '../../catalog/video/composeVideo';
import { adaptWording } from '../composition/adaptWording';
import { listDefaultHeroIds } from '../composition/defaultHeroes';
import { FLOW_LAYOUTS } from '../composition/flow';
import { normalizeWording } from '../composition/normalizeWording';
import { getGeneratedStyle } from '../composition/posterComposition';
import type { Wording } from '../posterBrief';
import { createBuiltInBriefWriter } from '../writing/createBuiltInBriefWriter';
import type { AiResultSource, CopySource, Edition } from './copyTask';

/** One scene of a template or of an AI result in one edition, without the owner's edits. */
export type Sample = {
  style: PosterStyle;
  wording: Wording;
  /** The layouts that can show `wording`, the design's own first. */
  layoutIds: [string, ...string[]];
  /** The only layout of a video template's scene, whatever `layoutIds` names. */
  sceneLayout?: BaseLayout;
};

const FLOW_LAYOUT_IDS = Object.keys(FLOW_LAYOUTS) as Sample['layoutIds'];

function toWording(copy: Copy): Wording {
  return { copy, factFields: listCopyFields(copy), extraOffers: [], notes: [] };
}

/** A flow layout needs a hero, and cannot show a frame or a photo. */
function listLayoutIds({ artworkSet: { layoutId, slots } }: PosterStyle): Sample['layoutIds'] {
  const fallbackIds = slots.hero && !slots.frame && !slots.photo ? FLOW_LAYOUT_IDS : [];
  return [layoutId, ...fallbackIds.filter((id) => id !== layoutId)];
}

async function createAiSample(
  content: Content,
  { composition, request, seed, resultIndex }: AiResultSource,
  { aspect, language }: Edition,
): Promise<Sample> {
  // The built-in writer gives the same wording each time, which a copy of this copy depends on.
  const brief = await createBuiltInBriefWriter(content).writeBrief({ ...request, language }, seed);
  const rewritten = brief.wordings[resultIndex % brief.wordings.length];
  const wording =
    language === composition.language || !rewritten
      ? composition.wording
      : normalizeWording(rewritten);
  const style = getGeneratedStyle(content, { ...composition, language, wording }, aspect);
  const catalogLayout = LAYOUTS[style.artworkSet.layoutId];
  if (!catalogLayout) {
    return { style, wording, layoutIds: listLayoutIds(style) };
  }
  const copy = adaptWording(wording, catalogLayout);
  if (copy) {
    return { style, wording: toWording(copy), layoutIds: listLayoutIds(style) };
  }

  // The result's layout cannot show every fact in this language.
  const [heroId] = [...brief.heroIds, ...listDefaultHeroIds(brief.contentType, request.categoryId)];
  const slots = { hero: heroId, ...style.artworkSet.slots };
  const artworkSet = { ...style.artworkSet, slots };
  return { style: { ...style, artworkSet }, wording, layoutIds: FLOW_LAYOUT_IDS };
}

/** Returns one sample for each scene. Their count is the same in every edition. */
export async function createSamples(
  content: Content,
  source: CopySource,
  { aspect, language }: Edition,
): Promise<Sample[]> {
  if (source.kind === 'aiResult') {
    return [await createAiSample(content, source, { aspect, language })];
  }
  const { messageId, storyboardId } = source.composition;
  const style = getPosterStyle(content, { ...source.composition, aspect, language });
  if (!storyboardId) {
    const wording = toWording(getCopy(content, messageId, language));
    return [{ style, wording, layoutIds: listLayoutIds(style) }];
  }
  const message = getRecord(content.messages, messageId, 'message');
  return planScenes(content, message, style, storyboardId).map((plan) => ({
    style: plan.style,
    wording: toWording(plan.copy),
    layoutIds: [plan.kind],
    sceneLayout: plan.layout,
  }));
}
