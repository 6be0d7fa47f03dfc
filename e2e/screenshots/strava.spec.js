import { buildGarage, getTimestampDaysAgo } from '../../test/records';
import { test } from '../support/screenshotFixtures';
import { createAthlete } from '../support/strava';

const RIDE_GEAR_IDS = ['b1', 'b1', 'b1', 'b2', null, null, null];
const CONNECTION = {
  state: 'connected',
  hasPartialScopes: false,
  importedRideCount: 0,
  importStatus: 'idle',
  importResumesAt: '2026-05-01T10:15:00Z',
};
// The stand-in imports too fast to capture, and its rate limit would pause every rider's imports.
const SERVER_STATES = [
  ['strava-importing', { importStatus: 'importing' }, /^Importing/],
  ['strava-rate-limited', { importStatus: 'rateLimited' }, /^Strava is busy/],
  ['strava-unavailable', { state: 'unavailable' }, /isn’t available/],
];

test.beforeEach(async ({ phone, openBike }) => {
  await openBike(buildGarage());
  await phone.pressText('Maintenance');
  await phone.pressText('Rides from Strava');
});

test('connecting and matching rides', async ({
  phone,
  request,
  captureScreen,
}) => {
  const athlete = createAthlete(request);
  await athlete.sendControl('/gear', { id: 'b1', name: 'Hightower' });
  await athlete.sendControl('/gear', {
    id: 'b2',
    name: 'The gravel bike with the very long name',
  });
  for (const [index, gearId] of RIDE_GEAR_IDS.entries()) {
    await athlete.sendControl('/activities', {
      gear_id: gearId,
      start_date: getTimestampDaysAgo(index + 1),
      moving_time: 4000 + index * 700,
      distance: 14_200 + index * 2300,
      device_name: 'Garmin Edge 540',
    });
  }
  await captureScreen('strava-disconnected');
  await athlete.answerConsent(phone, { decision: 'Authorize' });
  await phone.getText(/^Updated/).waitFor();
  await phone.pressText('Hightower');
  await captureScreen('strava-which-bike');
  await phone.pressControl('radio', /^Trail 1/);
  await captureScreen('strava-connected');
  await phone.pressText('Rides with no bike');
  await phone.pressControl('checkbox', /^1 h 53 min/);
  await captureScreen('strava-unmatched-rides');
  await phone.pressButton('Choose bike for 2 rides');
  await phone.pressText('Not in my garage');
  await phone.pressButton('Back');
  await phone.pressText('Disconnect Strava');
  await captureScreen('strava-disconnect');
  await phone.pressButton('Cancel');
  await phone.pressText('Ignored rides');
  await captureScreen('strava-ignored-rides');
  await phone.pressButton(/^2 h 5 min/);
  await captureScreen('ride-imported');
  await phone.restartApp();
  await phone.getButton('Match rides').waitFor();
  await captureScreen('garage-which-bike');
});

test('connection problems', async ({ phone, request, captureScreen }) => {
  const athlete = createAthlete(request);
  await athlete.answerConsent(phone, { decision: 'Cancel' });
  await phone.getText('You didn’t allow access').waitFor();
  await captureScreen('strava-declined');
  await athlete.answerConsent(phone, {
    decision: 'Authorize',
    uncheckedScope: 'View your private activities',
  });
  await phone.getText(/^Updated/).waitFor();
  await captureScreen('strava-partial-scopes');
  await athlete.sendControl('/revocation?webhook=false');
  await phone.pressButton('Check for new rides');
  await phone.getText('Access was removed on Strava').waitFor();
  await captureScreen('strava-revoked');
  await athlete.sendControl('/failure', { fromPage: 1 });
  await athlete.answerConsent(phone, { decision: 'Authorize' });
  await phone.getText(/We’ll keep trying/).waitFor();
  await captureScreen('strava-unreachable');
  await phone.setOffline(true);
  await phone.getText('Needs connection').waitFor();
  await captureScreen('strava-offline');
});

test('states of the server', async ({ phone, captureScreen }) => {
  for (const [name, fields, text] of SERVER_STATES) {
    await phone.pressButton('Back');
    await phone.page.route('**/api/strava/connection', route =>
      route.fulfill({ json: { ...CONNECTION, ...fields } }),
    );
    await phone.pressText('Rides from Strava');
    await phone.getText(text).waitFor();
    await captureScreen(name);
  }
});
