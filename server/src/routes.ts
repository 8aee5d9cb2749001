import type {Route} from './http/route.ts';
import {authRoutes} from './modules/auth/routes.ts';
import {businessRoutes} from './modules/businesses/routes.ts';
import {healthRoutes} from './modules/health/routes.ts';
import {invoiceFileRoutes} from './modules/invoiceFiles/routes.ts';
import {invoiceRoutes} from './modules/invoices/routes.ts';
import {memberRoutes} from './modules/members/routes.ts';
import {orderRoutes} from './modules/orders/routes.ts';
import {supplierEmailRoutes} from './modules/supplierEmails/routes.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...businessRoutes,
  ...memberRoutes,
  ...invoiceRoutes,
  ...invoiceFileRoutes,
  ...orderRoutes,
  ...supplierEmailRoutes,
];
