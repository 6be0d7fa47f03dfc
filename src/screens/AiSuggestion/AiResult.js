import { useNavigation } from '@react-navigation/native';
import difference from 'lodash/difference';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useActiveDrySetup } from '../../data/hooks/records';
import { compareWithSuggestion } from '../../domain/suggestedSetup';
import { t } from '../../i18n';
import { AiLayout } from './AiLayout';
import { ComparisonCard } from './ComparisonCard';
import { SuggestionHero } from './SuggestionHero';
import { UnknownMaximums } from './UnknownMaximums';
import { useApplySuggestion } from './useApplySuggestion';

export function AiResult({ bike, values }) {
  const navigation = useNavigation();
  const baseSetup = useActiveDrySetup(bike);
  const applySuggestion = useApplySuggestion({
    bike,
    baseSetup,
    suggestedValues: values,
  });
  const [skippedFields, setSkippedFields] = useState([]);

  const comparison = compareWithSuggestion(baseSetup, values);
  const changedFields = comparison.changes.map(change => change.field);
  const hasChanges = changedFields.length > 0;
  const checkedFields = difference(changedFields, skippedFields);

  return (
    <AiLayout
      footer={
        hasChanges ? (
          <Button
            label={t('ai.result.apply')}
            isDisabled={checkedFields.length === 0}
            onPress={() => applySuggestion(skippedFields)}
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
