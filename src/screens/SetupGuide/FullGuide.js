import { useNavigation } from '@react-navigation/native';
import pick from 'lodash/pick';

import { useToast } from '../../components/overlays/ToastProvider';
import { saveGuidedSetup } from '../../data/actions/guide';
import { useBikeCharts, useSetupLimits } from '../../data/hooks/catalog';
import { useActiveDrySetup, useProfile } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { buildGuideDraft, CLICK_TOTAL_FIELDS } from '../../domain/guideDraft';
import { listStartSources } from '../../domain/guideStart';
import { useAiSuggestion } from '../../hooks/useAiSuggestion';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { listGuidePages } from './guidePages';
import { ReboundStep } from './ReboundStep';
import { SagStep } from './SagStep';
import { SpringStep } from './SpringStep';
import { SummaryStep } from './SummaryStep';
import { TireStep } from './TireStep';
import { useGuideForm } from './useGuideForm';
import { useGuidePager } from './useGuidePager';

/** The four steps and the summary, which saves a new active setup. */
export function FullGuide({ bike }) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const showToast = useToast();
  const aiSuggestion = useAiSuggestion(bike);
  const profile = useProfile();
  const charts = useBikeCharts(bike);
  const limits = useSetupLimits(bike);
  const baseSetup = useActiveDrySetup(bike);

  const context = { bike, profile, charts, limits, baseSetup };
  const sources = listStartSources({
    ...context,
    aiValues: aiSuggestion.values,
  });
  const form = useGuideForm({
    bike,
    requiredFieldNames: ['forkPsi', 'shockPsi'],
    buildDraft: entries => ({
      name: t('guide.summary.defaultName', { date: formatDate(new Date()) }),
      ...buildGuideDraft({ ...context, sources }, entries),
    }),
  });

  async function saveSetup() {
    await saveGuidedSetup(dataStore, {
      bikeId: bike.id,
      name: form.draft.name.trim(),
      values: form.draft,
      clickTotals: pick(form.entries.values, CLICK_TOTAL_FIELDS),
    });
    showToast(t('guide.summary.saved'));
  }

  const pager = useGuidePager({
    pages: listGuidePages(bike),
    hasEntries: form.hasEntries,
    onSave: saveSetup,
    onSaved: () => navigation.popTo('BikeDetail', { bikeId: bike.id }),
  });

  switch (pager.page.step) {
    case 'spring':
      return (
        <SpringStep
          form={form}
          pager={pager}
          sources={sources}
          aiSuggestion={aiSuggestion}
        />
      );
    case 'sag':
      return <SagStep key={pager.page.id} form={form} pager={pager} />;
    case 'rebound':
      return <ReboundStep form={form} pager={pager} />;
    case 'tires':
      return <TireStep form={form} pager={pager} />;
    default:
      return <SummaryStep form={form} pager={pager} />;
  }
}
