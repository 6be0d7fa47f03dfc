import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import { useForm, useWatch } from 'react-hook-form';

import { useSetupLimits } from '../../data/hooks/catalog';
import { useProfile, useUnits } from '../../data/hooks/records';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { buildSetupDraft, getStartValue } from '../../domain/setupDraft';
import { getSetupField } from '../../domain/setupFields';
import { getEntryRange } from '../../domain/setupLimits';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { validateNumber, validateText } from '../form/validation';

function validateField(fieldName, draft, { limits, units }) {
  const field = getSetupField(fieldName);
  const constraints = getFieldConstraints('setup', fieldName);
  if (!field) {
    return validateText(draft[fieldName], constraints);
  }
  return validateNumber(
    draft[fieldName],
    { ...constraints, ...getEntryRange(fieldName, draft, limits) },
    units[field.quantity],
  );
}

function validateFields(fieldNames, draft, context) {
  return Object.fromEntries(
    fieldNames.flatMap(fieldName => {
      const message = validateField(fieldName, draft, context);
      return message ? [[fieldName, { type: 'validate', message }]] : [];
    }),
  );
}

/**
 * Edits a setup and validates its typed fields, `fieldNames`, whether or not
 * they are on screen. The form holds only the edited fields, so the others are
 * never rounded and follow the live record.
 */
export function useSetupForm({ bike, setup, fieldNames }) {
  const profile = useProfile();
  const units = useUnits();
  const limits = useSetupLimits(bike);
  const confirmPressures = usePressureConfirmation(bike);
  const buildDraft = values =>
    buildSetupDraft(setup, omitBy(values, isUndefined), units);
  const form = useForm({
    mode: 'onBlur',
    resolver: values => ({
      values,
      errors: validateFields(fieldNames, buildDraft(values), { limits, units }),
    }),
  });

  const { errors } = form.formState;
  const edits = omitBy(useWatch({ control: form.control }), isUndefined);
  const draft = buildDraft(edits);
  const inputValues = { ...draft, ...edits };
  const changedFields = Object.keys(edits).filter(
    fieldName => draft[fieldName] !== setup[fieldName],
  );

  // A half-typed number shows no error, but a corrected one loses its error at once.
  function setField(fieldName, value) {
    form.setValue(fieldName, value, { shouldValidate: fieldName in errors });
  }

  /** Returns a handler that passes a valid draft to `onSave`, once its pressures are confirmed. */
  function handleSubmit(onSave, onInvalid) {
    return form.handleSubmit(async () => {
      if (await confirmPressures(pick(draft, changedFields))) {
        await onSave(draft);
      }
    }, onInvalid);
  }

  function getStepperProps(fieldName) {
    const unit = units[getSetupField(fieldName).quantity];
    return {
      value: inputValues[fieldName],
      onChange: value => setField(fieldName, value),
      unit,
      range: getEntryRange(fieldName, draft, limits),
      startValue:
        setup[fieldName] ??
        getStartValue(fieldName, unit, { bike, setup: draft, profile, limits }),
    };
  }

  return {
    form,
    errors,
    bike,
    setup,
    draft,
    limits,
    units,
    inputValues,
    changedFields,
    getStepperProps,
    setField,
    handleSubmit,
  };
}
