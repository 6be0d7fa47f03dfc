import ceil from 'lodash/ceil';
import floor from 'lodash/floor';

import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';

/** Returns the message for a stored number that breaks its constraints, or undefined. */
export function validateNumber(
  value,
  { min, max, isRequired, isInteger },
  unit,
) {
  if (value === null) {
    return isRequired ? t('common.validation.required') : undefined;
  }
  if (Number.isNaN(value)) {
    return t('common.validation.number');
  }
  if (value < min || value > max) {
    // Rounded inward, so that both figures in the message are accepted.
    return t('common.validation.range', {
      min: formatNumber(ceil(min / unit.factor, unit.decimals)),
      max: `${floor(max / unit.factor, unit.decimals)} ${unit.symbol}`.trim(),
    });
  }
  return isInteger && !Number.isInteger(value)
    ? t('common.validation.integer')
    : undefined;
}

/** Returns the message for text that breaks its constraints once trimmed, or undefined. */
export function validateText(text, { maxLength, isRequired }) {
  const characterCount = [...text.trim()].length;
  if (isRequired && characterCount === 0) {
    return t('common.validation.required');
  }
  return characterCount > maxLength
    ? t('common.validation.maxLength', { count: maxLength })
    : undefined;
}
