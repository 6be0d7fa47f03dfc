import {
  buildMaintainedGarage,
  buildTask,
  SEALANT_TASK,
} from '../../test/maintenanceRecords';
import { buildBike, getTimestampDaysAgo } from '../../test/records';
import { test } from '../support/screenshotFixtures';

const BRAKE_PADS = {
  type: 'brake-pads',
  intervalKind: 'km',
  intervalValue: 500,
};
const LONG_TASK_NAME =
  'Strip, clean and regrease the headset and bottom bracket too';

test('tasks and their forms', async ({ phone, openGarage, captureScreen }) => {
  const garage = buildMaintainedGarage({
    tasks: [
      { initialUsage: 49 },
      { ...SEALANT_TASK, lastDoneAt: getTimestampDaysAgo(78) },
      { ...BRAKE_PADS, initialUsage: 290 },
      {
        type: 'shock-full-service',
        intervalValue: 125,
        intervalDays: 365,
        initialUsage: 49,
      },
    ],
    rides: [{}],
  });
  for (const [name, initialUsage] of [
    ['Big days', 520],
    ['Winter bike', 190],
  ]) {
    const bike = buildBike({ name, createdAt: getTimestampDaysAgo(9) });
    garage.bike.push(bike);
    garage.maintenanceTask.push(
      buildTask({ ...BRAKE_PADS, bikeId: bike.id, initialUsage }),
    );
  }
  await openGarage(garage);
  await captureScreen('garage-next-tasks');
  await phone.pressText('Trail 1');
  await phone.getText('Maintenance').scrollIntoViewIfNeeded();
  await captureScreen('bike-maintenance-row');
  await phone.pressText('Maintenance');
  await captureScreen('maintenance');
  await phone.pressText('Shock full service');
  await captureScreen('task-sheet');
  await phone.pressButton('Edit task');
  await captureScreen('task-form');
  await phone.pressButton('Task, Shock full service');
  await captureScreen('task-types');
  await phone.pressText('Something else');
  await phone.pressButton('Save task');
  await captureScreen('task-form-errors');
});

test('starter plan and a logged ride', async ({
  phone,
  openBike,
  captureScreen,
}) => {
  await openBike(buildMaintainedGarage());
  await phone.pressText('Maintenance');
  await captureScreen('maintenance-empty');
  await phone.pressButton('Add starter plan');
  await captureScreen('maintenance-starter-plan');
  await phone.pressText('Log a ride');
  await phone.pressButton('Increase Hours');
  await phone.pressButton('Increase Minutes');
  await phone.waitForToastToHide();
  await captureScreen('ride-form');
});

test('long names, offline and without notifications', async ({
  phone,
  openGarage,
  captureScreen,
}) => {
  const garage = buildMaintainedGarage({
    profile: { lengthUnit: 'in' },
    bike: { name: 'The long-travel bike for alpine holidays' },
    tasks: [
      { type: LONG_TASK_NAME, initialUsage: 151.5 },
      { ...BRAKE_PADS, type: LONG_TASK_NAME, initialUsage: 600 },
    ],
  });
  await openGarage(garage);
  await phone.setPreviewState('areNotificationsDenied', true);
  await phone.setOffline(true);
  await captureScreen('garage-long-task-name');
  await phone.pressText(garage.bike[0].name);
  await phone.pressText('Maintenance');
  await captureScreen('maintenance-long-names');
});
