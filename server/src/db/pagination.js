import { desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { idSchema, instantInputSchema } from '../lib/schemas.js';

export const PAGE_SIZE = 100;

/** The `cursor` query parameter: `<createdAt>_<id>` of the previous page's last row. */
export const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split('_'))
  .pipe(z.tuple([instantInputSchema, idSchema]))
  .optional();

export const createPageSchema = (itemSchema) =>
  z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });

/** The `where` condition for rows after `cursor`; undefined for the first page. */
export function isAfterCursor(table, cursor) {
  if (!cursor) return undefined;
  const [createdAt, id] = cursor;
  return sql`(${table.createdAt}, ${table.id}) < (${createdAt.toISOString()}, ${id})`;
}

/** Runs `query` newest first. It must select `id` and `createdAt` from `table`. */
export async function selectPage(query, table) {
  const rows = await query.orderBy(desc(table.createdAt), desc(table.id)).limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor: rows.length > PAGE_SIZE ? `${lastItem.createdAt.toISOString()}_${lastItem.id}` : null,
  };
}
