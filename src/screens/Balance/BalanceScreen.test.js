import { screen } from '@testing-library/react-native';

import { buildGarage, HARDTAIL } from '../../../test/records';
import {
  fillField,
  pressButton,
  renderBikeDetail,
} from '../../../test/renderApp';

function findBadge(status) {
  return screen.findByRole('button', { name: `Balance: ${status}` });
}

it('has no badge on a hardtail', async () => {
  await renderBikeDetail(buildGarage(HARDTAIL));

  await screen.findByText('Active setup');
  expect(screen.queryByRole('button', { name: /^Balance/ })).toBeNull();
});

it('asks to check sag when both ends are level but out of range', async () => {
  await renderBikeDetail(
    buildGarage({ setup: { forkSagMm: 40, shockSagMm: 19 } }),
  );

  expect(await findBadge('Check sag')).toBeVisible();
});

it('measures a missing sag from the badge', async () => {
  await renderBikeDetail(buildGarage({ setup: { shockSagMm: null } }));

  await pressButton('Balance: Measure sag');
  await fillField('Shock sag', '15');
  await pressButton('Save sag');

  expect(await findBadge('Balanced')).toBeVisible();
});

it('applies the hint to slow the faster rebound', async () => {
  await renderBikeDetail(buildGarage({ setup: { forkRebound: 11 } }));

  await pressButton('Balance: Rear-heavy');
  await pressButton('Adjust the fork');
  await pressButton('Save rebound');

  expect(await screen.findByText('Rebound matches')).toBeVisible();
  expect(screen.getByText(/^Fork 7, shock 6 clicks/)).toBeVisible();
});
