import { screen, userEvent } from '@testing-library/react-native';

import { buildGarage, COIL_SHOCK, HARDTAIL } from '../../../test/records';
import {
  pressButton,
  pressControl,
  renderBikeDetail,
} from '../../../test/renderApp';
import * as maintenanceRowModule from '../../components/maintenance/MaintenanceRow';
import * as coverPhotoModule from '../../components/photos/CoverPhoto';
import * as screenModule from '../../components/Screen';
import * as setupValuesModule from '../../components/setup/SetupValues';

afterEach(() => jest.restoreAllMocks());

describe('the Dry/Wet toggle', () => {
  it('shows each wet value with what it was', async () => {
    await renderBikeDetail(buildGarage());

    await pressControl('radio', 'Wet');

    expect(
      screen.getByLabelText('Front tire, 20.5 psi, was 22'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Fork compression, 11 clicks, was 10'),
    ).toBeOnTheScreen();
  });

  it('hides the wet values and their button again on Dry', async () => {
    await renderBikeDetail(buildGarage());

    await pressControl('radio', 'Wet');
    await pressControl('radio', 'Dry');

    expect(screen.queryByLabelText(/, was /)).toBeNull();
    expect(screen.queryByRole('button', { name: /^Show the/ })).toBeNull();
  });

  it('makes previewed values read-only', async () => {
    await renderBikeDetail(buildGarage());

    await pressControl('radio', 'Wet');

    expect(screen.getByLabelText('Fork air, 86 psi')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  it('makes no request and no write', async () => {
    const { server, services, account } = await renderBikeDetail(buildGarage());
    const setMany = jest.spyOn(
      services.createStorage(`rider-${account.id}`),
      'setMany',
    );
    const requestCount = server.requests.length;

    await pressControl('radio', 'Wet');
    await pressControl('radio', 'Dry');

    expect(server.requests).toHaveLength(requestCount);
    expect(setMany).not.toHaveBeenCalled();
  });

  it.each([
    ['the frame', screenModule, 'ScreenFrame'],
    ['the rows', maintenanceRowModule, 'MaintenanceRow'],
    ['the scene', coverPhotoModule, 'CoverPhoto'],
    ['the values', setupValuesModule, 'SetupValues'],
  ])('does not render %s again', async (_, module, componentName) => {
    const component = jest.spyOn(module, componentName);
    await renderBikeDetail(buildGarage());
    expect(component).toHaveBeenCalled();
    component.mockClear();

    await pressControl('radio', 'Wet');

    expect(component).not.toHaveBeenCalled();
  });

  it('says why a value is held at a limit', async () => {
    await renderBikeDetail(
      buildGarage({ setup: { frontTirePsi: 15, forkLsc: 16 } }),
    );

    await pressControl('radio', 'Wet');

    expect(screen.getByText('Front tire: already at 15 psi')).toBeOnTheScreen();
    expect(
      screen.getByText('Fork compression: already fully open'),
    ).toBeOnTheScreen();
  });
});

it('shows a coil’s spring rate and no air pressure', async () => {
  await renderBikeDetail(buildGarage(COIL_SHOCK));

  expect(screen.getByLabelText('Shock spring, 500 lb/in')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Shock air/)).toBeNull();
});

it('shows no shock values for a hardtail', async () => {
  await renderBikeDetail(buildGarage(HARDTAIL));

  expect(screen.getByText('Hardtail')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Shock/)).toBeNull();
});

it('opens a sheet for the tapped value', async () => {
  await renderBikeDetail(buildGarage());

  await pressButton('Shock rebound, 6 clicks');

  expect(
    screen.getByRole('heading', { name: 'Shock rebound' }),
  ).toBeOnTheScreen();
});

it('makes one copy on a double tap', async () => {
  const { account } = await renderBikeDetail(buildGarage());
  const copyRow = screen.getByRole('button', { name: /^Copy setup/ });

  await userEvent.press(copyRow);
  await userEvent.press(copyRow);

  expect(account.listRecords('setup')).toHaveLength(2);
});

it('leads a bike without a setup to factory settings', async () => {
  await renderBikeDetail(buildGarage({ setup: null }));

  await pressButton('Get factory settings');

  expect(
    await screen.findByRole('heading', { name: 'Factory settings' }),
  ).toBeOnTheScreen();
});

it('offers the setups list when the active setup was deleted on another phone', async () => {
  await renderBikeDetail(buildGarage({ bike: { activeSetupId: null } }));

  await pressButton('Choose a setup');

  expect(screen.getByRole('button', { name: /Home trails/ })).toBeOnTheScreen();
});
