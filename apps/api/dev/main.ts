import { startDevServer } from './startDevServer';

await startDevServer(process.env);
