import { useFormField } from '../../components/form/formFields';
import { TextField } from '../../components/form/TextField';
import { ListCard } from '../../components/List';
import { t } from '../../i18n';

/** The setup's name or notes. */
export function TextCard({ setupForm, fieldName, ...fieldProps }) {
  const { inputProps } = useFormField({
    form: setupForm.form,
    name: fieldName,
  });

  return (
    <ListCard>
      <TextField
        label={t(`setup.fields.${fieldName}`)}
        value={setupForm.inputValues[fieldName]}
        onChangeText={text => setupForm.setField(fieldName, text)}
        {...inputProps}
        {...fieldProps}
      />
    </ListCard>
  );
}
