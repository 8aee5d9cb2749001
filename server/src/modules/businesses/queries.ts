import {queryOptionalRow, queryRows, type Database} from '../../db/query.ts';
import type {Business} from './schemas.ts';

type BusinessFields = Pick<
  Business,
  'id' | 'name' | 'currency' | 'alertThresholdPct' | 'timeZone' | 'deliveryAddress'
>;

const SELECT_BUSINESS = `
  SELECT b.id, b.name, b.currency, trim_scale(b.alert_threshold_pct) AS alert_threshold_pct, b.time_zone,
    b.delivery_address, b.created_at, m.role,
    EXISTS (SELECT FROM invoices WHERE business_id = b.id AND status = 'confirmed') AS is_currency_locked
  FROM businesses b JOIN memberships m ON m.business_id = b.id`;

export function selectBusinessesByUser(db: Database, userId: string): Promise<Business[]> {
  return queryRows(db, `${SELECT_BUSINESS} WHERE m.user_id = $1 ORDER BY b.created_at, b.id`, [userId]);
}

export function selectBusinessForMember(
  db: Database,
  businessId: string,
  userId: string,
): Promise<Business | null> {
  return queryOptionalRow(db, `${SELECT_BUSINESS} WHERE b.id = $1 AND m.user_id = $2`, [businessId, userId]);
}

/** Waits for the business's other write transactions. FOR NO KEY UPDATE does not block foreign key checks. */
export async function lockBusiness(db: Database, businessId: string): Promise<void> {
  await db.query('SELECT FROM businesses WHERE id = $1 FOR NO KEY UPDATE', [businessId]);
}

/** Returns false when the id is taken. */
export async function insertBusiness(db: Database, business: BusinessFields): Promise<boolean> {
  const {id, name, currency, alertThresholdPct, timeZone, deliveryAddress} = business;
  const {rowCount} = await db.query(
    `INSERT INTO businesses (id, name, currency, alert_threshold_pct, time_zone, delivery_address)
     VALUES ($1, $2, $3, $4, $5, nullif($6, '')) ON CONFLICT (id) DO NOTHING`,
    [id, name, currency, alertThresholdPct, timeZone, deliveryAddress],
  );
  return rowCount === 1;
}

export async function updateBusinessRow(db: Database, business: BusinessFields): Promise<void> {
  const {id, name, currency, alertThresholdPct, timeZone, deliveryAddress} = business;
  await db.query(
    `UPDATE businesses
     SET name = $2, currency = $3, alert_threshold_pct = $4, time_zone = $5, delivery_address = nullif($6, '')
     WHERE id = $1`,
    [id, name, currency, alertThresholdPct, timeZone, deliveryAddress],
  );
}

/** Cascades to every record of the business. The checks wait until COMMIT because cascades run in no fixed order. */
export async function deleteBusinessRows(db: Database, businessId: string): Promise<void> {
  await db.query('SET CONSTRAINTS ALL DEFERRED');
  await db.query('DELETE FROM businesses WHERE id = $1', [businessId]);
}
