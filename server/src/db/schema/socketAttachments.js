import { bigserial, pgTable, timestamp } from 'drizzle-orm/pg-core';
import { defineBinaryColumn } from '../columns.js';

/** @socket.io/postgres-adapter stores here the messages that exceed the NOTIFY payload limit. */
export const socketAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp({ withTimezone: true }).defaultNow(),
  payload: defineBinaryColumn(),
});
