import { expect, onTestFinished, test } from 'vitest';
import { listOtherEditions, sampleTemplateDesigns } from '../../test/copyFixtures';
import { buildTemplate, createFakeCatalog } from '../../test/fakeCatalog';
import { createDesign, createMedia, getOutcome } from '../../test/fixtures';
import { listFields, replaceField } from '../../test/malformedInput/fields';
import { buildLayersOfEveryKind } from '../../test/malformedInput/fullDocument';
import { listEdgeCaseValues, RawText, sampleItems, SCALE } from '../../test/malformedInput/values';
import { createTestContext } from '../../test/testContext';
import { requestRender } from '../../test/videoFixtures';
import { loadContent } from '../catalog/content/loadContent';
import { getArtworkPath, getImagePath } from '../catalog/imagePaths';
import { listPosterVariants } from '../catalog/variants';
import { createCopyComposer } from '../generation/copies/createCopyComposer';
import { createFrameDrawer } from '../rendering/video/frameDrawer';
import { designDocumentSchema } from '../schemas/document';

const DOCUMENT_COUNT = 4 * SCALE;
const CHANGED_FIELD_COUNT = 60;
/** An edge-case value in one of these has the render refused, or leaves nothing to draw. */
const UNCHANGED_FIELDS = ['mediaId', 'artworkId', 'durationSec', 'layers'];
const DOCUMENT_SCHEMA = { $ref: '#/components/schemas/DesignDocument' };
const BRAND = { name: 'Sample Cafe', phone: '+919000000021' };

const content = loadContent();
const samples = sampleTemplateDesigns(content, listPosterVariants(content), DOCUMENT_COUNT);
const templates = samples.map(({ source }) => buildTemplate({ composition: source.composition }));
const { config, dependencies, signIn } = await createTestContext({
  ...createFakeCatalog(templates),
  findArtworkPath: (id) => (Object.hasOwn(content.artwork, id) ? getArtworkPath(id) : null),
});
dependencies.copyComposer = createCopyComposer(content);
config.DESIGN_COPIES_PER_USER_PER_HOUR = 1_000_000;
const { client, user } = await signIn();
const media = await createMedia(client);
const mediaPaths = { [media.id]: dependencies.mediaStorage.getFilePath(user.id, media.id) };

/** Makes a video of a template's poster, with the owner's layers added. */
function buildEditedVideo(document) {
  const [scene] = document.scenes;
  const layers = [...scene.layers, ...buildLayersOfEveryKind(media.id)];
  return {
    ...document,
    scenes: [{ ...scene, layers, durationSec: 5 }],
    video: { transition: 'fade', music: null },
  };
}

/** Gives seeded fields an edge-case value that validation accepts. */
function buildEdgeCaseDocument(validDocument, name) {
  const fields = listFields(DOCUMENT_SCHEMA, validDocument).filter(
    ({ path }) => !UNCHANGED_FIELDS.includes(path.at(-1)),
  );
  let document = validDocument;
  for (const field of sampleItems(fields, CHANGED_FIELD_COUNT, name)) {
    const values = listEdgeCaseValues(field).filter((value) => !(value instanceof RawText));
    document =
      sampleItems(values, values.length, `${name} ${field.path}`)
        .map((value) => replaceField(document, field.path, value))
        .find((candidate) => designDocumentSchema.safeParse(candidate).success) ?? document;
  }
  return document;
}

const CASES = samples.map(({ name, document }, index) => [
  name,
  {
    templateId: templates[index].id,
    layersJson: buildEdgeCaseDocument(buildEditedVideo(document), name),
  },
]);

test.each(CASES)('edge-case document %s is read as it was saved', async (_name, fields) => {
  const { layersJson } = await createDesign(client, fields);

  expect(layersJson).toEqual(designDocumentSchema.parse(fields.layersJson));
});

test.each(CASES)('edge-case document %s is copied', async (name, fields) => {
  const [edition] = sampleItems(listOtherEditions(fields.layersJson, name), 1, name);

  const response = await client.post('/design-copies').send({ ...fields, ...edition });

  expect(getOutcome(response)).toMatch(/^(200|422 copy_unavailable)$/);
});

test.each(CASES)('the render of edge-case document %s is queued', async (_name, fields) => {
  const design = await createDesign(client, fields);

  const response = await requestRender(client, design, { quality: 'standard' });

  await client.delete(`/designs/${design.id}`).expect(204);
  expect(getOutcome(response)).toBe('200');
});

test.each(CASES)('the frames of edge-case document %s are drawn', async (_name, { layersJson }) => {
  const { drawFrame, release } = await createFrameDrawer(
    { document: layersJson, brand: BRAND, outputWidth: 180 },
    (source) => getImagePath(source, mediaPaths),
  );
  onTestFinished(release);

  expect(await drawFrame(0)).not.toEqual([]);
  await expect(drawFrame(10)).resolves.toBeInstanceOf(Array);
});
