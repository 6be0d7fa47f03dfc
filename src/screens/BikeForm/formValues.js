import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';

import { RIDER_LIMIT_PARAMETERS } from '../../domain/bikeParts';
import {
  getFieldConstraints,
  getRecordDefaults,
} from '../../domain/recordSchemas';
import {
  getFieldName,
  getTravelFieldName,
  POSITIONS,
} from '../../domain/setupFields';
import { t } from '../../i18n';

const FORM_FIELDS = [
  'name',
  'type',
  'brand',
  'model',
  'year',
  'frontTireWidthIn',
  'rearTireWidthIn',
  'tubeless',
  ...POSITIONS.map(getTravelFieldName),
  ...POSITIONS.flatMap(position =>
    ['model', 'chartId', 'springType', ...RIDER_LIMIT_PARAMETERS].map(
      parameter => getFieldName(position, parameter),
    ),
  ),
];

const NEW_BIKE = {
  ...getRecordDefaults('bike'),
  name: '',
  type: 'mtb',
  forkTravelMm: null,
};

export function getFormValues(bike) {
  return pick(bike ?? NEW_BIKE, FORM_FIELDS);
}

export function trimTextValues(values) {
  return mapValues(values, value =>
    typeof value === 'string' ? value.trim() : value,
  );
}

export function setFormValues(form, values) {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }
}

/** Returns the props that bind an input of components/form/formFields to a bike's field. */
export function getInputProps(form, name) {
  return { form, name, constraints: getFieldConstraints('bike', name) };
}

/** Returns the props that bind a ChoiceField to an enum field of the bike being edited. */
export function getChoiceProps({ form, draft, name, labelKeyPrefix }) {
  return {
    value: draft[name],
    options: getFieldConstraints('bike', name).options.map(value => ({
      value,
      label: t(`${labelKeyPrefix}.${value}`),
    })),
    onChange: value => setFormValues(form, { [name]: value }),
  };
}

/** Returns a number of the bike being edited, or null while it is blank or half typed. */
export function getValidNumber(draft, name) {
  const { min, max } = getFieldConstraints('bike', name);
  return draft[name] >= min && draft[name] <= max ? draft[name] : null;
}
