import type {PoolClient} from 'pg';
import {proposePackSize} from '../../domain/packSize.ts';
import {computeProductPrice, getPriceChangePct, isAlertRequired} from '../../domain/prices.ts';
import type {InvoiceKey} from '../invoices/types.ts';
import {deleteAlerts, moveMergedAlerts, selectPriceComparisons, upsertAlerts} from './alertQueries.ts';
import {
  deletePricePoints,
  insertPricePoints,
  selectPurchaseLines,
  selectSuccessorKeys,
  updateMergedProductIds,
  type PointFilter,
  type PointKey,
  type ProductMerge,
  type PurchaseLine,
} from './queries.ts';

// Every exported function requires the business's write lock.

function serializeKey({invoiceId, productId}: PointKey): string {
  return `${invoiceId}/${productId}`;
}

/** Rebuilds price points from the lines of confirmed invoices. Returns the keys of the old and the new points. */
async function rebuildPricePoints(
  client: PoolClient,
  businessId: string,
  filter: PointFilter,
): Promise<PointKey[]> {
  const deletedKeys = await deletePricePoints(client, businessId, filter);
  const linesByKey = new Map<string, [PurchaseLine, ...PurchaseLine[]]>();
  for (const line of await selectPurchaseLines(client, businessId, filter)) {
    const lines = linesByKey.get(serializeKey(line));
    if (lines) lines.push(line);
    else linesByKey.set(serializeKey(line), [line]);
  }
  const points = [...linesByKey.values()].flatMap(lines => {
    const [{invoiceId, productId, baseUnit}] = lines;
    const price = computeProductPrice(
      lines.map(line => ({...line, proposedPack: proposePackSize(line, line.extractedPack)})),
      baseUnit,
    );
    return price ? [{invoiceId, productId, ...price}] : [];
  });
  await insertPricePoints(client, businessId, points);
  return [...deletedKeys, ...points];
}

/** Creates, updates or deletes the alert of each key, according to the point before it. */
async function recomputeAlerts(
  client: PoolClient,
  businessId: string,
  keys: PointKey[],
  options = {isUnitChangeAllowed: false},
): Promise<void> {
  const comparisons = await selectPriceComparisons(client, businessId, keys);
  const increases = comparisons.flatMap(comparison => {
    const changePct = getPriceChangePct(comparison.previousPrice, comparison.newPrice);
    return isAlertRequired(changePct, comparison.alertThresholdPct)
      ? [{...comparison, changePct: changePct.toFixed()}]
      : [];
  });
  const increaseKeys = new Set(increases.map(serializeKey));
  const obsoleteKeys = keys.filter(key => !increaseKeys.has(serializeKey(key)));
  await deleteAlerts(client, businessId, obsoleteKeys);
  await upsertAlerts(client, businessId, increases, options);
}

/** Rebuilds the filter's points. Returns the keys whose alerts can change: theirs, and their old and new successors'. */
async function rebuildPartialSeries(
  client: PoolClient,
  businessId: string,
  filter: PointFilter,
): Promise<PointKey[]> {
  const oldSuccessorKeys = await selectSuccessorKeys(client, businessId, filter);
  const ownKeys = await rebuildPricePoints(client, businessId, filter);
  const newSuccessorKeys = await selectSuccessorKeys(client, businessId, filter);
  return [...ownKeys, ...oldSuccessorKeys, ...newSuccessorKeys];
}

/** Call after saving a confirmed invoice. */
export async function recomputeInvoicePrices(
  client: PoolClient,
  {businessId, invoiceId}: InvoiceKey,
): Promise<void> {
  const keys = await rebuildPartialSeries(client, businessId, {invoiceIds: [invoiceId]});
  await recomputeAlerts(client, businessId, keys);
}

/** Call before deleting an invoice. */
export async function removeInvoicePrices(
  client: PoolClient,
  {businessId, invoiceId}: InvoiceKey,
): Promise<void> {
  const filter = {invoiceIds: [invoiceId]};
  const successorKeys = await selectSuccessorKeys(client, businessId, filter);
  await deletePricePoints(client, businessId, filter);
  await recomputeAlerts(client, businessId, successorKeys);
}

/** Call after changing a base unit. */
export async function recomputeProductPrices(
  client: PoolClient,
  businessId: string,
  productId: string,
): Promise<void> {
  const keys = await rebuildPricePoints(client, businessId, {productIds: [productId]});
  await recomputeAlerts(client, businessId, keys, {isUnitChangeAllowed: true});
}

/** Call after moving the source's lines to the target. The target's points on other invoices do not change. */
export async function recomputeMergedPrices(
  client: PoolClient,
  businessId: string,
  merge: ProductMerge,
): Promise<void> {
  const invoiceIds = await updateMergedProductIds(client, businessId, merge);
  const movedKeys = await moveMergedAlerts(client, businessId, merge);
  const productIds = [merge.sourceId, merge.targetId];
  const keys = await rebuildPartialSeries(client, businessId, {invoiceIds, productIds});
  await recomputeAlerts(client, businessId, [...movedKeys, ...keys], {isUnitChangeAllowed: true});
}
