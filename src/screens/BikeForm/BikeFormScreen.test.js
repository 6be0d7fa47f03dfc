import { screen, userEvent } from '@testing-library/react-native';

import { buildGarage, buildProfile } from '../../../test/records';
import {
  fillField,
  pressButton,
  pressControl,
  renderBikeDetail,
  renderSignedIn,
} from '../../../test/renderApp';
import { waitForRecords } from '../../../test/waitForRecords';

async function openNewBike(profile) {
  const app = await renderSignedIn({ profile: [buildProfile(profile)] });
  await pressButton('Add bike');
  await fillField('Name', ' Trail 1 ');
  return app;
}

async function openExistingBike(overrides) {
  const app = await renderBikeDetail(buildGarage(overrides));
  await pressButton('Edit bike');
  return app;
}

async function typeForkModel(text) {
  await pressButton(/^Fork model/);
  await fillField('Search forks', text);
  await pressButton(/^Use “/);
}

describe('a new bike', () => {
  it('saves a hardtail with no shock', async () => {
    const { account } = await openNewBike();

    await fillField('Fork travel', '130');
    await fillField('Shock stroke', '5,,5');
    await pressControl('radio', 'Hardtail');
    await pressButton('Save bike');

    await waitForRecords(account, 'bike', [
      {
        name: 'Trail 1',
        forkTravelMm: 130,
        shockSpringType: 'none',
        shockStrokeMm: null,
      },
    ]);
  });

  it.each(['160', '6,3'])(
    'takes the travel "%s" from a rider who uses inches as 160 mm',
    async text => {
      const { account } = await openNewBike({ lengthUnit: 'in' });

      await fillField('Fork travel', text);
      await pressButton('Save bike');

      await waitForRecords(account, 'bike', [{ forkTravelMm: 160 }]);
    },
  );

  it('refuses a travel out of range at the field', async () => {
    await openNewBike();

    await fillField('Fork travel', '16');
    await pressButton('Save bike');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Enter 80 to 220 mm',
    );
  });

  it('takes the chart and the travel from the picker', async () => {
    const { account } = await openNewBike();

    await pressButton(/^Fork model/);
    await fillField('Search forks', 'fox36 factory');
    await pressButton(/^Fox 36/);
    await pressButton('2023');
    await pressButton('150 mm');
    await pressButton('Save bike');

    await waitForRecords(account, 'bike', [
      {
        forkModel: 'Fox 36 FLOAT GRIP2',
        forkChartId: 'fox-36-float-grip2-2021',
        forkTravelMm: 150,
      },
    ]);
  });

  it('links no chart when the model year is not listed', async () => {
    const { account } = await openNewBike();

    await fillField('Fork travel', '160');
    await pressButton(/^Fork model/);
    await pressButton(/Fox 1 model/);
    await pressButton(/^Fox 36/);
    await pressButton(/^Not listed/);
    await pressButton('Save bike');

    await waitForRecords(account, 'bike', [
      { forkModel: 'Fox 36', forkChartId: null },
    ]);
  });

  it('asks before it discards what was entered', async () => {
    await openNewBike();

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an existing bike', () => {
  it('offers factory settings for a new fork', async () => {
    await openExistingBike();

    await typeForkModel('MRP Ribbon');
    await pressButton('Save bike');

    expect(
      await screen.findByRole('heading', { name: 'Factory settings' }),
    ).toBeOnTheScreen();
  });

  it('drops the limits of a replaced fork', async () => {
    const { account } = await openExistingBike({
      bike: { forkMaxPsi: 110, shockMaxPsi: 300 },
    });

    await typeForkModel('MRP Ribbon');
    await pressButton('Save bike');

    await waitForRecords(account, 'bike', [
      { forkChartId: null, forkMaxPsi: null, shockMaxPsi: 300 },
    ]);
  });

  it('keeps the setup and limits when the rider says that it is the same fork', async () => {
    const { account } = await openExistingBike({ bike: { forkMaxPsi: 110 } });
    const [{ activeSetupId }] = account.listRecords('bike');

    await typeForkModel('MRP Ribbon');
    await pressControl('radio', 'Same fork');
    await pressButton('Save bike');

    await waitForRecords(account, 'bike', [
      { forkModel: 'MRP Ribbon', forkMaxPsi: 110, activeSetupId },
    ]);
  });

  it('restores the shock after a tap on Hardtail is taken back', async () => {
    await openExistingBike();

    await pressControl('radio', 'Hardtail');
    await userEvent.press(screen.getAllByRole('radio', { name: 'Air' })[1]);

    expect(
      screen.getByRole('button', {
        name: 'Shock model, Fox FLOAT X · 2022–2027',
      }),
    ).toBeOnTheScreen();
  });

  it('asks for the chart again when the travel leaves its range', async () => {
    await openExistingBike();

    await fillField('Fork travel', '180');
    await pressButton('Save bike');

    expect(await screen.findByText('Is this your fork?')).toBeOnTheScreen();
  });

  it('ends on the Garage once deleted, even with unsaved edits', async () => {
    await openExistingBike();

    await fillField('Name', 'Sold');
    await pressButton('Delete bike');
    await pressButton('Delete');

    expect(
      await screen.findByRole('button', { name: 'Add your first bike' }),
    ).toBeOnTheScreen();
  });
});
