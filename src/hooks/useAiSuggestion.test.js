import { buildGarage } from '../../test/records';
import { pressButton, renderBikeDetail } from '../../test/renderApp';
import { waitForRecords } from '../../test/waitForRecords';

async function openConsentDialog() {
  const app = await renderBikeDetail(buildGarage());
  await pressButton('Setup guide');
  await pressButton(/^Ask AI/);
  return app;
}

it('sends nothing when the rider declines', async () => {
  const { server } = await openConsentDialog();

  await pressButton('Cancel');

  expect(server.requests.map(({ route }) => route)).not.toContain(
    'POST /ai/suggest',
  );
});

it('saves the consent on the profile', async () => {
  const { account } = await openConsentDialog();

  await pressButton('Agree and ask');

  await waitForRecords(account, 'profile', [{ hasAiConsent: true }]);
});
