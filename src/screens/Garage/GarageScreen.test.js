import { screen } from '@testing-library/react-native';

import {
  buildBike,
  buildGarage,
  buildProfile,
  getTimestampDaysAgo,
  HARDTAIL,
} from '../../../test/records';
import { pressButton, renderSignedIn } from '../../../test/renderApp';
import { buildGarageWithSetups } from '../../../test/setupRecords';

const TWO_BIKES = {
  profile: [buildProfile()],
  bike: [
    buildBike({ name: 'Old bike', createdAt: getTimestampDaysAgo(30) }),
    buildBike({ name: 'New bike' }),
  ],
};

function listBikeNames() {
  return screen
    .getAllByText(/^(Old|New) bike$/)
    .map(name => name.props.children);
}

it('leads a rider without bikes to the bike form', async () => {
  await renderSignedIn({ profile: [buildProfile()] });

  await pressButton('Add your first bike');

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('lists the newest bike first until one is opened', async () => {
  await renderSignedIn(TWO_BIKES);

  expect(listBikeNames()).toEqual(['New bike', 'Old bike']);
});

it('lists the last opened bike first', async () => {
  await renderSignedIn(TWO_BIKES);

  await pressButton(/Old bike/);
  await pressButton('Back');

  expect(listBikeNames()).toEqual(['Old bike', 'New bike']);
});

describe('the first bike', () => {
  it('shows its tire pressures in the rider’s unit', async () => {
    await renderSignedIn(buildGarage({ profile: { pressureUnit: 'bar' } }));

    expect(screen.getByText('1.5/1.7')).toBeOnTheScreen();
  });

  it('has no shock pressure when it is a hardtail', async () => {
    await renderSignedIn(buildGarage(HARDTAIL));

    expect(screen.getByText('Fork, psi')).toBeOnTheScreen();
    expect(screen.queryByText('Shock, psi')).toBeNull();
  });

  it('is marked while a wet setup is active', async () => {
    await renderSignedIn(buildGarageWithSetups({ isWet: true }));

    expect(screen.getByText('Wet setup')).toBeOnTheScreen();
  });

  it('says so when it has no setup', async () => {
    await renderSignedIn(buildGarage({ setup: null }));

    expect(screen.getByText(/^No setup yet/)).toBeOnTheScreen();
  });
});
