import type { DesignDocument, Scene } from '../document/document';

export const VIDEO_LIMITS = {
  minDurationSec: 5,
  maxDurationSec: 30,
  /** Four scenes, the most that a template has, fit `minDurationSec`. */
  minSceneDurationSec: 1.2,
} as const;

/** The length of a poster's scene when it becomes a video. */
export const DEFAULT_DURATION_SEC = 10;

/** Scene durations are whole tenths of a second, which are whole frames. */
const STEPS_PER_SECOND = 10;

export function getSceneDuration(scene: Scene): number {
  return scene.durationSec ?? DEFAULT_DURATION_SEC;
}

/** In seconds. */
export function getVideoDuration({ scenes }: Pick<DesignDocument, 'scenes'>): number {
  const totalSec = scenes.reduce((sum, scene) => sum + getSceneDuration(scene), 0);
  return Math.round(totalSec * 1000) / 1000;
}

/** The whole seconds that `setVideoDuration` accepts for `document`. */
export function getDurationRange({ scenes }: DesignDocument): { minSec: number; maxSec: number } {
  const { minDurationSec, maxDurationSec, minSceneDurationSec } = VIDEO_LIMITS;
  const minSec = Math.max(minDurationSec, Math.ceil(scenes.length * minSceneDurationSec));
  return { minSec, maxSec: maxDurationSec };
}

/** Divides `total` into integers in proportion to `weights`, none of them below `minShare`. */
function divideProportionally(total: number, weights: number[], minShare: number): number[] {
  const shares = weights.map(() => 0);
  const ascendingIndices = [...weights.keys()].sort(
    (first, second) => weights[first]! - weights[second]!,
  );
  let remainingTotal = total;
  let remainingWeight = weights.reduce((sum, weight) => sum + weight, 0);
  for (const index of ascendingIndices) {
    const weight = weights[index]!;
    const share = Math.max(minShare, Math.round((remainingTotal * weight) / remainingWeight));
    shares[index] = share;
    remainingTotal -= share;
    remainingWeight -= weight;
  }
  return shares;
}

/** Rounds `durationSec` to a whole second within the range, and scales the scenes in proportion. */
export function setVideoDuration(document: DesignDocument, durationSec: number): DesignDocument {
  const { minSec, maxSec } = getDurationRange(document);
  const totalSec = Math.min(Math.max(Math.round(durationSec), minSec), maxSec);
  const stepCounts = divideProportionally(
    totalSec * STEPS_PER_SECOND,
    document.scenes.map(getSceneDuration),
    VIDEO_LIMITS.minSceneDurationSec * STEPS_PER_SECOND,
  );
  const scenes = document.scenes.map((scene, index) => ({
    ...scene,
    durationSec: stepCounts[index]! / STEPS_PER_SECOND,
  }));
  return { ...document, scenes: scenes as DesignDocument['scenes'] };
}

/** Returns why `document` cannot be rendered as a video, in technical English, or null. */
export function findVideoFault(document: DesignDocument): string | null {
  const { minDurationSec, maxDurationSec, minSceneDurationSec } = VIDEO_LIMITS;
  if (!document.video) {
    return 'The document has no video settings';
  }
  const shortScene = document.scenes.find(
    ({ durationSec = 0 }) => durationSec < minSceneDurationSec,
  );
  if (shortScene) {
    return `Scene ${shortScene.id} has durationSec ${shortScene.durationSec}; expected at least ${minSceneDurationSec}`;
  }
  const durationSec = getVideoDuration(document);
  if (durationSec < minDurationSec || durationSec > maxDurationSec) {
    return `The video lasts ${durationSec} s; expected ${minDurationSec} to ${maxDurationSec} s`;
  }
  return null;
}
