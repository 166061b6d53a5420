import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { limitDiscardedBody } from './middleware/bodyLimits';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorHandler';
import { createRequestLogger } from './middleware/requestLogger';
import { resolvePackagePath } from './packagePaths';
import { routes } from './routes';
import { createDeletionPageRouter } from './routes/deletionPage';
import { registerRoute } from './routes/registerRoute';

/** Exceeds the largest upload, whose sender must receive an early 401 or 413. */
const MAX_DISCARDED_BYTE_LENGTH = 48 * 1024 * 1024;

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY_HOP_COUNT);
  // No response needs revalidation: JSON is not stored, and files are immutable.
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(limitDiscardedBody(MAX_DISCARDED_BYTE_LENGTH));
  app.use(helmet());
  app.use(cors({ origin: config.CORS_ORIGINS, exposedHeaders: ['Retry-After'], maxAge: 600 }));
  for (const route of routes) {
    registerRoute(app, route, dependencies);
  }
  app.use(createDeletionPageRouter(dependencies));
  app.use('/static', express.static(resolvePackagePath('public')));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
}
