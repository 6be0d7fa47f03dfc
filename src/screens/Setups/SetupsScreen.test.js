import { act, screen, waitFor } from '@testing-library/react-native';
import { map } from 'lodash';

import { buildGarage } from '../../../test/records';
import {
  fillField,
  pressButton,
  pressControl,
  renderBikeDetail,
} from '../../../test/renderApp';
import { buildGarageWithSetups } from '../../../test/setupRecords';

// FlatList updates its state on a timer, which would otherwise fire outside act().
jest.useFakeTimers();

const PARK_SETUP_LABEL = /^Bike park/;
const ACTIVE_SETUP_LABEL = /Active/;

async function openSetups(garage = buildGarageWithSetups()) {
  const app = await renderBikeDetail(garage);
  await pressButton(/^Setups/);
  return app;
}

async function openSetup(label, garage) {
  const app = await openSetups(garage);
  await pressButton(label);
  return app;
}

it('lists the active setup first, with source, wet mark and key figures', async () => {
  await openSetups();

  const items = screen.getAllByRole('button', { name: /Tires, psi/ });

  expect(items[0]).toHaveTextContent(
    /^Home trailsActiveEntered by you.*22\/24$/,
  );
  expect(items[1]).toHaveTextContent(
    /^Home trails \(wet\)WetCopy.*20.5\/22.5$/,
  );
  expect(items[2]).toHaveTextContent(/^Bike parkSetup guide.*22\/27$/);
});

describe('activating', () => {
  it('shows what to change on the bike', async () => {
    await openSetup(PARK_SETUP_LABEL);

    await pressButton('Use this setup');

    expect(
      screen.getByRole('checkbox', { name: /^Fork air/ }),
    ).toHaveTextContent(/Add 6 psi/);
  });

  it('returns to the bike with the toggle on the setup’s condition', async () => {
    await openSetup(/^Home trails \(wet\)/);

    await pressButton('Use this setup');
    await pressButton('Make it active');

    expect(await screen.findByRole('radio', { name: 'Wet' })).toBeChecked();
  });

  it('changes nothing when the rider declines a pressure above the maximum', async () => {
    const garage = buildGarageWithSetups({ parkSetup: { forkPsi: 130 } });
    const { account } = await openSetup(PARK_SETUP_LABEL, garage);

    await pressButton('Use this setup');
    await pressButton('Make it active');
    await screen.findByText(/130 psi is above your fork’s maximum of 120 psi/);
    await pressButton('Cancel');

    expect(account.listRecords('bike')).toEqual(garage.bike);
  });
});

describe('renaming', () => {
  async function typeName(name) {
    const app = await openSetup(PARK_SETUP_LABEL);
    await pressButton('Rename');
    await fillField('Name', name);
    return app;
  }

  it('saves the trimmed name', async () => {
    const { account } = await typeName(' Jump lines ');

    await pressButton('Save');

    await waitFor(() =>
      expect(map(account.listRecords('setup'), 'name')).toContain('Jump lines'),
    );
  });

  it('refuses a blank name', async () => {
    await typeName(' ');

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in');
  });

  it('keeps the typed name when the rider dismisses the sheet by mistake', async () => {
    const { services } = await typeName('Jump lines');

    await act(() => services.backButton.emit());
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jump lines');
  });
});

describe('deleting', () => {
  it('removes the setup from the list after a confirmation', async () => {
    await openSetup(PARK_SETUP_LABEL);

    await pressButton('Delete setup');
    await pressButton('Delete');

    await screen.findByText('Setup deleted');
    expect(screen.getAllByRole('button', { name: /Tires, psi/ })).toHaveLength(
      2,
    );
  });

  it('replaces the active setup through the checklist', async () => {
    await openSetup(ACTIVE_SETUP_LABEL);

    await pressButton('Delete setup');
    await pressControl('checkbox', /^Fork air/);
    await pressButton('Delete and switch');

    await screen.findByText('Setup deleted');
    expect(
      screen.getByRole('button', { name: ACTIVE_SETUP_LABEL }),
    ).toHaveTextContent(PARK_SETUP_LABEL);
  });

  it('asks before a replacement above the maximum pressure becomes active', async () => {
    await openSetup(
      ACTIVE_SETUP_LABEL,
      buildGarageWithSetups({ parkSetup: { forkPsi: 130 } }),
    );

    await pressButton('Delete setup');
    await pressButton('Delete and switch');

    expect(
      await screen.findByText('Above the maximum pressure'),
    ).toBeOnTheScreen();
  });

  it('offers factory settings after the last setup', async () => {
    await openSetup(ACTIVE_SETUP_LABEL, buildGarage());

    await pressButton('Delete setup');
    await pressButton('Delete');

    expect(
      await screen.findByRole('button', { name: 'Get factory settings' }),
    ).toBeOnTheScreen();
  });
});

describe('comparing', () => {
  beforeEach(async () => {
    await openSetup(PARK_SETUP_LABEL);
    await pressButton(/^Compare/);
  });

  it('lists the differences before the equal values', () => {
    const [, firstSection, secondSection] = screen.getAllByRole('heading');

    expect(firstSection).toHaveTextContent('4 differences');
    expect(secondSection).toHaveTextContent('The same in both');
  });

  it('reverses the changes on swap', async () => {
    await pressButton('Swap');

    expect(screen.getByLabelText('from 92 to 86 psi')).toBeOnTheScreen();
  });

  it('compares two setups that are not active', async () => {
    await pressButton('Compare from, Home trails');
    await pressControl('radio', /^Home trails \(wet\)/);

    expect(screen.getByLabelText('from 22.5 to 27 psi')).toBeOnTheScreen();
  });
});
