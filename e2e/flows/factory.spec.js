import { buildGarage, buildProfile } from '../../test/records';
import { expect, test } from '../support/fixtures';
import { createRider } from '../support/rider';

const FACTORY_SETUP_LABELS = [
  'Fork air, 86 psi',
  'Fork rebound, 6 clicks',
  'Shock air, 165 psi',
  'Shock rebound, 7 clicks',
  'Front tire, 22 psi',
  'Rear tire, 24 psi',
];

async function expectFactorySetup(phone) {
  for (const label of FACTORY_SETUP_LABELS) {
    await expect(phone.getButton(label)).toBeVisible();
  }
}

async function expectOffer(phone, name) {
  await expect(phone.getControl('checkbox', name)).toBeChecked();
}

test(
  'the first bike replaces the empty Garage',
  { tag: '@acceptance' },
  async ({ phone, openGarage }) => {
    await openGarage({ profile: [buildProfile()] });

    await phone.pressButton('Add your first bike');
    await phone.fillField('Name', 'Trail 1');
    await phone.fillField('Fork travel', '160');
    await phone.pressButton('Save bike');
    await phone.pressButton('Back');

    await expect(phone.getButton(/^Trail 1/)).toBeVisible();
    await expect(phone.getButton('Add your first bike')).toBeHidden();
  },
);

test('a new rider gets from sign-in to a factory setup and its wet values', async ({
  phone,
  secondPhone,
  request,
}) => {
  test.slow();
  const rider = await createRider(request);

  await test.step('sign in at 75 kg', async () => {
    await phone.signIn(rider.login);
    await phone.pressControl('radio', 'kg');
    await phone.fillField('Your weight', '75');
    await phone.pressButton('Continue');
  });

  await test.step('add the bike', async () => {
    await phone.pressButton('Add your first bike');
    await phone.fillField('Name', 'Trail 1');
    await phone.pressButton(/^Fork model/);
    await phone.pressText('Fox');
    await phone.pressText('Fox 36');
    for (const answer of ['2023', 'FLOAT', 'GRIP2', '160 mm']) {
      await phone.pressButton(answer);
    }
    await phone.pressButton(/^Shock model/);
    await phone.fillField('Search shocks', 'float x');
    await phone.pressText('Fox FLOAT X');
    await phone.pressButton('2023');
    await phone.fillField('Front tire width', '2.4');
    await phone.fillField('Rear tire width', '2.4');
    await expect(phone.getControl('switch', 'Tubeless')).toBeChecked();
    await phone.pressButton('Save bike');
  });

  await test.step('apply the factory settings', async () => {
    await phone.pressButton('Get factory settings');
    await expectOffer(phone, /^Fork air.* 86 psi$/);
    await expectOffer(phone, /^Fork rebound.* 6$/);
    await phone.pressControl('radio', 'Shock');
    await expectOffer(phone, /^Shock air.* 165 psi$/);
    await expectOffer(phone, /^Shock rebound.* 7$/);
    await phone.pressButton('Use as new setup');
    await expectFactorySetup(phone);
  });

  await test.step('preview the wet values', async () => {
    await phone.pressControl('radio', 'Wet');
    await expect(phone.getButton('Front tire, 20.5 psi, was 22')).toBeVisible();
    await expect(phone.getButton('Rear tire, 22.5 psi, was 24')).toBeVisible();
    await expect
      .poll(() => rider.listRecords('setup'))
      .toMatchObject([
        { source: 'factory', frontTirePsi: 22, rearTirePsi: 24 },
      ]);
  });

  await test.step('find it all on a second phone', async () => {
    await secondPhone.signIn(rider.login);
    await secondPhone.pressText('Trail 1');
    await expectFactorySetup(secondPhone);
  });
});

test('factory settings work offline after a restart', async ({
  phone,
  openBike,
}) => {
  await openBike(
    buildGarage({
      bike: { forkModel: 'fox36 factory grip2', forkChartId: null },
      setup: null,
    }),
  );
  await phone.pressButton('Get factory settings');
  await expect(phone.getText('Is this your fork?')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.pressText('Trail 1');
  await phone.pressButton('Get factory settings');
  await phone.pressButton(/^Fox 36 FLOAT GRIP2 2021–2024/);
  await expectOffer(phone, /^Fork air.* 86 psi$/);
  await phone.pressButton('Use as new setup');

  await expectFactorySetup(phone);
});
