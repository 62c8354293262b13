import type { RoutePlugin } from './context.js';
import { userRoutes } from './users/routes.js';

export const routePlugins: RoutePlugin[] = [
  // In module order.
  userRoutes,
];
