import compact from 'lodash/compact';
import isMatch from 'lodash/isMatch';
import round from 'lodash/round';
import moment from 'moment';

import { splitDuration } from '../domain/rides';
import { getSuggestedInterval, isKnownTaskType } from '../domain/taskTypes';
import { UNITS } from '../domain/units';
import { t } from '.';
import { formatDate, formatMeasurement, joinDetails } from './format';

/** Names a known task type, and returns the rider's own text as it is. */
export function formatTaskName(type) {
  return isKnownTaskType(type) ? t(`maintenance.types.${type}`) : type;
}

/** Returns the display unit of usage that is stored in hours, km or days. */
export function getUsageUnit(usageKind, units) {
  if (usageKind === 'km') {
    const { symbol, factor } = units.distance;
    return { symbol, factor: factor / UNITS.km.factor, decimals: 0 };
  }
  return {
    symbol: t(`maintenance.symbols.${usageKind}`),
    factor: 1,
    decimals: usageKind === 'hours' ? 1 : 0,
  };
}

/** Formats usage without its unit. */
export function formatUsageValue(usage, usageKind, units) {
  const { factor, decimals } = getUsageUnit(usageKind, units);
  return String(round(usage / factor, decimals));
}

/** Returns "51.5 h", "480 km" or "90 days". */
export function formatUsage(usage, usageKind, units) {
  if (usageKind === 'days') {
    return t('maintenance.dayCount', { count: Math.round(usage) });
  }
  const { symbol } = getUsageUnit(usageKind, units);
  return `${formatUsageValue(usage, usageKind, units)} ${symbol}`;
}

/** Returns "78 / 90 days". */
export function formatCounter({ kind, used, interval }, units) {
  return `${formatUsageValue(used, kind, units)} / ${formatUsage(interval, kind, units)}`;
}

/** Formats what is left of a counter that is not due, which never rounds to zero. */
function formatRemainingUsage({ kind, used, interval }, units) {
  const { factor, decimals } = getUsageUnit(kind, units);
  const smallestUsage = factor / 10 ** decimals;
  return formatUsage(Math.max(interval - used, smallestUsage), kind, units);
}

/** Returns "Due now" or "Due in 8 h". */
export function describeDueState({ state, leadingCounter }, units) {
  return state === 'due'
    ? t('maintenance.dueNow')
    : t('maintenance.dueIn', {
        remaining: formatRemainingUsage(leadingCounter, units),
      });
}

/** Returns "Brake pads due" or "Chain check in 310 km". */
export function describeNextTask({ task, progress }, units) {
  const name = formatTaskName(task.type);
  return progress.state === 'due'
    ? t('maintenance.taskDue', { name })
    : t('maintenance.taskDueIn', {
        name,
        remaining: formatRemainingUsage(progress.leadingCounter, units),
      });
}

/** Returns "125 h or 365 days". */
export function formatInterval(task, units) {
  return compact([
    task.intervalKind &&
      formatUsage(task.intervalValue, task.intervalKind, units),
    task.intervalDays && formatUsage(task.intervalDays, 'days', units),
  ]).join(t('maintenance.intervalSeparator'));
}

/** Says whether a task's interval is its maker's, our default or the rider's own. */
export function describeIntervalSource(task, bike) {
  const suggestion =
    isKnownTaskType(task.type) && getSuggestedInterval(task.type, bike);
  if (!suggestion || !isMatch(task, suggestion.interval)) {
    return t('maintenance.intervalSources.rider');
  }
  return suggestion.maker
    ? t('maintenance.intervalSources.maker', { maker: suggestion.maker })
    : t('maintenance.intervalSources.default');
}

/** Returns "Every 200 h · RockShox interval". */
export function describeInterval(task, bike, units) {
  return joinDetails(
    t('maintenance.every', { interval: formatInterval(task, units) }),
    describeIntervalSource(task, bike),
  );
}

/** Returns "1 h 52 min", "2 h" or "45 min". */
export function formatDuration(durationS) {
  const { hours, minutes } = splitDuration(durationS);
  return compact([
    hours > 0 && `${hours} ${t('maintenance.symbols.hours')}`,
    (minutes > 0 || hours === 0) &&
      `${minutes} ${t('maintenance.symbols.minutes')}`,
  ]).join(' ');
}

/** Returns "1 h 52 min · 21.4 km". A ride logged without a distance shows its time alone. */
export function formatRideFigures({ movingTimeS, distanceM }, units) {
  return joinDetails(
    formatDuration(movingTimeS),
    distanceM > 0 && formatMeasurement(distanceM, units.distance),
  );
}

/** Returns "Sunday, Jan 3". */
export function formatRideDay({ startDate }) {
  return t('maintenance.ride.day', {
    weekday: moment(startDate).format('dddd'),
    date: formatDate(startDate),
  });
}

/** Strava's terms require that data from a Garmin device names it. Returns null for any other. */
export function getDeviceCredit({ deviceName }) {
  return /garmin/i.test(deviceName) ? deviceName : null;
}

/** Returns "Logged by you" or "Ride from Strava". */
export function describeRideSource(ride) {
  return joinDetails(
    t(`maintenance.ride.sources.${ride.source}`),
    getDeviceCredit(ride),
  );
}
