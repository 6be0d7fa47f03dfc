import { countImportedRides } from '../../repositories/importedRides.js';
import { findAuthorization } from '../../repositories/stravaAuthorizations.js';
import { findConnection } from '../../repositories/stravaConnections.js';
import { findImportState } from '../../repositories/stravaImports.js';
import { findResumeTime } from '../../repositories/stravaRateLimit.js';

function selectState({ providers, connection, authorization }) {
  if (!providers.strava) {
    return 'unavailable';
  }
  if (connection) {
    return 'connected';
  }
  return authorization?.isRevoked ? 'revoked' : 'disconnected';
}

function selectImportStatus(importState, resumesAt) {
  if (!importState?.requestId) {
    return 'idle';
  }
  if (resumesAt) {
    return 'rateLimited';
  }
  return importState.hasFailed ? 'unreachable' : 'importing';
}

/** Returns the user's StravaConnection, as the contract describes it. */
export async function describeConnection({ pool, providers }, userId) {
  // Read first, so that a status of idle comes with the final values of the other fields.
  const importState = await findImportState(pool, userId);
  const connection = await findConnection(pool, userId);
  const authorization = await findAuthorization(pool, userId);
  const resumesAt = await findResumeTime(pool);
  const importStatus = selectImportStatus(importState, resumesAt);

  return {
    state: selectState({ providers, connection, authorization }),
    hasPartialScopes:
      connection !== null && !connection.scopes.includes('activity:read_all'),
    lastOutcome: authorization?.outcome ?? null,
    importStatus,
    importResumesAt:
      importStatus === 'rateLimited' ? resumesAt.toISOString() : null,
    importedRideCount: await countImportedRides(pool, userId),
    lastImportAt: importState?.completedAt?.toISOString() ?? null,
  };
}
