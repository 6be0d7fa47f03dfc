import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { DateField } from '../../components/form/DateField';
import { FormNumberField } from '../../components/form/formFields';
import { ListCard } from '../../components/List';
import { RecordForm } from '../../components/maintenance/RecordForm';
import { createRide, deleteRide, updateRides } from '../../data/actions/rides';
import { useRecord, useUnits } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { joinDuration, splitDuration } from '../../domain/rides';
import { t } from '../../i18n';
import { BikeField } from './BikeField';
import { DurationFields } from './DurationFields';

function getDefaultValues(ride, bikeId) {
  if (!ride) {
    const startDate = new Date().toISOString();
    return { bikeId, startDate, hours: null, minutes: null, distanceM: null };
  }
  return {
    bikeId: ride.bikeId,
    startDate: ride.startDate,
    ...splitDuration(ride.movingTimeS),
    distanceM: ride.distanceM || null,
  };
}

/** Edits `ride`, or without one logs a ride on the bike `bikeId`. */
export function ManualRideForm({ ride, bikeId }) {
  const dataStore = useDataStore();
  const units = useUnits();
  const [defaultValues] = useState(() => getDefaultValues(ride, bikeId));
  const form = useForm({ defaultValues });
  const values = useWatch({ control: form.control });
  const bike = useRecord('bike', values.bikeId);

  function setValue(name, value) {
    form.setValue(name, value, { shouldDirty: true });
  }

  function saveRide({ hours, minutes, distanceM, ...otherValues }) {
    const fields = {
      ...otherValues,
      movingTimeS: joinDuration({ hours, minutes }),
      distanceM: distanceM ?? 0,
    };
    return ride
      ? updateRides(dataStore, [ride], fields)
      : createRide(dataStore, fields);
  }

  if (!bike) {
    return <DeletedRecordScreen />;
  }

  return (
    <RecordForm
      form={form}
      recordId={ride?.id}
      keyPrefix="maintenance.ride"
      onSave={saveRide}
      onDelete={() => deleteRide(dataStore, ride.id)}
    >
      <DurationFields form={form} />
      <ListCard>
        <FormNumberField
          form={form}
          name="distanceM"
          constraints={{
            ...getFieldConstraints('ride', 'distanceM'),
            isRequired: false,
          }}
          unit={units.distance}
          label={t('maintenance.counters.km')}
          placeholder={t('common.optional')}
          hint={t('maintenance.ride.distanceHint')}
        />
        <DateField
          label={t('maintenance.ride.date')}
          value={values.startDate}
          onChange={startDate => setValue('startDate', startDate)}
        />
        <BikeField bike={bike} onChange={id => setValue('bikeId', id)} />
      </ListCard>
    </RecordForm>
  );
}
