import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryServer } from '../../../test/inMemoryServer';
import { createErrorResponse } from '../../../test/inMemoryServer/errorResponse';
import { STRAVA_CONFIRMATION } from '../../../test/inMemoryServer/stravaRoutes';
import {
  buildMaintainedGarage,
  buildRide,
  IMPORTED_RIDE,
} from '../../../test/maintenanceRecords';
import {
  pressButton,
  pressControl,
  renderSignedIn,
} from '../../../test/renderApp';
import { renderMaintenance } from '../../../test/renderMaintenance';

const CONNECTED = { state: 'connected', lastImportAt: '2026-05-01T10:00:00Z' };
const LINKED_BIKE = { stravaGearId: 'b1' };

async function renderStrava(stravaConnection, garageFields) {
  const server = createInMemoryServer();
  server.getUser().stravaConnection = stravaConnection;
  const app = await renderMaintenance(
    { tasks: [{}], ...garageFields },
    { server },
  );
  await pressButton(/^Rides from Strava/);
  return app;
}

async function findTaskOnMaintenance(name) {
  await pressButton('Back');
  return screen.findByRole('button', { name });
}

async function pullToRefresh() {
  const [scrollView] = screen.container.queryAll(
    element => element.props.refreshControl,
  );
  const [refreshControl] = scrollView.queryAll(
    element => element.type === 'RCTRefreshControl',
  );
  await fireEvent(refreshControl, 'refresh');
}

it('connects with the confirmation that the browser returns', async () => {
  const { services } = await renderStrava();
  services.authBrowser.openAuthSession.mockResolvedValue(
    `stanchion://strava?confirmation=${STRAVA_CONFIRMATION}`,
  );

  await pressButton('Connect with Strava');

  expect(await screen.findByText('Disconnect Strava')).toBeVisible();
});

it.each([
  ['declined', 'You didn’t allow access'],
  ['missingScope', 'We can’t see your rides'],
  ['athleteLinked', 'That Strava account is in use'],
  ['expired', 'That took too long'],
  ['unreachable', 'Needs connection'],
])('explains the outcome %s', async (lastOutcome, expectedTitle) => {
  await renderStrava({ lastOutcome });

  await pressButton('Connect with Strava');

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

it.each([
  ['Access was removed on Strava', { state: 'revoked' }],
  ['Strava isn’t available', { state: 'unavailable' }],
  ['Private rides are missing', { ...CONNECTED, hasPartialScopes: true }],
  ['Importing your rides…', { ...CONNECTED, importStatus: 'importing' }],
  [
    /^Strava is busy. Resuming at \d/,
    {
      ...CONNECTED,
      importStatus: 'rateLimited',
      importResumesAt: '2026-05-01T10:15:00Z',
    },
  ],
])('says "%s" for that connection', async (expectedTitle, connection) => {
  await renderStrava(connection);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

it('needs a connection while the phone is offline', async () => {
  const { setOffline } = await renderStrava(CONNECTED);

  await setOffline(true);

  expect(await screen.findByText('Needs connection')).toBeVisible();
});

it('counts a gear’s rides once the rider picks its bike', async () => {
  await renderStrava(CONNECTED, { rides: [IMPORTED_RIDE, IMPORTED_RIDE] });

  await pressButton(/^Hightower/);
  await pressControl('radio', /^Trail 1/);

  expect(await findTaskOnMaintenance(/^4 of 50 h/)).toBeVisible();
});

it('stops asking about a gear that is not in the garage', async () => {
  await renderStrava(CONNECTED, { rides: [IMPORTED_RIDE] });

  await pressButton(/^Hightower.*Which bike\?/);
  await pressControl('radio', 'Not in my garage');

  await findTaskOnMaintenance(/^0 of 50 h/);
  expect(screen.queryByText('Which bike?')).toBeNull();
});

it('assigns only the checked rides that have no gear', async () => {
  const ride = { ...IMPORTED_RIDE, stravaGearId: null };
  await renderStrava(CONNECTED, {
    rides: [ride, { ...ride, movingTimeS: 3600 }],
  });

  await pressButton(/^Rides with no bike/);
  await pressControl('checkbox', /^1 h/);
  await pressButton('Choose bike for 1 ride');
  await pressControl('radio', /^Trail 1/);
  await pressButton('Back');

  expect(await findTaskOnMaintenance(/^2 of 50 h/)).toBeVisible();
});

it('counts an ignored ride again once it gets a bike', async () => {
  await renderStrava(CONNECTED, {
    rides: [{ ...IMPORTED_RIDE, stravaGearId: null, isIgnored: true }],
  });

  await pressButton(/^Ignored rides/);
  await pressButton(/^2 h/);
  await pressButton('Bike, No bike chosen');
  await pressControl('radio', /^Trail 1/);

  expect(await screen.findByText(/^It adds to maintenance/)).toBeVisible();
});

it('keeps only the logged rides after disconnecting', async () => {
  await renderStrava(CONNECTED, {
    bike: LINKED_BIKE,
    rides: [IMPORTED_RIDE, { movingTimeS: 3600 }],
  });

  await pressButton('Disconnect Strava');
  await pressButton('Disconnect');

  expect(await findTaskOnMaintenance(/^1 of 50 h/)).toBeVisible();
});

it('does not report too many imports as being offline', async () => {
  const { server } = await renderStrava(CONNECTED);
  server.interceptRequest = ({ route }) =>
    route === 'POST /strava/imports'
      ? createErrorResponse(429, 'RATE_LIMITED')
      : undefined;

  await pressButton('Check for new rides');

  expect(await screen.findByText(/^Strava was just checked/)).toBeVisible();
});

it('brings in the rides of an import that outlasts a pull-to-refresh of the Garage', async () => {
  const { account } = await renderSignedIn(
    buildMaintainedGarage({ bike: LINKED_BIKE, tasks: [{}] }),
  );
  account.stravaConnection = CONNECTED;

  await pullToRefresh();
  await waitFor(() =>
    expect(account.stravaConnection.importStatus).toBe('importing'),
  );
  account.putRecord('ride', buildRide(IMPORTED_RIDE));
  account.stravaConnection = CONNECTED;

  expect(await screen.findByText('Due in 48 h')).toBeVisible();
});
