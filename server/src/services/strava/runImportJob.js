import {
  findImportState,
  markImportCompleted,
  markImportFailed,
} from '../../repositories/stravaImports.js';
import { pauseReadsUntil } from '../../repositories/stravaRateLimit.js';
import { endRevokedConnection } from './connection.js';
import { queueImportJob } from './importRequests.js';
import { importRides } from './importRides.js';

async function handleImportFailure(context, importState, error) {
  if (error.reason === 'rateLimited') {
    await pauseReadsUntil(context.pool, error.resumesAt);
    await queueImportJob(context, importState.userId, error.resumesAt);
  } else if (['grantRevoked', 'missingScope'].includes(error.reason)) {
    await endRevokedConnection(context, importState);
  } else {
    context.logger.warn({ stack: error.stack }, 'Strava import failed');
    await markImportFailed(context.pool, importState);
    throw error;
  }
}

/** Does the user's pending import work. It throws when pg-boss is to retry the job. */
export async function runImportJob(context, { userId }) {
  const importState = await findImportState(context.pool, userId);
  if (!importState?.requestId) {
    return;
  }
  try {
    await importRides(context, importState);
    await markImportCompleted(context.pool, importState);
  } catch (error) {
    await handleImportFailure(context, importState, error);
  }
}
