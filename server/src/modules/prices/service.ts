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

/** Call after saving a confirmed invoice. Only its own alerts and those of its old and new successors can change. */
export async function recomputeInvoicePrices(client: PoolClient, key: InvoiceKey): Promise<void> {
  const oldSuccessorKeys = await selectSuccessorKeys(client, key);
  const ownKeys = await rebuildPricePoints(client, key.businessId, {invoiceId: key.invoiceId});
  const newSuccessorKeys = await selectSuccessorKeys(client, key);
  await recomputeAlerts(client, key.businessId, [...ownKeys, ...oldSuccessorKeys, ...newSuccessorKeys]);
}

/** Call before deleting an invoice. */
export async function removeInvoicePrices(client: PoolClient, key: InvoiceKey): Promise<void> {
  const successorKeys = await selectSuccessorKeys(client, key);
  await deletePricePoints(client, key.businessId, {invoiceId: key.invoiceId});
  await recomputeAlerts(client, key.businessId, successorKeys);
}

/** Call after changing a base unit, or after a merge with the ids of both products. */
export async function recomputeProductPrices(
  client: PoolClient,
  businessId: string,
  productIds: string[],
): Promise<void> {
  await updateMergedProductIds(client, businessId, productIds);
  const movedKeys = await moveMergedAlerts(client, businessId, productIds);
  const keys = await rebuildPricePoints(client, businessId, {productIds});
  await recomputeAlerts(client, businessId, [...movedKeys, ...keys], {isUnitChangeAllowed: true});
}
