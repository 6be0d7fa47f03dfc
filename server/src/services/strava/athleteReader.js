import { StravaError } from '../../providers/strava/StravaError.js';
import {
  findResumeTime,
  pauseReadsUntil,
} from '../../repositories/stravaRateLimit.js';
import { getAccessToken } from './tokens.js';

/** A rejected access token gets one refresh and one retry. */
async function sendWithToken(context, athleteId, sendRead) {
  const accessToken = await getAccessToken(context, athleteId);
  try {
    return await sendRead(accessToken);
  } catch (error) {
    if (error.reason !== 'invalidAccessToken') {
      throw error;
    }
    return sendRead(await getAccessToken(context, athleteId, accessToken));
  }
}

async function readWithinBudget(context, athleteId, sendRead) {
  const resumesAt = await findResumeTime(context.pool);
  if (resumesAt) {
    throw new StravaError('rateLimited', 'Reads from Strava are paused.', {
      resumesAt,
    });
  }
  const result = await sendWithToken(context, athleteId, sendRead);
  if (result.resumesAt) {
    await pauseReadsUntil(context.pool, result.resumesAt);
  }
  return result.data;
}

/** Reads one athlete's data with a valid token, within the rate budget that all instances share. */
export function createAthleteReader(context, athleteId) {
  const { strava } = context.providers;

  /** Returns null when the read fails for one of `absenceReasons`. */
  async function readData(sendRead, absenceReasons = []) {
    try {
      return await readWithinBudget(context, athleteId, sendRead);
    } catch (error) {
      if (absenceReasons.includes(error.reason)) {
        return null;
      }
      throw error;
    }
  }

  return {
    listActivities: query =>
      readData(token => strava.listActivities(token, query)),
    findActivity: activityId =>
      readData(
        token => strava.getActivity(token, activityId),
        ['notFound', 'missingScope'],
      ),
    // Strava does not document the scope of this read, and a ride counts without the name.
    findGearName: gearId =>
      readData(
        token => strava.getGearName(token, gearId),
        ['notFound', 'missingScope', 'forbidden'],
      ),
  };
}
