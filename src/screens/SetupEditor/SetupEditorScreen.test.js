import { screen, userEvent } from '@testing-library/react-native';

import { buildGarage, COIL_SHOCK, HARDTAIL } from '../../../test/records';
import {
  fillField,
  pressButton,
  pressControl,
  renderBikeDetail,
} from '../../../test/renderApp';
import { waitForRecords } from '../../../test/waitForRecords';

async function openEditor(overrides) {
  const app = await renderBikeDetail(buildGarage(overrides));
  await pressButton('Edit');
  return app;
}

describe('fields', () => {
  it('shows a sag of "28,5" on 160 mm as 17.8 %', async () => {
    await openEditor();

    await fillField('Sag', '28,5');

    expect(screen.getByText('mm · 17.8 %, in range')).toBeOnTheScreen();
  });

  it('gives a coil shock a spring rate and no pressure', async () => {
    await openEditor(COIL_SHOCK);

    await pressControl('radio', 'Shock');

    expect(screen.getByLabelText('Spring rate')).toHaveDisplayValue('500');
    expect(screen.queryByLabelText('Air pressure')).toBeNull();
  });

  it('gives a hardtail no shock tab', async () => {
    await openEditor(HARDTAIL);

    expect(screen.getByRole('radio', { name: 'Fork' })).toBeChecked();
    expect(screen.queryByRole('radio', { name: 'Shock' })).toBeNull();
  });

  it('shows that a new pressure clears the sag', async () => {
    await openEditor();

    await pressButton('Increase Air pressure');

    expect(screen.getByLabelText('Sag')).toHaveDisplayValue('');
    expect(screen.getByText('Cleared: measure again')).toBeOnTheScreen();
  });

  it('asks to check the counts after a change of origin', async () => {
    await openEditor();

    await pressControl('radio', 'Open');

    expect(screen.getByLabelText('Compression')).toHaveDisplayValue('10');
    expect(screen.getByText('Check your compression clicks')).toBeOnTheScreen();
  });

  it('rejects a kept count that the new origin cannot have', async () => {
    await openEditor({ setup: { forkHsc: 18 } });

    await pressControl('radio', 'Middle');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter −15 to 15',
    );
  });

  it('removes an error once the buttons correct the value', async () => {
    await openEditor({ setup: { forkLsc: 18 } });
    await pressControl('radio', 'Middle');
    await screen.findByRole('alert');

    await pressButton('Decrease Compression');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('saving', () => {
  it('keeps 23.5 psi shown in bar when only the notes are edited', async () => {
    const { account } = await openEditor({
      profile: { pressureUnit: 'bar' },
      setup: { rearTirePsi: 23.5 },
    });

    await pressControl('radio', 'Tires');
    await pressControl('radio', 'Notes');
    await userEvent.paste(screen.getByPlaceholderText(/^Trails/), 'Dusty');
    await pressButton('Save 1 change');

    await waitForRecords(account, 'historyEntry', [
      { changes: [{ field: 'notes', oldValue: '', newValue: 'Dusty' }] },
    ]);
    expect(account.listRecords('setup')[0].rearTirePsi).toBe(23.5);
  });

  it('writes nothing without a change', async () => {
    const { services, account } = await openEditor({
      profile: { pressureUnit: 'bar', lengthUnit: 'in' },
    });
    const setMany = jest.spyOn(
      services.createStorage(`rider-${account.id}`),
      'setMany',
    );

    await pressButton('Save');

    expect(screen.queryByText('Edit setup')).toBeNull();
    expect(setMany).not.toHaveBeenCalled();
  });

  it('saves edits from several tabs, and an emptied field as null', async () => {
    const { account } = await openEditor();

    await fillField('Compression', '');
    await pressControl('radio', 'Tires');
    await pressButton('Increase Rear tire');
    await pressControl('radio', 'Fork');
    await pressButton('Save 2 changes');

    await waitForRecords(account, 'setup', [
      { forkLsc: null, rearTirePsi: 24.5 },
    ]);
  });

  it('saves an added second air chamber', async () => {
    const { account } = await openEditor();

    await pressButton('Add a second air chamber');
    await fillField('Second chamber', '170');
    await pressButton('Save 1 change');

    await waitForRecords(account, 'setup', [{ forkSecondaryPsi: 170 }]);
  });

  it('returns to an error on a hidden tab', async () => {
    await openEditor();

    await fillField('Sag', '2,,4');
    await pressControl('radio', 'Tires');
    await pressButton('Save 1 change');

    expect(screen.getByLabelText('Sag')).toHaveDisplayValue('2,,4');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a number, like 28 or 28.5',
    );
  });

  it('names the maximum before it saves a higher pressure', async () => {
    const { account } = await openEditor();

    await fillField('Air pressure', '125');
    await pressButton('Save 1 change');
    expect(screen.getByText(/fork’s maximum of 120 psi/)).toBeOnTheScreen();
    await pressButton('Use it anyway');

    await waitForRecords(account, 'setup', [{ forkPsi: 125 }]);
  });

  it('keeps the edits when the phone cannot store them', async () => {
    const { services, account } = await openEditor();
    services.createStorage(`rider-${account.id}`).isFull = true;

    await fillField('Rebound', '9');
    await pressButton('Save 1 change');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Rebound')).toHaveDisplayValue('9');
  });

  it('saves pending edits to the copy and leaves the original', async () => {
    const { account } = await openEditor();

    await fillField('Rebound', '9');
    await pressButton('Copy setup');
    await screen.findByDisplayValue('Home trails (copy)');
    await pressButton('Save 1 change');

    await waitForRecords(account, 'setup', [
      { name: 'Home trails', forkRebound: 6 },
      { name: 'Home trails (copy)', forkRebound: 9 },
    ]);
  });

  it('creates a manual setup with the suggested tire pressures', async () => {
    const { account } = await renderBikeDetail(buildGarage({ setup: null }));

    await pressButton(/^Enter by hand/);
    await fillField('Name', ' Bike park ');
    await pressControl('radio', 'Tires');
    await pressButton('Use the suggested tire pressures');
    await pressButton('Save setup');

    await waitForRecords(account, 'setup', [
      { name: 'Bike park', source: 'manual', forkPsi: null, rearTirePsi: 24 },
    ]);
  });
});

it('asks before closing with edits', async () => {
  await openEditor();

  await pressButton('Increase Rebound');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
