import { useController } from 'react-hook-form';

import { StepperRow } from './StepperRow';
import { TextField } from './TextField';
import { useNumberInput } from './useNumberInput';
import { validateNumber, validateText } from './validation';

// Each field takes the `form` of react-hook-form's useForm, a field `name`, and
// `constraints` from getFieldConstraints. Return moves on to the field `nextName`.

/** Registers an input. `validate` is omitted when the form has a resolver. */
export function useFormField({ form, name, nextName }, validate) {
  const { field, fieldState } = useController({
    control: form.control,
    name,
    rules: { validate },
  });
  const { ref, value, onChange, onBlur } = field;
  const returnKeyProps = nextName
    ? {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { returnKeyType: 'done' };
  return {
    value,
    onChange,
    inputProps: {
      ref,
      onBlur,
      error: fieldState.error?.message,
      ...returnKeyProps,
    },
  };
}

export function FormTextField({
  form,
  name,
  nextName,
  constraints,
  ...fieldProps
}) {
  const { value, onChange, inputProps } = useFormField(
    { form, name, nextName },
    text => validateText(text, constraints),
  );
  return (
    <TextField
      value={value}
      onChangeText={onChange}
      {...inputProps}
      {...fieldProps}
    />
  );
}

export function FormNumberField({
  form,
  name,
  nextName,
  constraints,
  unit,
  ...fieldProps
}) {
  const { value, onChange, inputProps } = useFormField(
    { form, name, nextName },
    number => validateNumber(number, constraints, unit),
  );
  const numberInputProps = useNumberInput({ value, unit, onChange });
  return (
    <TextField
      suffix={unit.symbol}
      {...numberInputProps}
      {...inputProps}
      {...fieldProps}
    />
  );
}

export function FormStepperRow({
  form,
  name,
  nextName,
  constraints,
  unit,
  ...rowProps
}) {
  const { value, onChange, inputProps } = useFormField(
    { form, name, nextName },
    number => validateNumber(number, constraints, unit),
  );
  return (
    <StepperRow
      value={value}
      unit={unit}
      range={constraints}
      onChange={onChange}
      {...inputProps}
      {...rowProps}
    />
  );
}
