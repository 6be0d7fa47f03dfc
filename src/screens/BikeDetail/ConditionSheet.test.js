import { act, screen } from '@testing-library/react-native';

import { buildGarage } from '../../../test/records';
import {
  pressButton,
  pressControl,
  renderBikeDetail,
} from '../../../test/renderApp';
import { buildGarageWithSetups } from '../../../test/setupRecords';

async function openChecklist(garage, conditionLabel = 'Wet') {
  const app = await renderBikeDetail(garage);
  await pressControl('radio', conditionLabel);
  await pressButton(/^Show the/);
  return app;
}

const getStep = name => screen.getByRole('checkbox', { name });
const findHeading = name => screen.findByRole('heading', { name });

it('turns both dials counter-clockwise when they count from closed', async () => {
  await openChecklist(buildGarage({ setup: { forkRebound: 8, forkLsc: 10 } }));

  expect(getStep(/^Fork rebound/)).toHaveTextContent(
    /1 click faster, counter-clockwise/,
  );
  expect(getStep(/^Fork compression/)).toHaveTextContent(
    /1 click softer, counter-clockwise/,
  );
  expect(screen.getByLabelText('from 8 to 9')).toBeOnTheScreen();
  expect(screen.getByLabelText('from 10 to 11')).toBeOnTheScreen();
});

it('gives tire changes in bar', async () => {
  await openChecklist(buildGarage({ profile: { pressureUnit: 'bar' } }));

  expect(getStep(/^Rear tire/)).toHaveTextContent(/Let out 0.1 bar/);
  expect(screen.getByLabelText('from 1.7 to 1.6 bar')).toBeOnTheScreen();
});

it('adds back the 0.1 bar that a typed 1.55 bar lost for the wet', async () => {
  await openChecklist(
    buildGarage({
      profile: { pressureUnit: 'bar' },
      setup: { rearTirePsi: 22.4812 },
    }),
  );
  await pressButton('Save as wet copy');
  await findHeading('Home trails (wet)');

  await pressControl('radio', 'Dry');
  await pressButton(/^Show the/);

  expect(screen.getByLabelText('from 1.45 to 1.55 bar')).toBeOnTheScreen();
});

it('counts the checked steps', async () => {
  await openChecklist(buildGarage());

  await pressControl('checkbox', /^Front tire/);

  expect(screen.getByText('1 of 6')).toBeOnTheScreen();
});

it('shows the saved wet copy as the active setup, with nothing left to change', async () => {
  await openChecklist(buildGarage());

  await pressButton('Save as wet copy');

  expect(await findHeading('Home trails (wet)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Front tire, 20.5 psi')).toBeEnabled();
  expect(screen.queryByRole('button', { name: /^Show the/ })).toBeNull();
});

it('closes without a question when nothing is checked', async () => {
  await openChecklist(buildGarage());

  await pressButton('Close');

  expect(screen.queryByRole('button', { name: 'Save as wet copy' })).toBeNull();
});

it('offers to save when Android back closes it with checked steps', async () => {
  const { services } = await openChecklist(buildGarage());
  await pressControl('checkbox', /^Front tire/);

  await act(() => services.backButton.emit());
  await findHeading('Your bike has changed');
  await pressButton('Save as wet copy');

  expect(await findHeading('Home trails (wet)')).toBeOnTheScreen();
});

it('saves nothing when the rider declines on closing', async () => {
  const { account } = await openChecklist(buildGarage());
  await pressControl('checkbox', /^Front tire/);

  await pressButton('Close');
  await pressButton('Don’t save');

  expect(account.listRecords('setup')).toHaveLength(1);
});

it('keeps the checked steps when the phone cannot save', async () => {
  const { services, account } = await openChecklist(buildGarage());
  await pressControl('checkbox', /^Front tire/);
  services.createStorage(`rider-${account.id}`).isFull = true;

  await pressButton('Save as wet copy');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  expect(getStep(/^Front tire/)).toBeChecked();
});

it('includes the tweaks of a saved wet copy', async () => {
  await openChecklist(buildGarageWithSetups({ wetCopy: { shockPsi: 180 } }));

  expect(getStep(/^Shock air/)).toHaveTextContent(/Let out 5 psi/);
});

it('updates a wet copy whose dry values have changed', async () => {
  await openChecklist(
    buildGarageWithSetups({
      setup: { rearTirePsi: 26 },
      wetCopy: { baseValues: { rearTirePsi: 24 } },
    }),
  );

  await pressButton('Update wet copy');

  expect(await screen.findByLabelText('Rear tire, 24.5 psi')).toBeOnTheScreen();
});

describe('with a wet copy active', () => {
  it('starts the toggle on Wet', async () => {
    await renderBikeDetail(buildGarageWithSetups({ isWet: true }));

    expect(screen.getByRole('radio', { name: 'Wet' })).toBeChecked();
  });

  it('reverses the steps for the way back', async () => {
    await openChecklist(buildGarageWithSetups({ isWet: true }), 'Dry');

    expect(getStep(/^Front tire/)).toHaveTextContent(/Add 1.5 psi/);
    expect(getStep(/^Fork rebound/)).toHaveTextContent(
      /1 click slower, clockwise/,
    );
  });

  it('switches back to the dry setup', async () => {
    await openChecklist(buildGarageWithSetups({ isWet: true }), 'Dry');

    await pressButton('Switch to Home trails');

    expect(await findHeading('Home trails')).toBeOnTheScreen();
    expect(screen.getByLabelText('Front tire, 22 psi')).toBeEnabled();
  });

  it('offers the setups list when the base is deleted', async () => {
    const garage = buildGarageWithSetups({ isWet: true });
    await renderBikeDetail({ ...garage, setup: garage.setup.slice(1) });

    await pressControl('radio', 'Dry');
    await pressButton('Choose a dry setup');

    expect(await findHeading('Setups')).toBeOnTheScreen();
  });
});
