import { diffSetups } from '../../domain/setupChanges';
import { getSetupField } from '../../domain/setupFields';
import { getClickOrigin } from '../../domain/setupLimits';
import { getChangeEffect } from '../../domain/symptoms';
import { convertChangeToDisplay, getPreciseUnit } from '../../domain/units';
import { t } from '../../i18n';
import { describeAdjustment } from '../../i18n/describeAdjustment';
import { formatMeasurement, formatValue } from '../../i18n/format';

/** Returns the wording for one field of `setup` in the rider's `units`. */
export function createFieldFormatter(fieldName, setup, units) {
  const { quantity, parameter } = getSetupField(fieldName);
  // Two trials can round to the same value at one decimal of bar.
  const unit = getPreciseUnit(units[quantity]);
  const clickOrigin = getClickOrigin(fieldName, setup);
  const origin = clickOrigin && t(`setup.origins.${clickOrigin}`);

  const formatFigure = value => formatValue(value, unit);
  const formatWithUnit = value => formatMeasurement(value, unit);

  return {
    label: t(`setup.fields.${fieldName}`),
    scaleLabel: origin
      ? t('feedback.clickScale', { origin })
      : t('feedback.pressureScale', { unit: unit.symbol }),
    formatFigure,
    formatWithUnit,

    /** "9 clicks from closed" or "204 psi". */
    describeValue: value =>
      origin
        ? t('feedback.clickCount', {
            count: Math.abs(value),
            value: formatFigure(value),
            origin,
          })
        : formatWithUnit(value),

    /** "2 softer" or "+19 psi". */
    describeStep: (oldValue, newValue) =>
      t(
        `feedback.steps.${getChangeEffect(fieldName, newValue - oldValue, setup)}`,
        {
          amount: convertChangeToDisplay(oldValue, newValue, unit).amount,
          unit: unit.symbol,
        },
      ),

    /** "From 7: 2 clicks softer, counter-clockwise." */
    describeInstruction(oldValue, newValue) {
      const [change] = diffSetups(
        { ...setup, [fieldName]: oldValue },
        { ...setup, [fieldName]: newValue },
      );
      return change
        ? t('feedback.result.adjust', {
            value: formatWithUnit(oldValue),
            instruction: describeAdjustment(change, {
              [quantity]: unit,
            }).toLowerCase(),
          })
        : t('feedback.result.unchanged');
    },

    /** "Set compression to 9". */
    describeApplyAction: value =>
      t(`feedback.apply.${parameter}`, { value: formatWithUnit(value) }),
  };
}
