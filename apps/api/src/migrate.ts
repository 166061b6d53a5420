import { loadCatalog } from './catalog';
import { baseConfigSchema, parseConfig } from './config/config';
import { createLogger } from './logger';
import { createDatabase } from './persistence/database';
import { migrateDatabase } from './persistence/migrations';
import { seedCatalog } from './services/catalogSeeding';

const config = parseConfig(baseConfigSchema, process.env);
const logger = createLogger(config.LOG_LEVEL);
const database = createDatabase(config.DATABASE_URL, logger);

await migrateDatabase(database, logger);
await seedCatalog(database, loadCatalog());
await database.$client.end();
logger.info('The database schema and the catalog are current');
