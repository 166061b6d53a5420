import type { Catalog } from '../catalog';
import {
  findCatalogVersion,
  lockCatalog,
  replaceCatalog,
  type CatalogRows,
} from '../persistence/catalogTables';
import type { Database } from '../persistence/database';

function buildCatalogRows(catalog: Catalog): CatalogRows {
  return {
    categories: catalog.categories.map((category, sortIndex) => ({ ...category, sortIndex })),
    occasions: catalog.occasions,
    occasionDates: catalog.occasions.flatMap((occasion) =>
      occasion.dates.map((listedDate) => ({ occasionId: occasion.id, ...listedDate })),
    ),
    templates: catalog.listTemplates(),
  };
}

/** Replaces the catalog tables in one transaction, unless they already hold `catalog.version`. */
export function seedCatalog(database: Database, catalog: Catalog): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockCatalog(transaction);
    if ((await findCatalogVersion(transaction)) !== catalog.version) {
      await replaceCatalog(transaction, catalog.version, buildCatalogRows(catalog));
    }
  });
}
