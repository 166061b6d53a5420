import { aiJobRoutes } from './aiJobs';
import { assistantRoutes } from './assistant';
import { artworkRoutes } from './artwork';
import { authRoutes } from './auth';
import { brandKitRoutes } from './brandKits';
import { catalogRoutes } from './catalog';
import { creditRoutes } from './credits';
import type { Route } from './defineRoute';
import { designCopyRoutes } from './designCopies';
import { designRoutes } from './designs';
import { exportRoutes } from './exports';
import { healthRoutes } from './health';
import { mediaRoutes } from './media';
import { musicRoutes } from './music';
import { profileRoutes } from './profile';
import { reportRoutes } from './reports';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...brandKitRoutes,
  ...mediaRoutes,
  ...designRoutes,
  ...designCopyRoutes,
  ...exportRoutes,
  ...musicRoutes,
  ...creditRoutes,
  ...catalogRoutes,
  ...artworkRoutes,
  ...aiJobRoutes,
  ...assistantRoutes,
  ...reportRoutes,
];
