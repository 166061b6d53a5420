import { loadCatalog } from '../src/catalog';

/** The bundled catalog in a few languages and aspects, because seeding all of it takes seconds. */
export function loadPartialCatalog(languages, aspects) {
  const catalog = loadCatalog();
  const templates = catalog
    .listTemplates()
    .filter(({ language, aspect }) => languages.includes(language) && aspects.includes(aspect));
  return { ...catalog, listTemplates: () => templates };
}
