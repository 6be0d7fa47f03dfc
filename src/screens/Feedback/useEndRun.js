import { useConfirm } from '../../components/overlays/DialogProvider';
import { saveBracketStep, stopRun } from '../../data/actions/feedback';
import { useDataStore } from '../../data/RiderProvider';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { t } from '../../i18n';

/**
 * Returns `endRun({end, best, ratings})`, which sets the run's best value and
 * resolves to whether the rider went through with it. `ratings` is null when
 * the current trial has none.
 */
export function useEndRun({ bike, setup, run, formatter }) {
  const dataStore = useDataStore();
  const confirm = useConfirm();
  const confirmPressures = usePressureConfirmation(bike);
  const { fieldName } = run.remedy;

  function confirmStop({ value, rating }) {
    return confirm({
      title: t('feedback.stop.title'),
      message: t('feedback.stop.message', {
        value: formatter.describeValue(value),
        rating,
      }),
      confirmLabel: t('feedback.stop.confirm', {
        value: formatter.formatWithUnit(value),
      }),
      cancelLabel: t('feedback.stop.cancel'),
    });
  }

  return async function endRun({ end, best, ratings }) {
    if (end === 'stopped' && !(await confirmStop(best))) {
      return false;
    }
    // No trial passes a limit, but the rider's own starting value can.
    if (!(await confirmPressures({ [fieldName]: best.value }))) {
      return false;
    }
    if (ratings) {
      await saveBracketStep(dataStore, setup, ratings, {
        runId: run.latestFeedback.bracketRunId,
        fieldName,
        nextValue: best.value,
        end,
      });
    } else {
      await stopRun(dataStore, setup, run, best.value);
    }
    return true;
  };
}
