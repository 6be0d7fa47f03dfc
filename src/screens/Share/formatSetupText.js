import compact from 'lodash/compact';

import { calculateSagPercent } from '../../domain/sag';
import { listBikeFields, listPositions } from '../../domain/setupFields';
import { getClickOrigin } from '../../domain/setupLimits';
import { t } from '../../i18n';
import {
  describeBike,
  formatMeasurement,
  joinDetails,
} from '../../i18n/format';
import { describePart } from '../../i18n/formatListing';

function formatLine(labelKey, value) {
  return t('sharing.text.line', { label: t(labelKey), value });
}

function formatFieldValue(field, { bike, setup, units }) {
  const value = formatMeasurement(setup[field.name], units[field.quantity]);
  if (field.quantity === 'clicks') {
    return t('sharing.text.clicks', {
      value,
      count: Math.abs(setup[field.name]),
      origin: t(`setup.origins.${getClickOrigin(field.name, setup)}`),
    });
  }
  const percent =
    field.parameter === 'sagMm'
      ? calculateSagPercent(setup, bike, field.position)
      : null;
  return percent === null
    ? value
    : t('sharing.text.sag', { length: value, percent });
}

/** Writes a setup's known values as a plain-text message, in the rider's `units`. Its notes stay out. */
export function formatSetupText(context) {
  const { bike, setup, units } = context;
  const fields = listBikeFields(bike).filter(
    ({ name, quantity }) => quantity !== null && setup[name] !== null,
  );

  const titleLines = [joinDetails(bike.name, setup.name), describeBike(bike)];
  const linesByPosition = listPositions(bike).map(position => [
    formatLine(
      `setup.positions.${position}`,
      describePart(bike, position, units),
    ),
    ...fields
      .filter(
        field => field.position === position && field.parameter !== 'tirePsi',
      )
      .map(field =>
        formatLine(
          `setup.parameters.${field.parameter}`,
          formatFieldValue(field, context),
        ),
      ),
  ]);
  const tireLines = fields
    .filter(field => field.parameter === 'tirePsi')
    .map(field =>
      formatLine(
        `setup.fields.${field.name}`,
        formatFieldValue(field, context),
      ),
    );

  return compact(
    [titleLines, ...linesByPosition, tireLines].map(lines => lines.join('\n')),
  ).join('\n\n');
}
