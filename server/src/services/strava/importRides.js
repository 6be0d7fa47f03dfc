import { StravaError } from '../../providers/strava/StravaError.js';
import {
  listActivityIdsSince,
  listGearNames,
} from '../../repositories/importedRides.js';
import { findUserIdByAthlete } from '../../repositories/stravaConnections.js';
import { runUserTransaction } from '../userTransaction.js';
import { createAthleteReader } from './athleteReader.js';
import { deleteActivityRide, isOutdoorRide, upsertRides } from './rides.js';

/** A response that arrives after a disconnect must not bring rides back. */
function writeWhileConnected({ pool, userId, athleteId }, operation) {
  return runUserTransaction(pool, userId, async client => {
    if ((await findUserIdByAthlete(client, athleteId)) !== userId) {
      throw new StravaError(
        'grantRevoked',
        'The user disconnected during the import.',
      );
    }
    await operation(client);
  });
}

async function resolveGearName({ reader, gearNamesById }, gearId) {
  if (!gearNamesById.has(gearId)) {
    gearNamesById.set(gearId, await reader.findGearName(gearId));
  }
  return gearNamesById.get(gearId);
}

async function saveActivities(importRun, activities) {
  if (activities.length === 0) {
    return;
  }
  const namedActivities = [];
  for (const activity of activities) {
    const gearName =
      activity.gearId && (await resolveGearName(importRun, activity.gearId));
    namedActivities.push({ ...activity, gearName });
  }
  await writeWhileConnected(importRun, client =>
    upsertRides(client, importRun.userId, namedActivities),
  );
}

/** Saves each page as it arrives, up to the first empty one, and returns the ids of the listed rides. */
async function importActivityPages(importRun, since) {
  const listedIds = new Set();
  for (let page = 1; ; page += 1) {
    const activities = await importRun.reader.listActivities({ since, page });
    if (activities.length === 0) {
      return listedIds;
    }
    const rideActivities = activities.filter(isOutdoorRide);
    await saveActivities(importRun, rideActivities);
    rideActivities.forEach(activity => listedIds.add(activity.id));
  }
}

/** Saves the activity's ride, or deletes it if the activity is gone or no longer qualifies. */
async function importActivity(importRun, activityId) {
  const { reader, userId, historyStart } = importRun;
  const activity = await reader.findActivity(activityId);
  if (
    activity &&
    isOutdoorRide(activity) &&
    activity.startDate > historyStart
  ) {
    await saveActivities(importRun, [activity]);
  } else {
    await writeWhileConnected(importRun, client =>
      deleteActivityRide(client, userId, activityId),
    );
  }
}

async function importActivitiesSince(importRun, since) {
  const listedIds = await importActivityPages(importRun, since);
  const storedIds = await listActivityIdsSince(
    importRun.pool,
    importRun.userId,
    since,
  );
  // Pages shift when the athlete edits during the read, so absence from the list does not prove a deletion.
  for (const activityId of storedIds.filter(id => !listedIds.has(id))) {
    await importActivity(importRun, activityId);
  }
}

/** Does the pending work of `importState`. Repeating it writes nothing. */
export async function importRides(context, importState) {
  const { pool } = context;
  const { userId, athleteId, historyStart, pendingSince, pendingActivityIds } =
    importState;
  // Only a read of the whole history spends rate budget on finding renamed gear.
  const isFullRead = pendingSince !== null && pendingSince <= historyStart;
  const importRun = {
    pool,
    userId,
    athleteId,
    historyStart,
    reader: createAthleteReader(context, athleteId),
    gearNamesById: new Map(isFullRead ? [] : await listGearNames(pool, userId)),
  };

  if (pendingSince !== null) {
    await importActivitiesSince(importRun, pendingSince);
  }
  for (const activityId of pendingActivityIds) {
    await importActivity(importRun, activityId);
  }
}
