import pg from 'pg';

export async function findCatalogRevision(database) {
  // Every catalog request runs this query, so it is a named (prepared) statement.
  const { rows } = await database.query({
    name: 'findCatalogRevision',
    text: 'SELECT revision FROM factory_revision',
  });
  return rows[0].revision;
}

/** Blocks other writers of the catalog, but no reader, until the transaction ends. */
export async function lockCatalog(client) {
  await client.query('SELECT FROM factory_revision FOR UPDATE');
}

/**
 * Returns `{charts, settings, spacers}`, each row keyed by column name. It is
 * one statement, so that all three come from the same snapshot.
 */
export async function findCatalog(database) {
  const { rows } = await database.query(
    `SELECT
       (SELECT coalesce(json_agg(chart ORDER BY id), '[]')
        FROM factory_charts AS chart) AS charts,
       (SELECT coalesce(json_agg(setting ORDER BY chart_id, weight_from NULLS FIRST), '[]')
        FROM factory_settings AS setting) AS settings,
       (SELECT coalesce(json_agg(spacer ORDER BY chart_id, travel_mm), '[]')
        FROM factory_spacers AS spacer) AS spacers`,
  );
  return rows[0];
}

function buildInsertStatement({ sqlName, columnNames }) {
  const tableName = pg.escapeIdentifier(sqlName);
  const columnList = columnNames.map(pg.escapeIdentifier).join(', ');
  return `INSERT INTO ${tableName} (${columnList})
          SELECT ${columnList} FROM json_populate_recordset(NULL::${tableName}, $1)`;
}

/** Inserts `rows` into `table`, or updates them by id. */
export async function upsertRows(client, table, rows) {
  const assignments = table.columnNames
    .map(pg.escapeIdentifier)
    .map(column => `${column} = excluded.${column}`);
  await client.query(
    `${buildInsertStatement(table)} ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(rows)],
  );
}

/** Replaces all rows of `table` that share a chart_id with one of `rows`. */
export async function replaceRows(client, table, rows) {
  await client.query(
    `DELETE FROM ${pg.escapeIdentifier(table.sqlName)} WHERE chart_id = ANY($1)`,
    [[...new Set(rows.map(row => row.chart_id))]],
  );
  await client.query(buildInsertStatement(table), [JSON.stringify(rows)]);
}
