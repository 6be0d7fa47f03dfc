import { buildGarage } from '../../test/records';
import { expect, test } from '../support/fixtures';

test(
  'a shock pressure edited in airplane mode reaches the server after a restart',
  { tag: '@acceptance' },
  async ({ phone, openBike }) => {
    const rider = await openBike(buildGarage());
    const offlineBanner = phone.getText('Offline – changes will sync');
    await phone.setOffline(true);
    await phone.pressButton('Edit');
    await phone.pressControl('radio', 'Shock');
    await phone.fillField('Air pressure', '190');
    await phone.pressButton('Save 1 change');
    await expect(phone.getButton('Shock air, 190 psi')).toBeVisible();

    await phone.restartApp();
    await phone.pressText('Trail 1');
    await expect(phone.getButton('Shock air, 190 psi')).toBeVisible();
    await expect(offlineBanner).toBeVisible();
    expect(await rider.listRecords('setup')).toMatchObject([{ shockPsi: 185 }]);

    await phone.setOffline(false);

    await expect(offlineBanner).toBeHidden();
    expect(await rider.listRecords('setup')).toMatchObject([{ shockPsi: 190 }]);
    expect(await rider.listRecords('historyEntry')).toMatchObject([
      {
        changes: expect.arrayContaining([
          { field: 'shockPsi', oldValue: 185, newValue: 190 },
        ]),
      },
    ]);
  },
);
