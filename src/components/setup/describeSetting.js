import { getClickEffect } from '../../domain/clicks';
import { getPartLimit } from '../../domain/setupLimits';
import { t } from '../../i18n';
import { formatChange, formatMeasurement } from '../../i18n/format';

export function describeEffect(damping, clickDelta, origin) {
  return t(`editor.effects.${getClickEffect(damping, clickDelta, origin)}`);
}

/** Says what a dial's stepper buttons do: "− slower · + faster". */
export function describeDirections(damping, origin) {
  return t('editor.hints.directions', {
    decrease: describeEffect(damping, -1, origin),
    increase: describeEffect(damping, 1, origin),
  });
}

/** Names the part's limit when the draft's value is above it, and returns null otherwise. */
export function describeExcess({ name, quantity }, { draft, limits, units }) {
  const limit = getPartLimit(name, limits);
  return limit !== null && draft[name] > limit
    ? t('editor.hints.aboveMaximum', {
        value: formatMeasurement(limit, units[quantity]),
      })
    : null;
}

/** Returns "was 86", or null when the field had no value. */
export function describeSavedValue({ name }, { setup, draft, units }) {
  const { from } = formatChange(
    { field: name, oldValue: setup[name], newValue: draft[name] },
    units,
  );
  return setup[name] === null ? null : t('setup.was', { value: from });
}
