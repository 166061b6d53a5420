import { expect, test } from 'vitest';
import { loadCatalog } from '../catalog';
import { designDocumentSchema } from './document';

const SAMPLE_SIZE = 300;

test('the documents of bundled templates can be saved as designs', () => {
  const catalog = loadCatalog();
  const templates = catalog.listTemplates();
  const stride = Math.ceil(templates.length / SAMPLE_SIZE);

  const documents = templates
    .filter((_template, index) => index % stride === 0)
    .map(({ composition }) => catalog.composeDocument(composition));

  expect(documents.map((document) => designDocumentSchema.parse(document))).toEqual(documents);
});
