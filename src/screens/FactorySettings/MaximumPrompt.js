import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { FormNumberField } from '../../components/form/formFields';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { useToast } from '../../components/overlays/ToastProvider';
import { updateBike } from '../../data/actions/bikes';
import { useUnits } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { getFieldName } from '../../domain/setupFields';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { getPartNoun } from '../../i18n/formatChart';

function MaximumSheet({ bike, position, onClose }) {
  const name = getFieldName(position, 'maxPsi');
  const dataStore = useDataStore();
  const showToast = useToast();
  const unit = useUnits().suspensionPressure;
  const form = useForm({ defaultValues: { [name]: null } });

  const [submit] = useAction(
    form.handleSubmit(async fields => {
      await updateBike(dataStore, bike.id, fields);
      showToast(t('factory.maximum.saved'));
      onClose();
    }),
  );

  return (
    <Sheet
      title={t('factory.details.maximum')}
      subtitle={t(`bikeForm.${position}.maxPsiHint`)}
      onClose={onClose}
    >
      <FormNumberField
        form={form}
        name={name}
        constraints={{ ...getFieldConstraints('bike', name), isRequired: true }}
        unit={unit}
        label={t(`bikeForm.${position}.maxPsi`)}
        placeholder={t('common.noValue')}
      />
      <Button label={t('common.save')} onPress={submit} />
    </Sheet>
  );
}

/** Asks for the maximum pressure that is printed on a part. */
export function MaximumPrompt({ bike, position }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Notice
        icon={Gauge}
        tone="warning"
        title={t('factory.maximum.title', { part: getPartNoun(position) })}
        message={t('factory.maximum.message')}
        actions={[
          {
            label: t('factory.maximum.action'),
            onPress: () => setIsSheetOpen(true),
          },
        ]}
      />
      {isSheetOpen ? (
        <MaximumSheet
          bike={bike}
          position={position}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
