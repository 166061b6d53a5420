import { parseArgs } from 'node:util';
import { extractScene } from '@toran/design';
import { loadCatalog } from '../src/catalog';
import { writeContactSheet } from './contactSheet';
import { FILTER_OPTIONS, filterTemplates } from './templateFilter';

const MAX_TEMPLATE_COUNT = 120;

const { values: options } = parseArgs({
  options: {
    ...FILTER_OPTIONS,
    type: { type: 'string', default: 'poster' },
    language: { type: 'string', default: 'en' },
    aspect: { type: 'string', default: '4:5' },
    brand: { type: 'string', default: 'typical' },
    width: { type: 'string', default: '320' },
    columns: { type: 'string', default: '7' },
    output: { type: 'string', default: '../../output/contact-sheet.jpg' },
  },
});

const catalog = loadCatalog();
const templates = filterTemplates(catalog.listTemplates(), options).slice(0, MAX_TEMPLATE_COUNT);

const documents = templates.map(({ composition }) => catalog.composeDocument(composition));
await writeContactSheet(
  documents.flatMap((document) => document.scenes.map((_, index) => extractScene(document, index))),
  options,
);
