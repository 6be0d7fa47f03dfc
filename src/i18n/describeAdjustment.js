import { getClickEffect, isOpeningTurn } from '../domain/clicks';
import { getSetupField } from '../domain/setupFields';
import { convertChangeToDisplay } from '../domain/units';
import { t } from '.';
import { formatMeasurement } from './format';

function describeDialTurn(
  { oldValue, newValue, oldOrigin = 'closed', newOrigin = 'closed' },
  damping,
) {
  if (oldValue !== null && oldOrigin === newOrigin) {
    const clickDelta = newValue - oldValue;
    return t(
      `setup.instructions.${getClickEffect(damping, clickDelta, newOrigin)}`,
      { count: Math.abs(clickDelta) },
    );
  }
  if (newValue === 0) {
    return t(`setup.instructions.atOrigin.${newOrigin}`);
  }
  const key = isOpeningTurn(newValue, newOrigin)
    ? 'countCounterClockwise'
    : 'countClockwise';
  return t(`setup.instructions.${key}`, {
    count: Math.abs(newValue),
    origin: t(`setup.origins.${newOrigin}`),
  });
}

function describeSpacerChange({ oldValue, newValue }) {
  if (oldValue === null) {
    return t('setup.instructions.checkSpacers');
  }
  const key = newValue > oldValue ? 'addSpacers' : 'removeSpacers';
  return t(`setup.instructions.${key}`, {
    count: Math.abs(newValue - oldValue),
  });
}

function describePressureChange({ oldValue, newValue }, unit) {
  const { amount } = convertChangeToDisplay(oldValue, newValue, unit);
  // In bar, two different pressures can round to the same figure.
  if (oldValue === null || amount === 0) {
    return t('setup.instructions.pumpTo', {
      value: formatMeasurement(newValue, unit),
    });
  }
  const key = newValue > oldValue ? 'addAir' : 'releaseAir';
  return t(`setup.instructions.${key}`, { amount: `${amount} ${unit.symbol}` });
}

/** Says what to do on the bike for a change that `isAdjustment` accepts: "Let out 1.5 psi". */
export function describeAdjustment(change, units) {
  const { quantity, damping } = getSetupField(change.field);
  switch (quantity) {
    case 'clicks':
      return describeDialTurn(change, damping);
    case 'count':
      return describeSpacerChange(change);
    case 'springRate':
      return t('setup.instructions.fitSpring', {
        value: formatMeasurement(change.newValue, units.springRate),
      });
    default:
      return describePressureChange(change, units[quantity]);
  }
}
