import { useSagCheck } from '../../components/balance/useSagCheck';
import { useToast } from '../../components/overlays/ToastProvider';
import { ChecklistSheet } from '../../components/setup/ChecklistSheet';
import { updateSetup } from '../../data/actions/setups';
import { useDataStore } from '../../data/RiderProvider';
import { getSetupField } from '../../domain/setupFields';
import { t } from '../../i18n';

/** Saves a hint's `correction` on the setup. A new pressure leads on to measuring sag. */
export function CorrectionSheet({ bike, setup, correction, onClose }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const openSagCheck = useSagCheck(bike);
  const { name, position, damping } = getSetupField(correction.field);
  const cause = damping ? 'rebound' : 'sag';
  const values = { [name]: correction.newValue };

  async function saveCorrection() {
    await updateSetup(dataStore, setup.id, values);
    onClose();
    if (cause === 'sag') {
      openSagCheck([position]);
    } else {
      showToast(t('balance.applied', { field: t(`setup.fields.${name}`) }));
    }
  }

  return (
    <ChecklistSheet
      bike={bike}
      setup={{ ...setup, ...values }}
      title={t('balance.adjust', { position })}
      subtitle={t(`balance.sheet.${cause}.subtitle`)}
      confirmLabel={t(`balance.sheet.${cause}.confirm`)}
      onConfirm={saveCorrection}
      onClose={onClose}
    />
  );
}
