import compact from 'lodash/compact';
import moment from 'moment';

import {
  getFieldValue,
  getSetupField,
  hasCompressionClicks,
  POSITIONS,
} from '../domain/setupFields';
import { convertChangeToDisplay, convertToDisplayValue } from '../domain/units';
import { t } from '.';

export function formatNumber(number) {
  return String(number).replace('-', '−');
}

/** Formats a stored value in a display unit, without the symbol. Null is a dash, never 0. */
export function formatValue(storedValue, unit) {
  return storedValue === null
    ? t('common.noValue')
    : formatNumber(convertToDisplayValue(storedValue, unit));
}

/** Formats a stored value with its unit's symbol: "22.5 psi". */
export function formatMeasurement(storedValue, unit) {
  return `${formatValue(storedValue, unit)} ${unit.symbol}`.trim();
}

/** Formats both ends of a change from `diffSetups` as `{from, to, symbol}`. */
export function formatChange({ field, oldValue, newValue }, units) {
  const { quantity } = getSetupField(field);
  if (quantity === null) {
    return {
      from: t(`setup.origins.${oldValue}`),
      to: t(`setup.origins.${newValue}`),
      symbol: '',
    };
  }
  const unit = units[quantity];
  if (oldValue === null || newValue === null) {
    return {
      from: formatValue(oldValue, unit),
      to: formatValue(newValue, unit),
      symbol: unit.symbol,
    };
  }
  const { from, to } = convertChangeToDisplay(oldValue, newValue, unit);
  return {
    from: formatNumber(from),
    to: formatNumber(to),
    symbol: unit.symbol,
  };
}

/** Returns "Sep 14", with the year when it is not the current one. */
export function formatDate(time) {
  const date = moment(time);
  return date.format(date.isSame(moment(), 'year') ? 'MMM D' : 'll');
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
  return compact(parts).join(' · ');
}

/** Returns "MTB · Santa Cruz Hightower · 2023". */
export function describeBike(bike) {
  return joinDetails(
    t(`setup.bikeTypes.${bike.type}`),
    `${bike.brand} ${bike.model}`.trim(),
    bike.year,
  );
}

/** Says where a setup's clicks are counted from. It goes beside any card that shows them. */
export function describeClickOrigins(setup) {
  const origins = POSITIONS.filter(position =>
    hasCompressionClicks(setup, position),
  ).map(position => getFieldValue(setup, position, 'compressionOrigin'));
  if (origins.every(origin => origin === 'closed')) {
    return t('setup.card.allFromClosed');
  }
  const [fork, shock = fork] = origins.map(origin =>
    t(`setup.origins.${origin}`),
  );
  return fork === shock
    ? t('setup.card.compressionOrigin', { origin: fork })
    : t('setup.card.compressionOrigins', { fork, shock });
}
