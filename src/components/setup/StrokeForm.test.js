import { screen } from '@testing-library/react-native';

import { buildGarage } from '../../../test/records';
import {
  fillField,
  pressButton,
  renderBikeDetail,
} from '../../../test/renderApp';

it('asks for a missing stroke before it takes a shock sag from the card', async () => {
  await renderBikeDetail(
    buildGarage({ bike: { shockStrokeMm: null }, setup: { shockSagMm: null } }),
  );
  await pressButton(/shock sag/i);

  await fillField('Shock stroke', '60');
  await pressButton('Save stroke');

  expect(await screen.findByText('of 60 mm')).toBeVisible();
});
