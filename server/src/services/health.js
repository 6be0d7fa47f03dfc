import { HttpError } from '../HttpError.js';

export async function checkHealth({ pool }) {
  try {
    await pool.query('SELECT 1');
  } catch (error) {
    throw new HttpError(
      503,
      'DATABASE_UNAVAILABLE',
      'The database is not reachable.',
      { cause: error },
    );
  }
  return { status: 'ok' };
}
