import { Router } from 'express';
import { registerAuthRoutes } from './modules/auth/authRoutes.js';
import { registerBranchRoutes } from './modules/branches/branchRoutes.js';
import { registerProfileRoutes } from './modules/profile/profileRoutes.js';
import { registerRotaRoutes } from './modules/rota/rotaRoutes.js';
import { registerShiftRoutes } from './modules/shifts/shiftRoutes.js';

/** All modules share one router and spell full paths, which the OpenAPI document is built from. */
export function createRouter(context) {
  const router = Router();
  registerAuthRoutes(router, context);
  registerBranchRoutes(router, context);
  registerProfileRoutes(router, context);
  registerRotaRoutes(router, context);
  registerShiftRoutes(router, context);
  return router;
}
