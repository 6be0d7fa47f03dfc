import { useState } from 'react';

import { addEntry, NO_ENTRIES } from '../../domain/guideEntries';
import { useFieldRules } from './useFieldRules';

/**
 * Holds the rider's entries for every page. `buildDraft(entries)` fills in
 * the rest, and `requiredFieldNames` cannot stay empty.
 */
export function useGuideForm({ bike, buildDraft, requiredFieldNames = [] }) {
  const [entries, setEntries] = useState(NO_ENTRIES);
  // An error waits until the rider leaves its field, since "1" is on the way to "180".
  const [touchedFields, setTouchedFields] = useState({});
  const draft = buildDraft(entries);
  const { limits, getNumberFieldOptions, getError } = useFieldRules({
    bike,
    draft,
    requiredFieldNames,
  });

  function getVisibleError(fieldName, entryUnit) {
    return touchedFields[fieldName]
      ? getError(fieldName, entryUnit)
      : undefined;
  }

  function setTouched(fieldName, isTouched) {
    setTouchedFields(current => ({ ...current, [fieldName]: isTouched }));
  }

  function setValue(fieldName, value) {
    setEntries(current =>
      addEntry(current, buildDraft(current), fieldName, value),
    );
    setTouched(fieldName, false);
  }

  /** Returns a handler that shows the fields' errors, and runs `onValid` if there are none. */
  function handleSubmit(fieldNames, onValid) {
    return async function submitFields() {
      fieldNames.forEach(fieldName => setTouched(fieldName, true));
      if (fieldNames.every(fieldName => !getError(fieldName))) {
        await onValid();
      }
    };
  }

  /** `entryUnit` replaces the rider's unit for the field. */
  function getStepperProps(fieldName, entryUnit) {
    const { unit, ...stepperProps } = getNumberFieldOptions(fieldName);
    return {
      ...stepperProps,
      unit: entryUnit ?? unit,
      value: draft[fieldName],
      error: getVisibleError(fieldName, entryUnit),
      onChange: value => setValue(fieldName, value),
      onBlur: () => setTouched(fieldName, true),
    };
  }

  return {
    bike,
    limits,
    entries,
    draft,
    hasEntries: entries !== NO_ENTRIES,
    setValue,
    getError,
    getVisibleError,
    getStepperProps,
    handleSubmit,
  };
}
