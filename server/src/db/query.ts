import type {Pool, PoolClient} from 'pg';

/** The pool, or a client inside a transaction. */
export type Database = Pool | PoolClient;

function convertToCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z])/g, (_match, letter: string) => letter.toUpperCase());
}

/** Runs parameterised SQL and returns the rows with camelCase keys. */
export async function queryRows<Row>(db: Database, sql: string, values: unknown[] = []): Promise<Row[]> {
  const {fields, rows} = await db.query<unknown[]>({text: sql, values, rowMode: 'array'});
  const keys = fields.map(field => convertToCamelCase(field.name));
  // Assigning the properties is several times faster than Object.fromEntries, which matters in exports.
  return rows.map(columnValues => {
    const row: Record<string, unknown> = {};
    keys.forEach((key, index) => (row[key] = columnValues[index]));
    return row as Row;
  });
}

export async function queryOptionalRow<Row>(
  db: Database,
  sql: string,
  values: unknown[] = [],
): Promise<Row | null> {
  const [row] = await queryRows<Row>(db, sql, values);
  return row ?? null;
}

/** For SQL that always returns a row, such as an aggregate or INSERT ... RETURNING. */
export async function queryRow<Row>(db: Database, sql: string, values: unknown[] = []): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, sql, values);
  if (row === null) throw new Error(`expected 1 row, received 0: ${sql}`);
  return row;
}

/** A LIKE pattern that matches `text` literally, anywhere in a value. */
export function createSubstringPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
