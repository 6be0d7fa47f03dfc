import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { BikeSheet } from '../../components/BikeSheet';
import { PickerField } from '../../components/form/PickerField';
import { t } from '../../i18n';

/** Shows a ride's `bike`, which may be null. `onChange` gets another bike's id. */
export function BikeField({ bike, onChange }) {
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <PickerField
        label={t('maintenance.ride.bike')}
        valueText={bike?.name ?? t('maintenance.ride.noBike')}
        icon={ChevronDown}
        onPress={() => setIsPicking(true)}
      />
      {isPicking ? (
        <BikeSheet
          value={bike?.id}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      ) : null}
    </>
  );
}
