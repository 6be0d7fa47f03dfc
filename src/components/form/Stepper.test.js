import { fireEvent, screen } from '@testing-library/react-native';

import { buildGarage } from '../../../test/records';
import { pressButton, renderBikeDetail } from '../../../test/renderApp';

async function openRearTireSlider() {
  await renderBikeDetail(buildGarage());
  await pressButton('Rear tire, 24 psi');
  return screen.findByRole('slider', { name: 'Adjust Rear tire' });
}

it('uses a View as its slider, since a TextInput passes no `aria-value*` prop to its native view', async () => {
  const slider = await openRearTireSlider();

  expect(slider.type).toBe('View');
});

it('gives a screen reader its value and unit', async () => {
  const slider = await openRearTireSlider();

  expect(slider).toHaveAccessibilityValue({ text: '24 psi' });
});

it('tells a screen reader that it has no value', async () => {
  const slider = await openRearTireSlider();

  await pressButton('Clear');

  expect(slider).toHaveAccessibilityValue({ text: 'Not set' });
});

it.each([
  ['increment', '24.5 psi'],
  ['decrement', '23.5 psi'],
])('steps on the %s action to %s', async (actionName, expectedText) => {
  const slider = await openRearTireSlider();

  await fireEvent(slider, 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(slider).toHaveAccessibilityValue({ text: expectedText });
});
