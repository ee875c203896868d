import { getTableName, sql, type Column, type SQL } from "drizzle-orm";

function formatJsonValue({ table, name, dataType }: Column): string {
  const column = `${getTableName(table)}."${name}"`;
  if (dataType === "boolean") {
    return `json(iif(${column}, 'true', 'false'))`;
  }
  return dataType === "json" ? `json(${column})` : column;
}

/**
 * Selects `columns` as one object, which SQLite builds off the JavaScript thread.
 * Without a JIT, parsing it is several times faster than drizzle's mapping of each
 * column. Not for a left-joined table or a nullable boolean, whose nulls it hides.
 */
export function selectAsJson<Row>(
  columns: Record<keyof Row, Column>,
): SQL<Row> {
  const members = Object.entries<Column>(columns).map(
    ([property, column]) => `'${property}', ${formatJsonValue(column)}`,
  );
  return sql.raw(`json_object(${members.join()})`).mapWith(JSON.parse);
}
