import { actionRoutes } from './actions/routes.js';
import { auditRoutes } from './audit/routes.js';
import { passkeyRoutes } from './auth/passkeys/routes.js';
import { authRoutes } from './auth/routes.js';
import { codeRoutes } from './codes/routes.js';
import { countCommandRoutes } from './counts/commandRoutes.js';
import { countRoutes } from './counts/routes.js';
import { discrepancyCommandRoutes } from './discrepancies/commandRoutes.js';
import { discrepancyRoutes } from './discrepancies/routes.js';
import { exportRoutes } from './exports/routes.js';
import { systemRoutes } from './http/systemRoutes.js';
import { importRoutes } from './imports/routes.js';
import { labelRoutes } from './labels/routes.js';
import { lookupRoutes } from './lookup/routes.js';
import { masterDataRoutes } from './master-data/routes.js';
import { orderCommandRoutes } from './orders/commandRoutes.js';
import { orderRoutes } from './orders/routes.js';
import { shipmentRoutes } from './shipments/routes.js';
import { stockRoutes } from './stock/routes.js';
import { taskCommandRoutes } from './tasks/commandRoutes.js';
import { taskRoutes } from './tasks/routes.js';

/** Every route of the API. Express matches in order, so the most frequent come first. */
export const routes = [
  ...actionRoutes,
  ...systemRoutes,
  ...taskCommandRoutes,
  ...taskRoutes,
  ...codeRoutes,
  ...lookupRoutes,
  ...authRoutes,
  ...passkeyRoutes,
  ...orderCommandRoutes,
  ...orderRoutes,
  ...countCommandRoutes,
  ...countRoutes,
  ...discrepancyCommandRoutes,
  ...discrepancyRoutes,
  ...shipmentRoutes,
  ...masterDataRoutes,
  ...stockRoutes,
  ...labelRoutes,
  ...importRoutes,
  ...exportRoutes,
  ...auditRoutes,
];
