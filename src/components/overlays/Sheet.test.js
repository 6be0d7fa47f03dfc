import { act, screen } from '@testing-library/react-native';

import { buildGarage } from '../../../test/records';
import { pressButton, renderBikeDetail } from '../../../test/renderApp';

async function openForkAirSheet() {
  const garage = buildGarage();
  const { services } = await renderBikeDetail(garage);
  await pressButton('Fork air, 86 psi');
  const heading = await screen.findByRole('heading', { name: 'Fork air' });
  return { services, heading, bikeId: garage.bike[0].id };
}

it('closes on Android back', async () => {
  const { services, heading } = await openForkAirSheet();

  await act(() => services.backButton.emit());

  expect(heading).not.toBeOnTheScreen();
});

it('does not cover a screen that a notification opens', async () => {
  const { services, heading, bikeId } = await openForkAirSheet();

  await act(() => services.notifications.emitPress({ bikeId, taskId: 'task' }));

  expect(heading).not.toBeOnTheScreen();
});
