const UNREACHABLE_MESSAGE =
  'PostgreSQL is not reachable. Start it, or set DATABASE_URL.';

const REMEDIES_BY_SQL_STATE = {
  28000:
    'Create the role (sudo -u postgres createuser --createdb ROLE_NAME), or set DATABASE_URL.',
  '28P01': 'Correct DATABASE_URL or PGPASSWORD.',
  '3D000': 'Create it, or set DATABASE_URL.',
  42501:
    'The role must own the database. Development and tests also need: ALTER ROLE ROLE_NAME CREATEDB',
  '42P01': 'Run: npm run migrate --prefix server',
};

/** Returns the error's message, with the remedy for a known database failure. */
export function describeFailure(error) {
  if (error.syscall === 'connect' || error.code === 'ECONNREFUSED') {
    return UNREACHABLE_MESSAGE;
  }
  const remedy = REMEDIES_BY_SQL_STATE[error.code];
  return remedy ? `PostgreSQL: ${error.message}. ${remedy}` : error.message;
}

/** Runs an entry point. A failure prints its message and exits with status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    process.stderr.write(`${describeFailure(error)}\n`, () => process.exit(1));
  }
}
