import { validateNumber, validateText } from '../../components/form/validation';
import { useSetupLimits } from '../../data/hooks/catalog';
import { useProfile, useUnits } from '../../data/hooks/records';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { getStartValue } from '../../domain/setupDraft';
import { getSetupField } from '../../domain/setupFields';
import { getEntryRange } from '../../domain/setupLimits';

const TYPICAL_CLICK_TOTAL = 12;

/** Gives the range, unit, start value and validation error of each field of `draft`. */
export function useFieldRules({ bike, draft, requiredFieldNames }) {
  const profile = useProfile();
  const units = useUnits();
  const limits = useSetupLimits(bike);

  function getNumberFieldOptions(fieldName) {
    const field = getSetupField(fieldName);
    if (!field) {
      const range = getFieldConstraints('bike', fieldName);
      return { range, unit: units.clicks, startValue: TYPICAL_CLICK_TOTAL };
    }
    const unit = units[field.quantity];
    const context = { bike, setup: draft, profile, limits };
    const range = {
      ...getFieldConstraints('setup', fieldName),
      ...getEntryRange(fieldName, draft, limits),
      isRequired: requiredFieldNames.includes(fieldName),
    };
    return { range, unit, startValue: getStartValue(fieldName, unit, context) };
  }

  function getError(fieldName, entryUnit) {
    if (fieldName === 'name') {
      return validateText(draft.name, getFieldConstraints('setup', 'name'));
    }
    const { range, unit } = getNumberFieldOptions(fieldName);
    return validateNumber(draft[fieldName], range, entryUnit ?? unit);
  }

  return { limits, getNumberFieldOptions, getError };
}
