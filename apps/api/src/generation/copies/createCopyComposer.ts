import type { DesignDocument, Scene } from '@toran/design';
import type { Content } from '../../catalog/content/loadContent';
import { createCheckImageLoader } from './checkImages';
import { composeSample } from './composeSample';
import { copyScene } from './copyScene';
import type { CopyComposer, CopyTask, DesignCopy, KeptText } from './copyTask';
import { listKeptTexts } from './keptTexts';
import { createSamples, type Sample } from './samples';

/** Returns the share of all layer ids that both scenes have. */
function getSimilarity(first: Scene, second: Scene): number {
  const ids = [...first.layers, ...second.layers].map(({ id }) => id);
  const distinctCount = new Set(ids).size;
  return (ids.length - distinctCount) / distinctCount;
}

/** The owner can reorder and duplicate the scenes of a video, so their layers identify them. */
function findSampleIndex(content: Content, scene: Scene, samples: Sample[]): number {
  if (scene.origin && scene.origin.sceneIndex < samples.length) {
    return scene.origin.sceneIndex;
  }
  const similarities = samples.map((sample) =>
    getSimilarity(scene, composeSample(content, sample, {}).document.scenes[0]),
  );
  return similarities.indexOf(Math.max(...similarities));
}

/** Composes on the calling thread, which it blocks. */
export function createCopyComposer(content: Content): CopyComposer {
  const tools = { content, loadImage: createCheckImageLoader(content) };

  async function composeCopy({ source, document, ...edition }: CopyTask): Promise<DesignCopy> {
    const baseSamples = await createSamples(content, source, document);
    const samples = await createSamples(content, source, edition);
    const copies: DesignDocument[] = [];
    const keptTexts: KeptText[] = [];
    for (const scene of document.scenes) {
      const sceneIndex = findSampleIndex(content, scene, baseSamples);
      const [baseSample, sample] = [baseSamples[sceneIndex]!, samples[sceneIndex]!];
      const copy = await copyScene(tools, { document, scene, sceneIndex, baseSample, sample });
      copies.push(copy);
      if (edition.language !== document.language) {
        const translation = { scene: copy.scenes[0], sampleWording: sample.wording };
        keptTexts.push(...listKeptTexts({ scene, sampleWording: baseSample.wording }, translation));
      }
    }
    const scenes = copies.map((copy) => copy.scenes[0]) as DesignDocument['scenes'];
    return { layersJson: { ...copies[0]!, scenes }, keptTexts };
  }

  return { composeCopy };
}
