import * as account from './accountRoutes';
import * as admin from './adminRoutes';
import * as change from './changeRoutes';
import * as imports from './importRoutes';
import * as library from './libraryRoutes';
import * as search from './searchRoutes';
import * as timer from './timerRoutes';
import * as tool from './toolRoutes';

// Each area's file maps route names to screen components, in up to three exports.
const AREAS = [account, admin, change, imports, library, search, timer, tool];

const mergeRoutes = exportName =>
  Object.assign({}, ...AREAS.map(area => area[exportName]));

export const TAB_ROUTES = mergeRoutes('tabRoutes');
export const STACK_ROUTES = mergeRoutes('stackRoutes');

/** Registered only for admins, so a demotion closes any that is open. */
export const ADMIN_ROUTES = mergeRoutes('adminRoutes');
