import type {Route} from './http/route.ts';
import {authRoutes} from './modules/auth/routes.ts';
import {businessRoutes} from './modules/businesses/routes.ts';
import {healthRoutes} from './modules/health/routes.ts';
import {memberRoutes} from './modules/members/routes.ts';

export const routes: Route[] = [...healthRoutes, ...authRoutes, ...businessRoutes, ...memberRoutes];
