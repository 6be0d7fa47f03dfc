function indexByRowKey(table, rows) {
  return new Map(rows.map(({ values }) => [table.getRowKey(values), values]));
}

function* compareRows(table, storedRows, importedRows) {
  for (const [key, values] of importedRows) {
    const storedValues = storedRows.get(key);
    if (storedValues === undefined) {
      yield { action: 'added', key };
      continue;
    }
    const differences = table.columnNames
      .filter(column => values[column] !== storedValues[column])
      .map(column => ({
        column,
        from: storedValues[column],
        to: values[column],
      }));
    if (differences.length > 0) {
      yield { action: 'changed', key, differences };
    }
  }
  for (const key of storedRows.keys()) {
    if (!importedRows.has(key)) {
      yield { action: 'removed', key };
    }
  }
}

/**
 * Lists what one chart's import does to `table`, as `{tableName, action, key,
 * differences?}`. A table with no imported row for the chart is left as it is.
 */
export function listChanges(table, { imported, stored }) {
  if (imported[table.name].length === 0) {
    return [];
  }
  const changes = compareRows(
    table,
    indexByRowKey(table, stored[table.name]),
    indexByRowKey(table, imported[table.name]),
  );
  return Array.from(changes, change => ({ tableName: table.name, ...change }));
}
