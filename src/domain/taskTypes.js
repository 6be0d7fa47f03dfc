import deburr from 'lodash/deburr';
import findKey from 'lodash/findKey';

import { getFieldValue } from './setupFields';

const DAYS_PER_YEAR = 365;

function buildInterval(intervalKind, intervalValue, intervalDays = null) {
  return { intervalKind, intervalValue, intervalDays };
}

function buildCalendarInterval(intervalDays) {
  return buildInterval(null, null, intervalDays);
}

const MAKER_PATTERNS = {
  Fox: /\bfox/i,
  RockShox: /\brock[\s-]?sho(x|cks?)/i,
  Öhlins: /\boe?hlins/i,
};

const BASIC_SERVICE_INTERVAL = buildInterval('hours', 50);
const FULL_SERVICE = {
  interval: buildInterval('hours', 125, DAYS_PER_YEAR),
  intervalsByMaker: {
    Fox: buildInterval('hours', 125, DAYS_PER_YEAR),
    RockShox: buildInterval('hours', 200),
    Öhlins: buildInterval('hours', 100, DAYS_PER_YEAR),
  },
};

const hasShock = bike => bike.shockSpringType !== 'none';

/** A type's key is the id of its manual. `interval` is our default, for parts whose maker gives none. */
const TASK_TYPES = {
  'fork-lower-legs': {
    position: 'fork',
    interval: BASIC_SERVICE_INTERVAL,
    intervalsByMaker: {
      RockShox: BASIC_SERVICE_INTERVAL,
      Öhlins: BASIC_SERVICE_INTERVAL,
    },
  },
  'fork-full-service': { ...FULL_SERVICE, position: 'fork' },
  'shock-air-can': {
    position: 'shock',
    interval: BASIC_SERVICE_INTERVAL,
    intervalsByMaker: { RockShox: BASIC_SERVICE_INTERVAL },
    isApplicable: bike => bike.shockSpringType === 'air',
  },
  'shock-full-service': {
    ...FULL_SERVICE,
    position: 'shock',
    isApplicable: hasShock,
  },
  'chain-wear': { interval: buildInterval('km', 500) },
  'brake-pads': { interval: buildInterval('km', 500) },
  'brake-bleed': { interval: buildCalendarInterval(DAYS_PER_YEAR) },
  'tire-sealant': {
    interval: buildCalendarInterval(90),
    isApplicable: bike => bike.tubeless,
  },
  'bolt-check': { interval: buildCalendarInterval(30) },
  'pivot-bearings': {
    interval: buildCalendarInterval(180),
    isApplicable: hasShock,
  },
  'motor-and-battery': {
    interval: buildCalendarInterval(90),
    isApplicable: bike => bike.type === 'emtb',
  },
  'drivetrain-clean': { interval: buildInterval('hours', 10), isExtra: true },
  'dropper-post': { interval: buildInterval('hours', 100), isExtra: true },
};

/** Whether a task's `type` is a key of ours, and not the rider's own text. */
export function isKnownTaskType(type) {
  return Object.keys(TASK_TYPES).includes(type);
}

export function getManualId(task) {
  return isKnownTaskType(task.type)
    ? task.type
    : (task.manualArticleId ?? null);
}

/** Lists the task types that the bike has the parts for. */
export function listTaskTypes(bike) {
  return Object.keys(TASK_TYPES).filter(
    type => TASK_TYPES[type].isApplicable?.(bike) ?? true,
  );
}

// A chart's id starts with its maker, which a part's name may leave out.
function findMaker(bike, position) {
  const partName = deburr(
    getFieldValue(bike, position, 'chartId') ??
      getFieldValue(bike, position, 'model'),
  );
  return findKey(MAKER_PATTERNS, pattern => pattern.test(partName));
}

/** Returns `{interval, maker}` for a known type. `maker` is null when the interval is our default. */
export function getSuggestedInterval(type, bike) {
  const { position, interval, intervalsByMaker } = TASK_TYPES[type];
  const maker = position && findMaker(bike, position);
  return intervalsByMaker?.[maker]
    ? { interval: intervalsByMaker[maker], maker }
    : { interval, maker: null };
}

/** Lists the tasks to start a bike with, as `{type, intervalKind, intervalValue, intervalDays}`. */
export function buildStarterPlan(bike) {
  return listTaskTypes(bike)
    .filter(type => !TASK_TYPES[type].isExtra)
    .map(type => ({ type, ...getSuggestedInterval(type, bike).interval }));
}
