import { useWatch } from 'react-hook-form';

import { ChoiceField } from '../../components/form/ChoiceField';
import { DateField } from '../../components/form/DateField';
import {
  FormNumberField,
  FormTextField,
} from '../../components/form/formFields';
import { ListCard } from '../../components/List';
import { useUnits } from '../../data/hooks/records';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { t } from '../../i18n';
import {
  describeIntervalSource,
  getUsageUnit,
} from '../../i18n/formatMaintenance';
import { getTypeValues } from './taskFormValues';
import { TaskTypeField } from './TaskTypeField';

const INTERVAL_KINDS = getFieldConstraints(
  'maintenanceTask',
  'intervalKind',
).options;

export function TaskFields({ bike, form }) {
  const values = useWatch({ control: form.control });
  const units = useUnits();
  const { type, intervalKind } = values;

  function setValues(newValues) {
    for (const [name, value] of Object.entries(newValues)) {
      form.setValue(name, value, { shouldDirty: true });
      form.clearErrors(name);
    }
  }

  function changeType(newType) {
    if (newType !== type) {
      const typeValues = getTypeValues(newType, bike);
      changeIntervalKind(typeValues.intervalKind);
      setValues(typeValues);
    }
  }

  // Hours do not convert to a distance, so the figures start again.
  function changeIntervalKind(newKind) {
    if (newKind !== intervalKind) {
      setValues({
        intervalKind: newKind,
        intervalValue: null,
        initialUsage: null,
      });
    }
  }

  function getNumberProps(name, usageKind, isRequired) {
    return {
      form,
      name,
      constraints: {
        ...getFieldConstraints('maintenanceTask', name),
        isRequired,
      },
      unit: getUsageUnit(usageKind, units),
      placeholder: t(
        isRequired ? 'common.noValue' : 'maintenance.form.optional',
      ),
    };
  }

  return (
    <>
      <ListCard>
        <TaskTypeField bike={bike} value={type} onChange={changeType} />
        {type ? null : (
          <FormTextField
            form={form}
            name="name"
            nextName={intervalKind ? 'intervalValue' : 'intervalDays'}
            constraints={getFieldConstraints('maintenanceTask', 'type')}
            label={t('maintenance.form.name')}
            placeholder={t('maintenance.form.namePlaceholder')}
          />
        )}
      </ListCard>
      <ListCard>
        <ChoiceField
          label={t('maintenance.form.intervalKind')}
          options={INTERVAL_KINDS.map(value => ({
            value,
            label: t(`maintenance.form.intervalKinds.${value ?? 'days'}`),
          }))}
          value={intervalKind}
          onChange={changeIntervalKind}
        />
        {intervalKind ? (
          <FormNumberField
            {...getNumberProps('intervalValue', intervalKind, true)}
            nextName="intervalDays"
            label={t('maintenance.form.every')}
            hint={describeIntervalSource(values, bike)}
          />
        ) : null}
        <FormNumberField
          {...getNumberProps('intervalDays', 'days', !intervalKind)}
          label={t(`maintenance.form.${intervalKind ? 'orEvery' : 'every'}`)}
          hint={intervalKind ? null : describeIntervalSource(values, bike)}
        />
      </ListCard>
      <ListCard>
        <DateField
          label={t('maintenance.form.lastDone')}
          value={values.lastDoneAt}
          onChange={lastDoneAt => setValues({ lastDoneAt })}
        />
        {intervalKind ? (
          <FormNumberField
            {...getNumberProps('initialUsage', intervalKind, false)}
            label={t('maintenance.form.initialUsage')}
            hint={t('maintenance.form.initialUsageHint')}
          />
        ) : null}
      </ListCard>
    </>
  );
}
