import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import xor from 'lodash/xor';
import { useState } from 'react';

import { useBikeCharts, useSetupLimits } from '../../data/hooks/catalog';
import { useFactorySuggestions } from '../../data/hooks/factorySuggestions';
import { useActiveDrySetup, useProfile } from '../../data/hooks/records';
import { getFieldValue, getSetupField } from '../../domain/setupFields';
import {
  buildSuggestedSetupValues,
  compareWithSuggestion,
  getSuggestedValues,
  listLinkedFields,
} from '../../domain/suggestedSetup';
import { calculateTirePressures } from '../../domain/tirePressure';

/**
 * Holds the rider's selection. `offers` has what each position shows, and `values`
 * is the setup that the checked values of both positions add up to.
 */
export function useFactorySetup(bike) {
  const profile = useProfile();
  const baseSetup = useActiveDrySetup(bike);
  const charts = useBikeCharts(bike);
  const limits = useSetupLimits(bike);
  const suggestions = useFactorySuggestions(bike);
  const [skippedFields, setSkippedFields] = useState([]);

  const offers = mapValues(suggestions, (suggestion, position) => {
    const suggestedValues = getSuggestedValues(suggestion, position, limits);
    const comparison = compareWithSuggestion(baseSetup, suggestedValues);
    const changedFields = comparison.changes.map(change => change.field);
    return {
      position,
      chart: charts[position],
      maxPsi: getFieldValue(limits, position, 'maxPsi'),
      suggestion,
      suggestedValues,
      ...comparison,
      checkedFields: difference(changedFields, skippedFields),
    };
  });

  function toggleField(fieldName) {
    const { changes } = offers[getSetupField(fieldName).position];
    setSkippedFields(xor(skippedFields, listLinkedFields(changes, fieldName)));
  }

  return {
    offers,
    toggleField,
    hasSuggestion: Object.values(suggestions).some(Boolean),
    values: buildSuggestedSetupValues({
      baseSetup,
      suggestedValues: {
        ...offers.fork.suggestedValues,
        ...offers.shock.suggestedValues,
      },
      skippedFields,
      tirePressures: calculateTirePressures(profile, bike),
    }),
  };
}
