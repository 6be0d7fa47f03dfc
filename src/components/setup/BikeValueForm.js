import { useForm } from 'react-hook-form';

import { updateBike } from '../../data/actions/bikes';
import { useDataStore } from '../../data/RiderProvider';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { Button } from '../Button';
import { FieldBox } from '../form/FieldBox';
import { FormNumberField } from '../form/formFields';

/** Asks for one number that the bike lacks, and saves it as the bike's `fieldName`. */
export function BikeValueForm({
  bike,
  fieldName,
  submitLabel,
  onSaved,
  ...fieldProps
}) {
  const dataStore = useDataStore();
  const form = useForm({ defaultValues: { [fieldName]: null } });

  const [submit] = useAction(
    form.handleSubmit(async fields => {
      await updateBike(dataStore, bike.id, fields);
      onSaved?.();
    }),
  );

  return (
    <>
      <FieldBox>
        <FormNumberField
          form={form}
          name={fieldName}
          constraints={{
            ...getFieldConstraints('bike', fieldName),
            isRequired: true,
          }}
          placeholder={t('common.noValue')}
          onSubmitEditing={submit}
          {...fieldProps}
        />
      </FieldBox>
      <Button label={submitLabel} onPress={submit} />
    </>
  );
}
