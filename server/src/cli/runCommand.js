const UNREACHABLE_MESSAGE =
  'PostgreSQL is not reachable. Start it, or set DATABASE_URL.';

const DATABASE_ERROR_MESSAGES = {
  28000:
    'PostgreSQL refused this role. Create it with: sudo -u postgres createuser --createdb "$USER"',
  '28P01':
    'PostgreSQL refused the password. Correct DATABASE_URL or PGPASSWORD.',
  '3D000': 'The database does not exist. Create it, or set DATABASE_URL.',
  42501:
    'The PostgreSQL role lacks a privilege. Development and tests need: ALTER ROLE <role> CREATEDB',
  '42P01': 'The database lacks a table. Run: npm run migrate --prefix server',
};

/** Returns the error's message, or the remedy for a known database failure. */
export function describeFailure(error) {
  if (error.syscall === 'connect' || error.code === 'ECONNREFUSED') {
    return UNREACHABLE_MESSAGE;
  }
  return DATABASE_ERROR_MESSAGES[error.code] ?? error.message;
}

/** Runs an entry point. A failure prints its message and exits with status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    process.stderr.write(`${describeFailure(error)}\n`, () => process.exit(1));
  }
}
