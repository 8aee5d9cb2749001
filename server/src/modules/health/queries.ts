import type {Database} from '../../db/query.ts';

export async function pingDatabase(db: Database): Promise<void> {
  await db.query('SELECT 1');
}
