export async function insertRow(server, table, values) {
  const [row] = await server.db.insert(table).values(values).returning();
  return row;
}
