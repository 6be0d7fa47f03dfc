import { buildProfile } from '../../test/records';
import { getUnits } from '../domain/units';
import {
  describeDueState,
  describeRideSource,
  formatRideFigures,
  formatTaskName,
  formatUsage,
} from './formatMaintenance';

const METRIC_UNITS = getUnits(buildProfile());

it.each([
  [6720, 21_400, '1 h 52 min · 21.4 km'],
  [7190, 26_000, '2 h · 26 km'],
  [2700, 0, '45 min'],
])(
  'formats a ride of %d s and %d m as "%s"',
  (movingTimeS, distanceM, expectedText) => {
    expect(formatRideFigures({ movingTimeS, distanceM }, METRIC_UNITS)).toBe(
      expectedText,
    );
  },
);

it('shows distance in miles to a rider who uses inches', () => {
  const units = getUnits(buildProfile({ lengthUnit: 'in' }));

  expect(formatUsage(500, 'km', units)).toBe('311 mi');
});

it('never says that a task is due in 0 h', () => {
  const leadingCounter = { kind: 'hours', used: 49.99, interval: 50 };

  expect(
    describeDueState({ state: 'soon', leadingCounter }, METRIC_UNITS),
  ).toBe('Due in 0.1 h');
});

it('shows the rider’s own task name as typed', () => {
  expect(formatTaskName('Hubs: front.rear')).toBe('Hubs: front.rear');
});

it('credits a Garmin device', () => {
  expect(
    describeRideSource({ source: 'strava', deviceName: 'Garmin Edge 540' }),
  ).toBe('Ride from Strava · Garmin Edge 540');
});
