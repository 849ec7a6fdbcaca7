import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { buildBulkInsert } from '../../db/bulkInsert.js';

/** Lets a transaction pass through overlapping states. The constraints are then checked at commit. */
export function deferOverlapConstraints(tx) {
  return tx.db.execute(sql`set constraints shifts_no_overlap, published_shifts_no_overlap deferred`);
}

/** Inserts `rows` into `shifts` or `publishedShifts`, replacing each row that has the same id. */
export async function upsertShifts(tx, table, rows) {
  if (rows.length === 0) return;
  const set = Object.fromEntries(
    Object.keys(getTableColumns(table)).map((key) => [
      key,
      sql`excluded.${sql.identifier(toSnakeCase(key))}`,
    ]),
  );
  // Assigning the key would take a stronger row lock, which blocks inserts that reference the shift.
  delete set.id;

  await buildBulkInsert(tx.db, table, JSON.stringify(rows)).onConflictDoUpdate({ target: table.id, set });
}
