import { createErrorResponse } from './errorResponse';

/** The one confirmation that `POST /strava/connection` accepts. */
export const STRAVA_CONFIRMATION = 'valid-confirmation';

const NO_CONNECTION = {
  state: 'disconnected',
  hasPartialScopes: false,
  lastOutcome: null,
  importStatus: 'idle',
  importResumesAt: null,
  lastImportAt: null,
};

function listImportedRides(user) {
  return user.listRecords('ride').filter(ride => ride.source === 'strava');
}

/** Tests set the fields that differ from NO_CONNECTION in `user.stravaConnection`. */
function getConnection({ user }) {
  return {
    ...NO_CONNECTION,
    importedRideCount: listImportedRides(user).length,
    ...user.stravaConnection,
  };
}

export const stravaRoutes = {
  'GET /strava/connection': getConnection,
  'POST /strava/connection': ({ user, body }) => {
    if (body.confirmation === STRAVA_CONFIRMATION) {
      user.stravaConnection = { state: 'connected', lastOutcome: 'connected' };
    }
    return getConnection({ user });
  },
  'DELETE /strava/connection': ({ user }) => {
    const deletedAt = new Date().toISOString();
    listImportedRides(user).forEach(({ id }) =>
      user.putRecord('ride', { id, updatedAt: deletedAt, deletedAt }),
    );
    user.stravaConnection = NO_CONNECTION;
  },
  'POST /strava/authorization': () => ({ url: 'http://strava.test/authorize' }),
  'POST /strava/imports': ({ user }) => {
    if (getConnection({ user }).state !== 'connected') {
      return createErrorResponse(409, 'STRAVA_NOT_CONNECTED');
    }
    user.stravaConnection = {
      ...user.stravaConnection,
      importStatus: 'importing',
    };
    return getConnection({ user });
  },
};
