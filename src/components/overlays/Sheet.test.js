import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildGarage } from '../../../test/records';
import { pressButton, renderBikeDetail } from '../../../test/renderApp';

async function openForkAirSheet() {
  const garage = buildGarage();
  const { services } = await renderBikeDetail(garage);
  await pressButton('Fork air, 86 psi');
  const heading = await screen.findByRole('heading', { name: 'Fork air' });
  return { services, heading, bikeId: garage.bike[0].id };
}

it('hides the screen behind it from screen readers', async () => {
  await openForkAirSheet();

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

it('exposes the screen again after it closes', async () => {
  await openForkAirSheet();

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

it('moves the screen reader’s focus to its title', async () => {
  AccessibilityInfo.sendAccessibilityEvent.mockClear();

  await openForkAirSheet();

  const [[view, eventType]] =
    AccessibilityInfo.sendAccessibilityEvent.mock.calls;
  expect([view.props.children, eventType]).toEqual(['Fork air', 'focus']);
});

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
