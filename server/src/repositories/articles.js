/** Returns the articles of `kind`, or all of them when `kind` is undefined. */
export async function listStoredArticles(database, kind) {
  const { rows } = await database.query(
    `SELECT id, kind, title, summary, body, related_params AS "relatedParams",
            illustration, tools, duration_minutes AS "durationMinutes",
            sort_order AS "sortOrder"
     FROM articles
     WHERE $1::text IS NULL OR kind = $1
     ORDER BY kind, sort_order, lower(title), id`,
    [kind],
  );
  return rows;
}

export async function listArticleIds(database) {
  const { rows } = await database.query('SELECT id FROM articles');
  return rows.map(row => row.id);
}

/** Inserts or replaces `articles` in one statement, and therefore atomically. */
export async function upsertArticles(database, articles) {
  await database.query(
    `INSERT INTO articles (id, kind, title, summary, body, related_params,
                           illustration, tools, duration_minutes, sort_order)
     SELECT * FROM jsonb_to_recordset($1) AS article (
       id text, kind text, title text, summary text, body text, "relatedParams" text[],
       illustration text, tools text[], "durationMinutes" integer, "sortOrder" integer
     )
     ON CONFLICT (id) DO UPDATE SET
       kind = excluded.kind,
       title = excluded.title,
       summary = excluded.summary,
       body = excluded.body,
       related_params = excluded.related_params,
       illustration = excluded.illustration,
       tools = excluded.tools,
       duration_minutes = excluded.duration_minutes,
       sort_order = excluded.sort_order`,
    [JSON.stringify(articles)],
  );
}
