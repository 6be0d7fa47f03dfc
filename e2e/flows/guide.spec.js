import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';

const FRONT_HEAVY_SETUP = { forkPsi: 66, forkSagMm: 40, shockSagMm: 14.3 };

test(
  '28 mm of sag on a 160 mm trail fork is 17.5 % and in range',
  { tag: '@acceptance' },
  async ({ phone, openBike }) => {
    await openBike(buildGarage({ setup: null }));

    await phone.pressButton(/^Setup guide/);
    await phone.pressButton('Next: fork sag');
    await phone.fillField('Fork sag', '28');

    await expect(phone.getText('17.5 %')).toBeVisible();
    await expect(phone.getText('In range')).toBeVisible();
  },
);

test(
  '75 + 5 kg on 2.4-inch tubeless tires gets 24 psi rear and 22 front',
  { tag: '@acceptance' },
  async ({ phone, openBike }) => {
    const rider = await openBike(
      buildGarage({ setup: { frontTirePsi: 28, rearTirePsi: 30 } }),
    );

    await phone.pressButton(/^Tire pressure/);
    await expect(phone.getControl('img', 'Rear tire 24 psi')).toBeVisible();
    await expect(phone.getControl('img', 'Front tire 22 psi')).toBeVisible();
    await phone.pressButton('Use these pressures');

    await expect
      .poll(() => rider.listRecords('setup'))
      .toMatchObject([{ frontTirePsi: 22, rearTirePsi: 24 }]);
  },
);

test(
  '25 % fork and 26 % shock sag is front-heavy, with a hint',
  { tag: '@acceptance' },
  async ({ phone, openBike }) => {
    await openBike(buildGarage({ setup: FRONT_HEAVY_SETUP }));

    await phone.pressButton('Balance: Front-heavy');

    await expect(phone.getControl('heading', 'Front-heavy')).toBeVisible();
    await expect(phone.getText('Add air to the fork')).toBeVisible();
    await expect(phone.getControl('img', 'from 66 to 76 psi')).toBeVisible();
  },
);

test('applying the balance hint and measuring again ends balanced', async ({
  phone,
  openBike,
}) => {
  const rider = await openBike(buildGarage({ setup: FRONT_HEAVY_SETUP }));

  await phone.pressButton('Balance: Front-heavy');
  await phone.pressButton('Adjust the fork');
  await phone.pressButton('Save and measure sag');
  await phone.fillField('Fork sag', '30');
  await phone.pressButton('Save sag');

  await expect(phone.getControl('heading', 'Balanced')).toBeVisible();
  await expect
    .poll(() => rider.listRecords('setup'))
    .toMatchObject([{ forkPsi: 76, forkSagMm: 30 }]);
});

test('a guide finished offline syncs as the active setup', async ({
  phone,
  openBike,
}) => {
  const rider = await openBike(buildGarage({ setup: null }));
  await phone.pressButton(/^Setup guide/);
  await expect(phone.getControl('textbox', 'Fork air')).toHaveValue('86');
  await phone.setOffline(true);

  await phone.pressButton('Next: fork sag');
  await phone.fillField('Fork sag', '40');
  await phone.pressButton('Recheck at 99 psi');
  await phone.fillField('Fork sag', '30');
  await phone.pressButton('Next: shock sag');
  await phone.fillField('Shock sag', '15');
  await phone.pressButton('Next: rebound');
  await phone.pressButton('Next: tires');
  await phone.pressButton('Use these pressures');
  await phone.pressButton('Save setup');
  await expect(phone.getButton('Balance: Balanced')).toBeVisible();
  await phone.setOffline(false);

  await expect
    .poll(() => rider.listRecords('setup'))
    .toMatchObject([
      {
        source: 'guide',
        forkPsi: 99,
        forkSagMm: 30,
        forkRebound: 4,
        shockPsi: 165,
        shockSagMm: 15,
        shockRebound: 7,
        frontTirePsi: 22,
        rearTirePsi: 24,
      },
    ]);
});
