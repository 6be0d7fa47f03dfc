import { useState } from 'react';

import {
  convertToDisplayValue,
  convertToStoredValue,
  parseDecimal,
} from '../../domain/units';

/**
 * Returns TextInput props that edit a stored number in a display unit.
 * `onChange` gets null for blank text and NaN for text that is not a number.
 * It runs only on typing, so an untouched value is never rounded.
 */
export function useNumberInput({ value, unit, onChange }) {
  const [draft, setDraft] = useState(null);
  const formattedText = Number.isFinite(value)
    ? String(convertToDisplayValue(value, unit))
    : '';
  const isDraftCurrent =
    draft !== null &&
    Object.is(draft.value, value) &&
    draft.symbol === unit.symbol;

  function handleChangeText(text) {
    const displayValue = parseDecimal(text);
    const storedValue =
      displayValue === null ? null : convertToStoredValue(displayValue, unit);
    setDraft({ text, value: storedValue, symbol: unit.symbol });
    onChange(storedValue);
  }

  return {
    inputMode: 'decimal',
    selectTextOnFocus: true,
    value: isDraftCurrent ? draft.text : formattedText,
    onChangeText: handleChangeText,
  };
}
