import { useToast } from '../../components/overlays/ToastProvider';
import { saveBracketStep } from '../../data/actions/feedback';
import { useUnits } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { t } from '../../i18n';
import { createFieldFormatter } from './fieldFormatter';

/** Returns `applyTrial(feedback, step)`, which calls `saveBracketStep` and confirms with a toast. */
export function useApplyTrial(setup) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const units = useUnits();

  return async function applyTrial(feedback, step) {
    const { label, formatWithUnit } = createFieldFormatter(
      step.fieldName,
      setup,
      units,
    );
    await saveBracketStep(dataStore, setup, feedback, step);
    showToast(
      t('feedback.applied', {
        field: label,
        value: formatWithUnit(step.nextValue),
      }),
    );
  };
}
