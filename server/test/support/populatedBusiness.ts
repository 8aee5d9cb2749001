import {randomUUID} from 'node:crypto';
import {createBusiness, createStaffMember, createUser, getBody} from './clients.ts';
import {PHOTO, uploadPhoto} from './extraction.ts';
import {buildLine, confirmPurchase, createProduct, createSupplier} from './invoices.ts';
import {pool} from './testContext.ts';

/**
 * A business with one record of each type. Every name contains `marker`, and `ids` is keyed by the path segment
 * or the property that refers to the record.
 */
export async function createPopulatedBusiness() {
  const marker = randomUUID().slice(0, 8);
  const owner = await createBusiness({name: marker});
  const staff = await createStaffMember(owner);
  const invitation = await getBody(owner.post('/members', {email: (await createUser()).email}));
  const category = await getBody(owner.post('/categories', {name: marker}));
  const supplier = await createSupplier(owner, {
    name: marker,
    email: `${marker}@test.example`,
    categoryIds: [category.id],
  });
  const product = await createProduct(owner, {name: marker, categoryId: category.id});
  const otherProduct = await createProduct(owner, {name: `${marker} 2`});
  const alias = await getBody(owner.post(`/products/${product.id}/aliases`, {text: `${marker} alias`}));
  const purchase = {supplierId: supplier.id, productId: product.id, rawDescription: marker};
  await confirmPurchase(owner, purchase);
  const {alerts} = await confirmPurchase(owner, {...purchase, date: '2025-03-08', unitPrice: '2.10'});
  const orderLine = {productId: product.id, quantity: '1', unit: 'kg'};
  const order = await getBody(owner.post('/orders', {supplierId: supplier.id, lines: [orderLine]}));
  const invoice = await uploadPhoto(owner);
  const invoiceFields = {
    supplierId: supplier.id,
    orderId: order.id,
    date: '2025-03-09',
    lines: [buildLine({rawDescription: marker})],
  };
  await getBody(owner.patch(`/invoices/${invoice.id}`, {version: 1, ...invoiceFields}));
  await pool.query(
    `INSERT INTO invoice_pages (business_id, invoice_id, page_number, width, height, content)
     VALUES ($1, $2, 1, 40, 60, $3)`,
    [owner.id, invoice.id, PHOTO],
  );
  const ids = {
    businesses: owner.id,
    members: staff.membershipId,
    invitations: invitation.id,
    categories: category.id,
    suppliers: supplier.id,
    products: product.id,
    aliases: alias.id,
    alerts: alerts[0].id,
    invoices: invoice.id,
    orders: order.id,
    categoryId: category.id,
    categoryIds: category.id,
    supplierId: supplier.id,
    productId: product.id,
    productIds: product.id,
    targetId: otherProduct.id,
    orderId: order.id,
  };
  return {owner, staff, marker, ids};
}

/** Sets the version that an example request carries. */
export async function resetVersions({owner}) {
  await pool.query('UPDATE invoices SET version = 1 WHERE business_id = $1', [owner.id]);
  await pool.query('UPDATE purchase_orders SET version = 1 WHERE business_id = $1', [owner.id]);
}

/** Every row of every table that contains `text`, as "table: row". */
export async function selectRowsContaining(text) {
  const {rows: tables} = await pool.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.map(
    ({tablename}) => `SELECT '${tablename}: ' || t::text AS row FROM ${tablename} t`,
  );
  const {rows} = await pool.query(
    `SELECT row FROM (${selects.join(' UNION ALL ')}) r WHERE strpos(row, $1) > 0 ORDER BY row`,
    [text],
  );
  return rows.map(({row}) => row);
}
