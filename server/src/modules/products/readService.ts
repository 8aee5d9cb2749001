import {z} from 'zod';
import type {Database} from '../../db/query.ts';
import {findCheapestPrice} from '../../domain/cheapestPrice.ts';
import {AMOUNT_SCALE} from '../../domain/decimal.ts';
import type {BusinessScope} from '../../http/access.ts';
import {requireRecord} from '../../http/errors.ts';
import {dateSchema, idSchema} from '../../http/fieldSchemas.ts';
import {createPage, decodeCursor, type Page, type pageQuerySchema} from '../../http/pagination.ts';
import {selectLatestAlert} from '../alerts/queries.ts';
import {instantSchema} from '../alerts/schemas.ts';
import {getNameSortKey, nameSortKeySchema} from './nameSearch.ts';
import {
  selectLastPrices,
  selectMonthlyQuantity,
  selectPriceHistory,
  selectSeriesPrices,
} from './priceQueries.ts';
import {isProductInUse, selectProductById, selectProducts, type ProductRow} from './queries.ts';
import type {PriceEntry, Product, ProductDetail, ProductListQuery, SupplierPrice} from './schemas.ts';

type PageQuery = z.infer<typeof pageQuerySchema>;

const DETAIL_HISTORY_SIZE = 400;

const priceSortKeySchema = z.tuple([dateSchema, instantSchema, idSchema]);

/** Follows a merge, so the result's id can differ from `id`. */
export async function getProductRow(db: Database, businessId: string, id: string): Promise<ProductRow> {
  return requireRecord(await selectProductById(db, businessId, id), 'product', id);
}

export async function getProduct(db: Database, businessId: string, id: string): Promise<Product> {
  const product = await getProductRow(db, businessId, id);
  const lastPrices = await selectLastPrices(db, businessId, [product.id]);
  return {...product, lastPrice: lastPrices.get(product.id) ?? null};
}

export async function listProducts(
  {pool, business}: BusinessScope,
  query: ProductListQuery,
): Promise<Page<Product>> {
  const rows = await selectProducts(pool, business.id, query, decodeCursor(query.cursor, nameSortKeySchema));
  const {items, nextCursor} = createPage(rows, query.limit, getNameSortKey);
  const productIds = items.map(product => product.id);
  const lastPrices = await selectLastPrices(pool, business.id, productIds, query.supplierId);
  return {
    items: items.map(product => ({...product, lastPrice: lastPrices.get(product.id) ?? null})),
    nextCursor,
  };
}

async function getPricePage(
  {pool, business}: BusinessScope,
  productId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<PriceEntry>> {
  const before = decodeCursor(cursor, priceSortKeySchema);
  const rows = await selectPriceHistory(pool, business.id, productId, {limit, before});
  return createPage(rows, limit, price => [price.date, price.confirmedAt, price.invoiceId]);
}

export async function listProductPrices(
  scope: BusinessScope,
  id: string,
  query: PageQuery,
): Promise<Page<PriceEntry>> {
  const product = await getProductRow(scope.pool, scope.business.id, id);
  return getPricePage(scope, product.id, query);
}

async function listSupplierPrices(
  {pool, business, today}: BusinessScope,
  productId: string,
): Promise<SupplierPrice[]> {
  const prices = await selectSeriesPrices(pool, business.id, productId, today);
  const cheapest = findCheapestPrice(prices, today);
  const otherPrices = prices
    .filter(price => price !== cheapest?.price)
    .map(price => ({...price, isCheapest: false, monthlySaving: null}));
  if (!cheapest) return otherPrices;
  const monthlySaving = cheapest.monthlySaving.isZero() ? null : cheapest.monthlySaving.toFixed(AMOUNT_SCALE);
  return [{...cheapest.price, isCheapest: true, monthlySaving}, ...otherPrices];
}

export async function getProductDetail(scope: BusinessScope, id: string): Promise<ProductDetail> {
  const {pool, business, today} = scope;
  const product = await getProduct(pool, business.id, id);
  const [isInUse, monthlyQuantity, supplierPrices, priceHistory, latestAlert] = await Promise.all([
    isProductInUse(pool, business.id, product.id),
    selectMonthlyQuantity(pool, business.id, product.id, today),
    listSupplierPrices(scope, product.id),
    getPricePage(scope, product.id, {limit: DETAIL_HISTORY_SIZE}),
    selectLatestAlert(pool, business, product.id),
  ]);
  return {...product, isInUse, monthlyQuantity, supplierPrices, priceHistory, latestAlert};
}
