import type { DesignDocument } from '@toran/design';
import { createPreviewArtworkLoader } from '../../catalog/artworkLoader';
import type { Content } from '../../catalog/content/loadContent';
import { LAYOUTS } from '../../catalog/layouts';
import { checkDocument } from '../../catalog/quality/checkDocument';
import { renderTemplatePreview } from '../../rendering';
import type { PosterBrief, Wording } from '../posterBrief';
import type { GeneratedPoster } from '../posterGenerator';
import { adaptWording } from './adaptWording';
import { listCandidates } from './candidates';
import { getCatalogUsage } from './catalogUsage';
import type { CompositionTask } from './compositionTask';
import { FLOW_LAYOUTS } from './flow';
import { getCombinationKey, type Look } from './look';
import { normalizeWording } from './normalizeWording';
import { composeGeneratedPoster } from './posterComposition';
import { rankCandidates } from './rankCandidates';
import { scoreDocument } from './scoreDocument';
import { selectPoster, type Draft } from './selectPoster';

export type PosterComposer = {
  /** Returns four different posters, best first. */
  composePosters: (task: CompositionTask) => Promise<GeneratedPoster[]>;
};

const POSTER_COUNT = 4;
/** Stricter than the catalog's check, because preview artwork samples differently from the full. */
const MAX_FAILING_SHARE = 0.005;

/** Returns the wording of each result: the `wordings` in turn, repeated as needed. */
function listWordings({ wordings }: PosterBrief): Wording[] {
  const normalized = wordings.slice(0, POSTER_COUNT).map(normalizeWording);
  return Array.from({ length: POSTER_COUNT }, () => normalized)
    .flat()
    .slice(0, POSTER_COUNT);
}

/** Composes on the calling thread, which it blocks. */
export function createPosterComposer(content: Content): PosterComposer {
  const catalogUsage = getCatalogUsage(content);
  const loadImage = createPreviewArtworkLoader();

  function listUsableLayoutIds({ contentType }: PosterBrief, wording: Wording): string[] {
    const catalogIds = [...(catalogUsage.layoutIds.get(contentType) ?? [])].filter(
      (id) => LAYOUTS[id] && adaptWording(wording, LAYOUTS[id]),
    );
    return [...catalogIds, ...Object.keys(FLOW_LAYOUTS)];
  }

  async function composePosters(task: CompositionTask): Promise<GeneratedPoster[]> {
    const { aspect, language, excludedCombinationKeys } = task.input;
    const excludedKeys = new Set(excludedCombinationKeys);
    const candidates = listCandidates(content, task);

    function isNew(look: Look): boolean {
      const key = getCombinationKey(look);
      return !catalogUsage.combinationKeys.has(key) && !excludedKeys.has(key);
    }

    // Every wording has the same facts, so one document scores a layout for all four results.
    const layoutScores = new Map<string, number>();
    const selected: (Draft & { wording: Wording })[] = [];
    for (const wording of listWordings(task.brief)) {
      const layoutIds = listUsableLayoutIds(task.brief, wording);
      const usable = candidates.filter(({ look }) => layoutIds.includes(look.layoutId));
      const compose = (look: Look): DesignDocument =>
        composeGeneratedPoster(content, { look, language, wording }, aspect);
      const draft = await selectPoster(rankCandidates(usable, selected), {
        compose,
        scoreLayout: (look) => {
          const score =
            layoutScores.get(look.layoutId) ?? scoreDocument(content, compose(look), wording);
          layoutScores.set(look.layoutId, score);
          return score;
        },
        countFaults: async (document) =>
          (await checkDocument(document, loadImage, MAX_FAILING_SHARE)).length,
        isNew,
      });
      selected.push({ ...draft, wording });
    }
    return Promise.all(
      selected.map(async ({ document, look, wording }) => ({
        document,
        preview: await renderTemplatePreview(document, loadImage),
        combinationKey: getCombinationKey(look),
        composition: { look, language, wording },
      })),
    );
  }

  return { composePosters };
}
