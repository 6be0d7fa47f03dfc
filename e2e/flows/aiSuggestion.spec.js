import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';

function setAiMode(request, mode) {
  return request.put('/ai/control/mode', {
    data: { mode },
    failOnStatusCode: true,
  });
}

// All riders share the AI stand-in's mode.
test.describe.configure({ mode: 'serial' });
test.afterEach(({ request }) => setAiMode(request, 'valid'));

test('a rider agrees, gets a suggestion and saves it as a new setup', async ({
  phone,
  openBike,
}) => {
  const rider = await openBike(buildGarage());

  await phone.pressButton('AI suggestion');
  await phone.pressButton('Agree and ask');
  await expect(phone.getText('Suggestion')).toBeVisible();
  await phone.pressButton('Use as new setup');

  await expect(phone.getButton('Fork air, 82 psi')).toBeVisible();
  await expect
    .poll(() => rider.listRecords('setup'))
    .toContainEqual(
      expect.objectContaining({ source: 'ai', forkPsi: 82, shockPsi: 175 }),
    );
});

test('an answer of 300 psi for a fork whose maximum is 120 is refused', async ({
  phone,
  openBike,
  request,
}) => {
  await openBike(
    buildGarage({ profile: { hasAiConsent: true }, bike: { forkMaxPsi: 120 } }),
  );
  await setAiMode(request, 'outOfRange');

  await phone.pressButton('AI suggestion');

  await expect(
    phone.getControl('heading', 'No reliable suggestion'),
  ).toBeVisible();
});
