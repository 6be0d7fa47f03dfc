import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { FieldError } from './FieldError';
import { TextInput } from './TextInput';

/** A labeled input, laid out as a row of a ListCard. */
export function TextField({
  label,
  suffix,
  hint,
  error,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const labelColor = isFocused ? 'accentText' : 'textMuted';
  const isEmphasized = Boolean(inputProps.value) && !inputProps.multiline;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color={error ? 'danger' : labelColor}>
        {label}
      </Text>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={label}
          variant={isEmphasized ? 'subheading' : 'reading'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {suffix ? <Text color="textMuted">{suffix}</Text> : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.medium },
  // The input keeps a full touch target while its text sits close to the label.
  inputRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    marginVertical: -6,
  },
  input: { flex: 1, minHeight: sizes.touchTarget },
  multiline: {
    minHeight: 180,
    paddingVertical: spacing.medium,
    textAlignVertical: 'top',
  },
});
