import type { DesignDocument, ParticleKind } from '../document/document';
import { listImageSources } from '../document/imageSources';
import type { Layer } from '../document/layers';
import { DEFAULT_DURATION_SEC, setVideoDuration } from './duration';

/** Matched against the words of artwork ids, in this order. */
const PARTICLE_KEYWORDS: [ParticleKind, string[]][] = [
  ['snow', ['snowfall', 'christmas', 'baubles']],
  ['confetti', ['confetti', 'bunting', 'balloons', 'gulal', 'cake', 'marquee']],
  ['sparkles', ['diya', 'diyas', 'lanterns', 'fireworks', 'lights', 'stars', 'starry', 'gold']],
  ['petals', ['marigold', 'toran', 'jasmine', 'blossom', 'rangoli', 'pookalam', 'kasavu']],
];

/** Returns the particles that suit the artwork in `layers`; `bokeh` suits any subject. */
export function suggestParticles(layers: Layer[]): ParticleKind {
  const words = listImageSources(layers).flatMap((source) =>
    source.kind === 'artwork' ? source.artworkId.split('-') : [],
  );
  const match = PARTICLE_KEYWORDS.find(([, keywords]) =>
    keywords.some((keyword) => words.includes(keyword)),
  );
  return match?.[0] ?? 'bokeh';
}

/** Returns a poster as a video without music. A video is returned unchanged. */
export function animatePoster(document: DesignDocument): DesignDocument {
  if (document.video) {
    return document;
  }
  const particles = suggestParticles(document.scenes[0].layers);
  return setVideoDuration(
    { ...document, video: { transition: 'slide', particles, music: null } },
    DEFAULT_DURATION_SEC,
  );
}

/** Returns the scene at `sceneIndex` as a poster. */
export function extractScene(document: DesignDocument, sceneIndex: number): DesignDocument {
  const scene = document.scenes[sceneIndex];
  if (!scene) {
    throw new RangeError(`sceneIndex ${sceneIndex} is outside ${document.scenes.length} scenes`);
  }
  const { id, backgroundColor, layers } = scene;
  const poster: DesignDocument = { ...document, scenes: [{ id, backgroundColor, layers }] };
  delete poster.video;
  return poster;
}
