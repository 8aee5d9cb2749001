import type {Dependencies} from '../../src/dependencies.ts';
import {getLocalDate} from '../../src/domain/calendar.ts';
import {upsertUser} from '../../src/modules/auth/queries.ts';
import {selectBusinessesByUser} from '../../src/modules/businesses/queries.ts';
import {createBusiness} from '../../src/modules/businesses/service.ts';
import {DEMO_EMAIL} from '../testLogins.ts';
import {seedCatalog} from './seedCatalog.ts';
import {seedInvoices} from './seedInvoices.ts';
import {seedOrders} from './seedOrders.ts';

/** Creates the demo restaurant through the services, unless the demo login already has a business. */
export async function seedDemoAccount(dependencies: Dependencies): Promise<void> {
  const user = await upsertUser(dependencies.pool, DEMO_EMAIL);
  if ((await selectBusinessesByUser(dependencies.pool, user.id)).length > 0) return;

  console.log('Creating the demo restaurant…');
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  const business = await createBusiness(
    {...dependencies, user},
    {name: 'The Copper Pot', currency: 'GBP', timeZone, deliveryAddress: '14 Market Row, Kendal'},
  );
  const scope = {...dependencies, user, business, today: getLocalDate(new Date(), timeZone)};
  const catalog = await seedCatalog(scope);
  await seedInvoices(scope, catalog);
  await seedOrders(scope, catalog);
}
