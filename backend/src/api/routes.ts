import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../services/context';
import { registerAccountRoutes } from './accountRoutes';
import { registerActivityRoutes } from './activityRoutes';
import { registerAdminRoutes } from './adminRoutes';
import { registerConnectionPageRoutes } from './connectionPageRoutes';
import { registerConnectionRoutes } from './connectionRoutes';
import { registerPlanRoutes } from './planRoutes';
import { registerRaceEditorRoutes } from './raceEditorRoutes';
import { registerRaceRoutes } from './raceRoutes';
import { registerSessionRoutes } from './sessionRoutes';
import { registerSignInPageRoutes } from './signInPageRoutes';
import { registerSyncRoutes } from './syncRoutes';
import { registerSystemRoutes } from './systemRoutes';
import { registerWebhookRoutes } from './webhookRoutes';

type RouteGroup = (app: FastifyInstance, context: ServerContext) => void | Promise<void>;

/** Each group gets its own Fastify scope, so its plugins and hooks affect no other group. */
export const ROUTE_GROUPS: RouteGroup[] = [
  registerSystemRoutes,
  registerAdminRoutes,
  registerSignInPageRoutes,
  registerSessionRoutes,
  registerAccountRoutes,
  registerSyncRoutes,
  registerRaceRoutes,
  registerRaceEditorRoutes,
  registerPlanRoutes,
  registerConnectionRoutes,
  registerConnectionPageRoutes,
  registerWebhookRoutes,
  registerActivityRoutes,
];
