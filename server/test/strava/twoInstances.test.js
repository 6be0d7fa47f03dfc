import { expect, it } from 'vitest';

import { findImportState } from '../../src/repositories/stravaImports.js';
import { importRides } from '../../src/services/strava/importRides.js';
import { startStravaTestServer } from './stravaFixtures.js';

const ACTIVITY_IDS = ['1', '2', '3', '4', '5'];

const server = await startStravaTestServer();

async function listActivityIds(rider) {
  const rides = await rider.listRides();
  return rides.map(ride => ride.stravaActivityId).sort();
}

it('imports each ride once while events and refreshes reach both instances', async () => {
  const secondInstance = await server.startSecondInstance();
  const riderOnFirst = await server.signIn('two-instances');
  const riderOnSecond = await secondInstance.signIn('two-instances');
  const athlete = server.createAthlete({ sendsEvents: true });
  await riderOnFirst.connectAthlete(athlete);

  await Promise.all(
    ACTIVITY_IDS.flatMap(id => [
      athlete.addActivity({ id_str: id }),
      riderOnFirst.api.post('/strava/imports').expect(202),
      riderOnSecond.api.post('/strava/imports').expect(202),
    ]),
  );
  await riderOnSecond.waitForImport();

  expect(await listActivityIds(riderOnSecond)).toEqual(ACTIVITY_IDS);
});

it('writes each ride once when both instances run the same import', async () => {
  const secondInstance = await server.startSecondInstance();
  const rider = await server.signIn();
  const athlete = server.createAthlete();
  await rider.connectAthlete(athlete);
  await Promise.all(
    ACTIVITY_IDS.map(id => athlete.addActivity({ id_str: id })),
  );
  const importState = await findImportState(server.pool, rider.userId);

  await Promise.all(
    [server, secondInstance].map(({ context }) =>
      importRides(context, {
        ...importState,
        pendingSince: importState.historyStart,
      }),
    ),
  );

  expect(await listActivityIds(rider)).toEqual(ACTIVITY_IDS);
  expect(await rider.pullChanges()).toMatchObject({ cursor: 5 });
});

it('completes on one instance an attempt that started on the other', async () => {
  const secondInstance = await server.startSecondInstance();
  const riderOnFirst = await server.signIn('split-attempt');
  const riderOnSecond = await secondInstance.signIn('split-attempt');
  const confirmation = await riderOnFirst.requestConfirmation(
    server.createAthlete(),
  );

  const connection = await riderOnSecond.sendConfirmation(confirmation);

  expect(connection).toMatchObject({ state: 'connected' });
});
