import { useNavigation } from '@react-navigation/native';
import difference from 'lodash/difference';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastProvider';
import { createActiveSetup } from '../../data/actions/setups';
import { useActiveDrySetup, useProfile } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import {
  buildSuggestedSetupValues,
  compareWithSuggestion,
} from '../../domain/suggestedSetup';
import { calculateTirePressures } from '../../domain/tirePressure';
import { useAction } from '../../hooks/useAction';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { t } from '../../i18n';
import { AiLayout } from './AiLayout';
import { ComparisonCard } from './ComparisonCard';
import { SuggestionHero } from './SuggestionHero';
import { UnknownMaximums } from './UnknownMaximums';

export function AiResult({ bike, values }) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const showToast = useToast();
  const confirmPressures = usePressureConfirmation(bike);
  const profile = useProfile();
  const baseSetup = useActiveDrySetup(bike);
  const [skippedFields, setSkippedFields] = useState([]);

  const comparison = compareWithSuggestion(baseSetup, values);
  const changedFields = comparison.changes.map(change => change.field);
  const hasChanges = changedFields.length > 0;
  const checkedFields = difference(changedFields, skippedFields);

  const [applySuggestion] = useAction(async () => {
    const setupValues = buildSuggestedSetupValues({
      baseSetup,
      suggestedValues: values,
      skippedFields,
      tirePressures: calculateTirePressures(profile, bike),
    });
    if (!(await confirmPressures(setupValues))) {
      return;
    }
    await createActiveSetup(dataStore, {
      bikeId: bike.id,
      name: t('ai.result.setupName'),
      source: 'ai',
      values: setupValues,
    });
    showToast(t('ai.result.saved'));
    navigation.popTo('BikeDetail', { bikeId: bike.id });
  });

  return (
    <AiLayout
      footer={
        hasChanges ? (
          <Button
            label={t('ai.result.apply')}
            isDisabled={checkedFields.length === 0}
            onPress={applySuggestion}
          />
        ) : (
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        )
      }
    >
      <SuggestionHero bike={bike} values={values} />
      {hasChanges ? (
        <ComparisonCard
          values={values}
          comparison={comparison}
          checkedFields={checkedFields}
          onCheckedFieldsChange={fields =>
            setSkippedFields(difference(changedFields, fields))
          }
        />
      ) : (
        <Notice
          icon={CircleCheck}
          tone="success"
          title={t('ai.result.allMatching')}
        />
      )}
      <Notice
        icon={Info}
        tone="neutral"
        title={t('ai.result.disclaimerTitle')}
        message={t('ai.result.disclaimer')}
      />
      <UnknownMaximums bike={bike} />
    </AiLayout>
  );
}
