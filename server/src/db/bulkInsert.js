import { getTableColumns, sql } from 'drizzle-orm';

/**
 * Starts an insert of any number of rows from one JSON parameter. Drizzle's `values` binds each field separately,
 * which is slow to build and limited to 65,535 fields. A missing or null field takes its column's default.
 *
 * @param {string | object} rowsJson A JSON array of rows with the keys of `table`, or a placeholder for one.
 */
export function buildBulkInsert(db, table, rowsJson) {
  const columns = Object.entries(getTableColumns(table));
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const values = columns.map(([key, column]) =>
    column.hasDefault ? sql`coalesce(${sql.identifier(key)}, ${column.default})` : sql.identifier(key),
  );
  return db
    .insert(table)
    .select(
      sql`select ${sql.join(values, sql`, `)} from json_to_recordset(${rowsJson}) as item ${definitions}`,
    );
}
