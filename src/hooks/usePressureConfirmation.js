import { useConfirm } from '../components/overlays/DialogProvider';
import { useSetupLimits } from '../data/hooks/catalog';
import { useUnits } from '../data/hooks/records';
import { listExcessPressures } from '../domain/setupLimits';
import { t } from '../i18n';
import { formatMeasurement } from '../i18n/format';

/**
 * Returns `confirmPressures(values)`. It resolves to true when no pressure is
 * above its part's maximum, or when the rider accepts the ones that are.
 */
export function usePressureConfirmation(bike) {
  const confirm = useConfirm();
  const limits = useSetupLimits(bike);
  const unit = useUnits().suspensionPressure;

  return async function confirmPressures(values) {
    const warnings = listExcessPressures(values, limits).map(
      ({ position, psi, maxPsi }) =>
        t(`setup.excessPressure.${position}`, {
          pressure: formatMeasurement(psi, unit),
          maximum: formatMeasurement(maxPsi, unit),
        }),
    );
    if (warnings.length === 0) {
      return true;
    }
    return confirm({
      title: t('setup.excessPressure.title'),
      message: [...warnings, t('setup.excessPressure.risk')].join(' '),
      confirmLabel: t('setup.excessPressure.confirm'),
      isDestructive: true,
    });
  };
}
