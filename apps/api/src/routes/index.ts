import { aiJobRoutes } from './aiJobs';
import { assistantRoutes } from './assistant';
import { authRoutes } from './auth';
import { brandKitRoutes } from './brandKits';
import { catalogRoutes } from './catalog';
import { creditRoutes } from './credits';
import type { Route } from './defineRoute';
import { designRoutes } from './designs';
import { healthRoutes } from './health';
import { mediaRoutes } from './media';
import { profileRoutes } from './profile';
import { reportRoutes } from './reports';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...profileRoutes,
  ...brandKitRoutes,
  ...mediaRoutes,
  ...designRoutes,
  ...creditRoutes,
  ...catalogRoutes,
  ...aiJobRoutes,
  ...assistantRoutes,
  ...reportRoutes,
];
