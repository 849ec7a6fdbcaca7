// Prepared statements that return their rows as JSON, which Node parses several times faster than pg and Drizzle
// decode the same rows field by field.
import { sql } from 'drizzle-orm';
import { defineStatement } from './statements.js';

/** Returns the expression for the rows of `query` as one array, in the query's order. */
function aggregateRows(query) {
  const { selectedFields } = query._;
  const keys = Object.keys(selectedFields);
  const aliases = keys.map((key) => sql.identifier(key));
  const instantKeys = keys.filter((key) => selectedFields[key].dataType === 'date');

  function parseInstants(rows) {
    for (const row of rows) {
      for (const key of instantKeys) row[key] &&= new Date(row[key]);
    }
    return rows;
  }

  return sql`(select coalesce(json_agg(item), '[]') from ${query} as item ${aliases})`.mapWith(parseInstants);
}

/**
 * Defines one statement for several independent selects, which then share a round trip, a snapshot and their
 * placeholders. Each must select a flat object. Numbers arrive as numbers, and `mapWith` is not applied.
 *
 * @param {string} name Unique across the server.
 * @param {(db: object) => Record<string, object>} buildQueries Returns Drizzle selects by key.
 * @returns {(context: object, values?: object) => Promise<Record<string, object[]>>} Resolves to rows by key.
 */
export function defineBatchStatement(name, buildQueries) {
  const executeStatement = defineStatement(name, (db) => {
    const fields = Object.entries(buildQueries(db)).map(([key, query]) => [key, aggregateRows(query)]);
    return db.select(Object.fromEntries(fields)).from(sql`(select) as single_row`);
  });
  return async (context, values) => (await executeStatement(context, values))[0];
}

/** `defineStatement` for a select of many rows, with the restrictions of `defineBatchStatement`. */
export function defineBulkStatement(name, buildQuery) {
  const executeBatch = defineBatchStatement(name, (db) => ({ rows: buildQuery(db) }));
  return async (context, values) => (await executeBatch(context, values)).rows;
}
