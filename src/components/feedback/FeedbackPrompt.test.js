import { screen } from '@testing-library/react-native';

import { buildChangedGarage } from '../../../test/feedbackRecords';
import { buildRecord, getTimestampDaysAgo } from '../../../test/records';
import {
  pressButton,
  pressControl,
  renderBikeDetail,
  renderSignedIn,
} from '../../../test/renderApp';

const PROMPT_TITLE = 'How did “Home trails” ride?';

it.each([
  ['the Garage', renderSignedIn],
  ['Bike detail', renderBikeDetail],
])(
  'names the setup on %s three days after a change',
  async (_screenName, renderScreen) => {
    await renderScreen(buildChangedGarage({ dayCount: 3.1 }));

    expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
  },
);

it('appears sooner once a later ride exists', async () => {
  const garage = buildChangedGarage({ dayCount: 2 });
  const ride = buildRecord('ride', {
    bikeId: garage.bike[0].id,
    startDate: getTimestampDaysAgo(1),
    movingTimeS: 3600,
    distanceM: 15_000,
  });

  await renderSignedIn({ ...garage, ride: [ride] });

  expect(await screen.findByText(PROMPT_TITLE)).toBeOnTheScreen();
});

it('stays dismissed for that bike after a restart', async () => {
  const garage = buildChangedGarage();
  const otherGarage = buildChangedGarage({ setup: { name: 'Bike park' } });
  for (const type of ['bike', 'setup', 'historyEntry']) {
    garage[type].push(...otherGarage[type]);
  }
  const { restartApp } = await renderSignedIn(garage);

  await pressButton('Dismiss feedback for Home trails');
  await restartApp();

  await screen.findByText('How did “Bike park” ride?');
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});

it('disappears once the rider has answered', async () => {
  await renderSignedIn(buildChangedGarage());

  await pressButton('Rate this setup');
  await pressControl('radio', 'Front 5 of 5');
  await pressControl('radio', 'Rear 5 of 5');
  await pressButton('Save feedback');

  await screen.findByRole('button', { name: 'Add bike' });
  expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen();
});
