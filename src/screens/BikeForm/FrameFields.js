import {
  FormNumberField,
  FormTextField,
} from '../../components/form/formFields';
import { ListCard } from '../../components/List';
import { SectionLabel } from '../../components/SectionLabel';
import { UNITS } from '../../domain/units';
import { t } from '../../i18n';
import { getInputProps } from './formValues';

export function FrameFields({ form }) {
  function getFieldProps(name) {
    return {
      ...getInputProps(form, name),
      label: t(`bikeForm.${name}`),
      placeholder: t('common.optional'),
      autoCapitalize: 'words',
      autoCorrect: false,
    };
  }

  return (
    <>
      <SectionLabel label={t('bikeForm.frame')} />
      <ListCard>
        <FormTextField {...getFieldProps('brand')} nextName="model" />
        <FormTextField {...getFieldProps('model')} nextName="year" />
        <FormNumberField
          {...getFieldProps('year')}
          unit={UNITS.count}
          inputMode="numeric"
        />
      </ListCard>
    </>
  );
}
