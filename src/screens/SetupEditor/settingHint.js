import {
  describeDirections,
  describeEffect,
  describeExcess,
  describeSavedValue,
} from '../../components/setup/describeSetting';
import {
  calculateSagPercent,
  getSagBand,
  getSagStatus,
} from '../../domain/sag';
import { getSetupField } from '../../domain/setupFields';
import { getClickOrigin, getPartLimit } from '../../domain/setupLimits';
import { t } from '../../i18n';
import { formatValue, joinDetails } from '../../i18n/format';

/** Whether a dial kept its saved count through a change of origin. */
export function needsRecount(fieldName, { setup, draft }) {
  return (
    draft[fieldName] !== null &&
    draft[fieldName] === setup[fieldName] &&
    getClickOrigin(fieldName, draft) !== getClickOrigin(fieldName, setup)
  );
}

function getSagHint({ name, position }, context) {
  const { bike, setup, draft, changedFields, units, style } = context;
  const isEdited = changedFields.includes(name);
  if (!isEdited && draft[name] !== setup[name]) {
    return { text: t('editor.hints.sagCleared'), color: 'warning' };
  }
  const band = getSagBand(style, position);
  const percent = calculateSagPercent(draft, bike, position);
  const detail = Number.isFinite(percent)
    ? t('editor.hints.sag', {
        percent,
        status: t(`editor.sagStatus.${getSagStatus(percent, band)}`),
      })
    : t('editor.hints.sagTarget', band);
  return {
    text: joinDetails(units.length.symbol, detail),
    color: isEdited ? 'accentText' : 'textMuted',
  };
}

function getDialHint(field, context) {
  const { name, damping } = field;
  const { setup, draft } = context;
  if (needsRecount(name, context)) {
    return { text: t('editor.hints.checkCount'), color: 'warning' };
  }
  const origin = getClickOrigin(name, draft);
  const isTurned =
    [setup[name], draft[name]].every(Number.isInteger) &&
    setup[name] !== draft[name] &&
    origin === getClickOrigin(name, setup);

  if (!isTurned) {
    return { text: describeDirections(damping, origin), color: 'textMuted' };
  }
  const clickDelta = draft[name] - setup[name];
  const text = joinDetails(
    `${Math.abs(clickDelta)} ${describeEffect(damping, clickDelta, origin)}`,
    describeSavedValue(field, context),
  );
  return { text, color: 'accentText' };
}

function getAmountHint(field, context) {
  const { name, quantity } = field;
  const { setup, changedFields, limits, units } = context;
  const unit = units[quantity];
  if (changedFields.includes(name) && setup[name] !== null) {
    return {
      text: joinDetails(unit.symbol, describeSavedValue(field, context)),
      color: 'accentText',
    };
  }
  const limit = getPartLimit(name, limits);
  const limitText =
    limit !== null &&
    t('editor.hints.upTo', { value: formatValue(limit, unit) });
  return { text: joinDetails(unit.symbol, limitText), color: 'textMuted' };
}

/**
 * Returns the `{text, color}` under a setting's label.
 * @param context The result of `useSetupForm`, with the rider's `style`.
 */
export function getSettingHint(fieldName, context) {
  const field = getSetupField(fieldName);
  const excess = describeExcess(field, context);
  if (excess) {
    return { text: excess, color: 'warning' };
  }
  if (field.parameter === 'sagMm') {
    return getSagHint(field, context);
  }
  return field.damping
    ? getDialHint(field, context)
    : getAmountHint(field, context);
}
