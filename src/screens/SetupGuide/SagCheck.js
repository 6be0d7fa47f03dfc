import { useNavigation } from '@react-navigation/native';

import { useToast } from '../../components/overlays/ToastProvider';
import { updateSetup } from '../../data/actions/setups';
import { useDataStore } from '../../data/RiderProvider';
import { applyEntries } from '../../domain/guideEntries';
import { getSetupValues } from '../../domain/setupFields';
import { t } from '../../i18n';
import { listSagPages } from './guidePages';
import { SagStep } from './SagStep';
import { useGuideForm } from './useGuideForm';
import { useGuidePager } from './useGuidePager';

/** The sag step by itself. It saves the sag and any corrected spring on `setup`. */
export function SagCheck({ bike, setup, positions }) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const showToast = useToast();
  const form = useGuideForm({
    bike,
    buildDraft: entries => applyEntries(getSetupValues(setup), entries),
  });

  async function saveSag() {
    if (form.hasEntries) {
      await updateSetup(dataStore, setup.id, form.draft);
      showToast(t('guide.sag.saved'));
    }
  }

  function showResult() {
    const isFromBalance =
      navigation.getState().routes.at(-2).name === 'Balance';
    navigation.popTo(isFromBalance ? 'Balance' : 'BikeDetail', {
      bikeId: bike.id,
    });
  }

  const pager = useGuidePager({
    pages: listSagPages(positions),
    hasEntries: form.hasEntries,
    onSave: saveSag,
    onSaved: showResult,
  });

  return (
    <SagStep
      key={pager.page.id}
      isSagCheck
      label={setup.name}
      form={form}
      pager={pager}
    />
  );
}
