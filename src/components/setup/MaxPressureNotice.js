import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { useSetupLimits } from '../../data/hooks/catalog';
import { useUnits } from '../../data/hooks/records';
import { getFieldName } from '../../domain/setupFields';
import { getPartLimit, getProposalRange } from '../../domain/setupLimits';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { Notice } from '../Notice';
import { Sheet } from '../overlays/Sheet';
import { useToast } from '../overlays/ToastProvider';
import { BikeValueForm } from './BikeValueForm';

function MaxPressureSheet({ bike, position, onClose }) {
  const showToast = useToast();
  const units = useUnits();

  return (
    <Sheet
      title={t('balance.maximum.title', { position })}
      subtitle={t('balance.maximum.hint')}
      onClose={onClose}
    >
      <BikeValueForm
        bike={bike}
        fieldName={getFieldName(position, 'maxPsi')}
        unit={units.suspensionPressure}
        label={t('balance.maximum.label')}
        submitLabel={t('common.save')}
        onSaved={() => {
          showToast(t('balance.maximum.saved'));
          onClose();
        }}
      />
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
