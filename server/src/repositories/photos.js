const COLUMNS_BY_SIZE = { full: 'full_image', thumbnail: 'thumbnail' };

export async function insertPhoto(
  database,
  { id, userId, bikeId, fullImage, thumbnail },
) {
  await database.query(
    `INSERT INTO photos (id, user_id, bike_id, full_image, thumbnail)
     VALUES ($1, $2, $3, $4, $5)`,
    [id, userId, bikeId, fullImage, thumbnail],
  );
}

export async function countBikePhotos(database, bikeId) {
  const { rowCount } = await database.query(
    'SELECT FROM photos WHERE bike_id = $1',
    [bikeId],
  );
  return rowCount;
}

/** Returns the JPEG bytes of the user's own photo, or null. */
export async function findOwnImage(database, { userId, photoId, size }) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS_BY_SIZE[size]} AS bytes FROM photos WHERE id = $1 AND user_id = $2`,
    [photoId, userId],
  );
  return rows[0]?.bytes ?? null;
}

/** Returns the JPEG bytes of a visible listing's photo, or null. */
export async function findPublicImage(database, { bikeId, photoId, size }) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS_BY_SIZE[size]} AS bytes FROM photos JOIN listings USING (bike_id)
     WHERE id = $1 AND bike_id = $2 AND is_visible`,
    [photoId, bikeId],
  );
  return rows[0]?.bytes ?? null;
}

export async function deletePhoto(database, photoId) {
  await database.query('DELETE FROM photos WHERE id = $1', [photoId]);
}

export async function deleteBikePhotos(database, bikeIds) {
  await database.query('DELETE FROM photos WHERE bike_id = ANY($1::uuid[])', [
    bikeIds,
  ]);
}
