import { buildGarage, COIL_SHOCK } from '../../test/records';
import { test } from '../support/screenshotFixtures';

const AI_ROUTE = '**/api/ai/suggest';
const ANSWER = {
  forkPsi: 82,
  forkRebound: 7,
  forkLsc: 12,
  shockPsi: 175,
  shockRebound: 6,
  shockLsc: 8,
};
const FAILURES = [
  ['ai-unreliable', 422, 'NO_RELIABLE_SUGGESTION'],
  ['ai-offline', 503, 'UNAVAILABLE'],
  ['ai-unavailable', 409, 'AI_NOT_CONFIGURED'],
  ['ai-quota-reached', 429, 'AI_QUOTA_EXCEEDED'],
];

test('consent, waiting and the result', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  const pendingRoutes = [];
  await phone.page.route(AI_ROUTE, route => pendingRoutes.push(route));
  await openBike(buildGarage());
  await phone.pressButton('AI suggestion');
  await captureScreen('ai-consent');
  await phone.pressButton('Agree and ask');
  await phone.getText('Working out your settings').waitFor();
  await captureScreen('ai-waiting');
  await pendingRoutes[0].fulfill({ json: ANSWER });
  await phone.pressControl('checkbox', /^Fork rebound/);
  await captureScreen('ai-result');
});

test('a first setup in bar, with a coil and a long name', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await phone.page.route(AI_ROUTE, route => route.fulfill({ json: ANSWER }));
  await openBike(
    buildGarage({
      profile: { hasAiConsent: true, pressureUnit: 'bar' },
      bike: {
        ...COIL_SHOCK.bike,
        forkChartId: null,
        forkModel: 'MRP Ribbon LT ChocoLUXE with Lift damper',
      },
      setup: null,
    }),
  );
  await phone.pressButton(/^AI suggestion/);
  await phone.getText('Suggestion').waitFor();
  await captureScreen('ai-result-first-setup');
  await phone.getText(/maximum pressure/).scrollIntoViewIfNeeded();
  await captureScreen('ai-result-unknown-maximum');
});

test('a setup that already matches', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await phone.page.route(AI_ROUTE, route => route.fulfill({ json: ANSWER }));
  await openBike(
    buildGarage({ profile: { hasAiConsent: true }, setup: ANSWER }),
  );
  await phone.pressButton('AI suggestion');
  await phone.getText('Your setup already matches').waitFor();
  await captureScreen('ai-result-matching');
});

test('failures', async ({ phone, openBike, captureScreen }) => {
  await openBike(buildGarage({ profile: { hasAiConsent: true } }));
  for (const [name, status, code] of FAILURES) {
    await phone.page.route(AI_ROUTE, route =>
      route.fulfill({ status, json: { error: { code, message: code } } }),
    );
    await phone.pressButton('AI suggestion');
    await phone.getText('Other ways to a good start').waitFor();
    await captureScreen(name);
    await phone.pressButton('Back');
  }
});
