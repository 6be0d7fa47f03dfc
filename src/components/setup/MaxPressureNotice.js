import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { updateBike } from '../../data/actions/bikes';
import { useSetupLimits } from '../../data/hooks/catalog';
import { useUnits } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { getFieldName } from '../../domain/setupFields';
import { getPartLimit, getProposalRange } from '../../domain/setupLimits';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { Button } from '../Button';
import { FormNumberField } from '../form/formFields';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { useToast } from '../overlays/ToastProvider';

function MaxPressureSheet({ bike, position, onClose }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const units = useUnits();
  const fieldName = getFieldName(position, 'maxPsi');
  const form = useForm({ defaultValues: { [fieldName]: null } });

  const [submit] = useAction(
    form.handleSubmit(async fields => {
      await updateBike(dataStore, bike.id, fields);
      showToast(t('balance.maximum.saved'));
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('balance.maximum.title', { position })}
      subtitle={t('balance.maximum.hint')}
      onClose={onClose}
    >
      <FormNumberField
        form={form}
        name={fieldName}
        label={t('balance.maximum.label')}
        unit={units.suspensionPressure}
        constraints={{
          ...getFieldConstraints('bike', fieldName),
          isRequired: true,
        }}
        placeholder={t('common.noValue')}
        onSubmitEditing={submit}
      />
      <Button label={t('common.save')} onPress={submit} />
    </Sheet>
  );
}

/** Asks for an air spring's maximum pressure and saves it on the bike. It is hidden once that is known. */
export function MaxPressureNotice({ bike, position }) {
  const limits = useSetupLimits(bike);
  const units = useUnits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fieldName = getFieldName(position, 'psi');

  if (getPartLimit(fieldName, limits) !== null) {
    return null;
  }

  const { max } = getProposalRange(fieldName, {}, limits);
  return (
    <>
      <Notice
        icon={Info}
        title={t('balance.maximum.title', { position })}
        message={t('balance.maximum.message', {
          maximum: formatMeasurement(max, units.suspensionPressure),
        })}
        actions={[
          {
            label: t('balance.maximum.action', { position }),
            onPress: () => setIsSheetOpen(true),
          },
        ]}
      />
      {isSheetOpen ? (
        <MaxPressureSheet
          bike={bike}
          position={position}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
