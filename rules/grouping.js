/** Rows in lists, by the value of a field. Neither Hermes nor Node 20 has Map.groupBy. */
export function groupedBy(rows, field) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row[field])) groups.get(row[field]).push(row);
    else groups.set(row[field], [row]);
  }
  return groups;
}
