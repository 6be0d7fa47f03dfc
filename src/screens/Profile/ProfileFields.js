import { useWatch } from 'react-hook-form';

import { ChoiceField } from '../../components/form/ChoiceField';
import {
  FormNumberField,
  FormTextField,
} from '../../components/form/formFields';
import { ListCard } from '../../components/List';
import { SectionLabel } from '../../components/SectionLabel';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { getSagBand } from '../../domain/sag';
import { getUnits } from '../../domain/units';
import { t } from '../../i18n';

function listOptions(fieldName, labelKeyPrefix) {
  const values = getFieldConstraints('profile', fieldName).options.filter(
    value => value !== null,
  );
  return values.map(value => ({
    value,
    label: t(`${labelKeyPrefix}.${value}`),
  }));
}

export function ProfileFields({ form }) {
  const values = useWatch({ control: form.control });
  const units = getUnits(values);

  function getInputProps(name) {
    return { form, name, constraints: getFieldConstraints('profile', name) };
  }

  function getChoiceProps(name) {
    return {
      value: values[name],
      onChange: value => form.setValue(name, value, { shouldDirty: true }),
    };
  }

  function getUnitProps(name) {
    return {
      ...getChoiceProps(name),
      label: t(`profile.units.${name}`),
      options: listOptions(name, 'profile.units.options'),
    };
  }

  return (
    <>
      <ListCard>
        <ChoiceField {...getUnitProps('weightUnit')} />
        <FormNumberField
          {...getInputProps('riderWeightKg')}
          nextName="gearWeightKg"
          label={t('profile.riderWeight')}
          placeholder={t('common.noValue')}
          unit={units.weight}
        />
        <FormNumberField
          {...getInputProps('gearWeightKg')}
          label={t('profile.gearWeight')}
          hint={t('profile.gearHint')}
          unit={units.weight}
        />
        <ChoiceField
          {...getChoiceProps('style')}
          label={t('profile.style')}
          options={listOptions('style', 'setup.styles')}
          hint={t('profile.styleHint', {
            fork: getSagBand(values.style, 'fork'),
            shock: getSagBand(values.style, 'shock'),
          })}
        />
      </ListCard>
      <SectionLabel label={t('profile.units.title')} />
      <ListCard>
        <ChoiceField {...getUnitProps('pressureUnit')} />
        <ChoiceField
          {...getUnitProps('suspensionPressureUnit')}
          value={units.suspensionPressure.symbol}
        />
        <ChoiceField {...getUnitProps('lengthUnit')} />
      </ListCard>
      <ListCard>
        <FormTextField
          {...getInputProps('displayName')}
          label={t('profile.displayName')}
          placeholder={t('common.optional')}
          hint={t('profile.displayNameHint')}
          autoCapitalize="words"
        />
      </ListCard>
    </>
  );
}
