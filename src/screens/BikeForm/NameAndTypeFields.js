import { ChoiceField } from '../../components/form/ChoiceField';
import { FormTextField } from '../../components/form/formFields';
import { ListCard } from '../../components/List';
import { t } from '../../i18n';
import { getChoiceProps, getInputProps } from './formValues';

export function NameAndTypeFields({ form, draft }) {
  return (
    <ListCard>
      <FormTextField
        {...getInputProps(form, 'name')}
        label={t('bikeForm.name')}
        placeholder={t('bikeForm.namePlaceholder')}
        autoCapitalize="words"
      />
      <ChoiceField
        {...getChoiceProps({
          form,
          draft,
          name: 'type',
          labelKeyPrefix: 'setup.bikeTypes',
        })}
        label={t('bikeForm.type')}
      />
    </ListCard>
  );
}
