import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../components/overlays/ToastProvider';
import { createActiveSetup } from '../../data/actions/setups';
import { useProfile } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { buildSuggestedSetupValues } from '../../domain/suggestedSetup';
import { calculateTirePressures } from '../../domain/tirePressure';
import { useAction } from '../../hooks/useAction';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { t } from '../../i18n';

/** Returns `applySuggestion(skippedFields)`, which saves `suggestedValues` as a new active setup and opens the bike. */
export function useApplySuggestion({ bike, baseSetup, suggestedValues }) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const showToast = useToast();
  const confirmPressures = usePressureConfirmation(bike);
  const profile = useProfile();

  const [applySuggestion] = useAction(async skippedFields => {
    const values = buildSuggestedSetupValues({
      baseSetup,
      suggestedValues,
      skippedFields,
      tirePressures: calculateTirePressures(profile, bike),
    });
    if (!(await confirmPressures(values))) {
      return;
    }
    await createActiveSetup(dataStore, {
      bikeId: bike.id,
      name: t('ai.result.setupName'),
      source: 'ai',
      values,
    });
    showToast(t('ai.result.saved'));
    navigation.popTo('BikeDetail', { bikeId: bike.id });
  });

  return applySuggestion;
}
