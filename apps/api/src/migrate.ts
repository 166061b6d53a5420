import { loadCatalog } from './catalog';
import { baseConfigSchema } from './config/config';
import { createLogger } from './logger';
import { createDatabase } from './persistence/database';
import { migrateDatabase } from './persistence/migrations';
import { seedCatalog } from './services/catalogSeeding';
import { exitUnlessReachable, readConfigOrExit } from './startupChecks';

const config = readConfigOrExit(baseConfigSchema);
const logger = createLogger(config.LOG_LEVEL);
const database = createDatabase(config.DATABASE_URL, logger);
await exitUnlessReachable(database);

await migrateDatabase(database, logger);
await seedCatalog(database, loadCatalog());
await database.$client.end();
logger.info('The database schema and the catalog are current');
