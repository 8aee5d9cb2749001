import type {Route} from './http/route.ts';
import {alertRoutes} from './modules/alerts/routes.ts';
import {authRoutes} from './modules/auth/routes.ts';
import {businessRoutes} from './modules/businesses/routes.ts';
import {categoryRoutes} from './modules/categories/routes.ts';
import {healthRoutes} from './modules/health/routes.ts';
import {homeRoutes} from './modules/home/routes.ts';
import {invoiceFileRoutes} from './modules/invoiceFiles/routes.ts';
import {invoiceRoutes} from './modules/invoices/routes.ts';
import {memberRoutes} from './modules/members/routes.ts';
import {orderRoutes} from './modules/orders/routes.ts';
import {productRoutes} from './modules/products/routes.ts';
import {reportRoutes} from './modules/reports/routes.ts';
import {supplierEmailRoutes} from './modules/supplierEmails/routes.ts';
import {supplierRoutes} from './modules/suppliers/routes.ts';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...businessRoutes,
  ...memberRoutes,
  ...categoryRoutes,
  ...supplierRoutes,
  ...productRoutes,
  ...alertRoutes,
  ...homeRoutes,
  ...reportRoutes,
  ...invoiceRoutes,
  ...invoiceFileRoutes,
  ...orderRoutes,
  ...supplierEmailRoutes,
];
