import { buildTask } from '../../test/maintenanceRecords';
import { buildGarage, buildRecord } from '../../test/records';
import { expect, test } from '../support/fixtures';

test(
  'a deleted bike takes its setups, tasks and history with it',
  { tag: '@acceptance' },
  async ({ phone, openBike }) => {
    const garage = buildGarage();
    const [{ id: bikeId }] = garage.bike;
    const rider = await openBike({
      ...garage,
      maintenanceTask: [buildTask({ bikeId })],
      historyEntry: [buildRecord('historyEntry', { bikeId, kind: 'setup' })],
    });

    await phone.pressButton('Edit bike');
    await phone.pressButton('Delete bike');
    await phone.pressButton('Delete');

    await expect(phone.getButton('Add your first bike')).toBeVisible();
    for (const type of ['bike', 'setup', 'maintenanceTask', 'historyEntry']) {
      await expect.poll(() => rider.listRecords(type)).toEqual([]);
    }
  },
);
