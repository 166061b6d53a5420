import { buildDocument, buildTextLayer, createImage } from './fixtures';

const preview = await createImage(8, 10).webp().toBuffer();

function buildPoster({ prompt, seed }, index) {
  return {
    document: buildDocument([buildTextLayer({ text: `${prompt} (${index + 1})` })]),
    composition: { seed, index },
    combinationKey: `${seed}-${index}`,
    preview,
  };
}

/** Every call has the `outcome` 'succeeded' or 'failed'. `inputs` collects what it received. */
export function createFakePosterGenerator(outcome = 'succeeded') {
  const inputs = [];
  return {
    inputs,
    async generatePosters(input) {
      inputs.push(input);
      if (outcome === 'failed') {
        throw new Error('The fake poster generator was set to fail');
      }
      const posters = [0, 1, 2, 3].map((index) => buildPoster(input, index));
      return { contentType: 'offer', occasionId: 'pongal', posters };
    },
  };
}
