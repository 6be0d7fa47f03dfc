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

function UsageField({ name, usageKind, isRequired = false, ...fieldProps }) {
  const units = useUnits();
  return (
    <FormNumberField
      name={name}
      constraints={{
        ...getFieldConstraints('maintenanceTask', name),
        isRequired,
      }}
      unit={getUsageUnit(usageKind, units)}
      placeholder={t(isRequired ? 'common.noValue' : 'common.optional')}
      {...fieldProps}
    />
  );
}

function IntervalCard({ bike, form, values, onKindChange }) {
  const { intervalKind } = values;
  return (
    <ListCard>
      <ChoiceField
        label={t('maintenance.form.intervalKind')}
        options={INTERVAL_KINDS.map(value => ({
          value,
          label: t(`maintenance.form.intervalKinds.${value ?? 'days'}`),
        }))}
        value={intervalKind}
        onChange={onKindChange}
      />
      {intervalKind ? (
        <UsageField
          isRequired
          form={form}
          name="intervalValue"
          usageKind={intervalKind}
          nextName="intervalDays"
          label={t('maintenance.form.every')}
          hint={describeIntervalSource(values, bike)}
        />
      ) : null}
      <UsageField
        form={form}
        name="intervalDays"
        usageKind="days"
        isRequired={!intervalKind}
        label={t(`maintenance.form.${intervalKind ? 'orEvery' : 'every'}`)}
        hint={intervalKind ? null : describeIntervalSource(values, bike)}
      />
    </ListCard>
  );
}

export function TaskFields({ bike, form }) {
  const values = useWatch({ control: form.control });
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
      <IntervalCard
        bike={bike}
        form={form}
        values={values}
        onKindChange={changeIntervalKind}
      />
      <ListCard>
        <DateField
          label={t('maintenance.form.lastDone')}
          value={values.lastDoneAt}
          onChange={lastDoneAt => setValues({ lastDoneAt })}
        />
        {intervalKind ? (
          <UsageField
            form={form}
            name="initialUsage"
            usageKind={intervalKind}
            label={t('maintenance.form.initialUsage')}
            hint={t('maintenance.form.initialUsageHint')}
          />
        ) : null}
      </ListCard>
    </>
  );
}
