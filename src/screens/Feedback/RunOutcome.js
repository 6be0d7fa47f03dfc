import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useUnits } from '../../data/hooks/records';
import { isRuledOut } from '../../domain/bracketing';
import { t } from '../../i18n';
import { BestValueCard } from './BestValueCard';
import { FeedbackLayout } from './FeedbackLayout';
import { createFieldFormatter } from './fieldFormatter';
import { ResultList } from './ResultList';

/** The summary of a run that has just settled or been stopped. */
export function RunOutcome({ outcome, setup, limits }) {
  const navigation = useNavigation();
  const { end, best, results, remedy, oldValue } = outcome;
  const formatter = createFieldFormatter(remedy.fieldName, setup, useUnits());
  const needsProblemGuide = end === 'settled' && isRuledOut(best);

  const footer = needsProblemGuide ? (
    <Button
      label={t('feedback.openGuide')}
      onPress={() =>
        navigation.replace('Article', {
          articleId: remedy.articleId,
          bikeId: setup.bikeId,
        })
      }
    />
  ) : (
    <Button label={t('common.done')} onPress={() => navigation.goBack()} />
  );

  return (
    <FeedbackLayout
      heading={t(`feedback.result.${end}`)}
      subheading={t('feedback.result.savedTo', { name: setup.name })}
      footer={footer}
    >
      {needsProblemGuide ? (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title={t('feedback.result.ruledOutTitle')}
          message={t('feedback.result.ruledOutMessage', {
            rating: best.rating,
          })}
        />
      ) : null}
      <BestValueCard
        label={t('feedback.result.label')}
        fieldName={remedy.fieldName}
        best={best}
        oldValue={oldValue}
        setup={setup}
        limits={limits}
      />
      <ResultList results={results} best={best} formatter={formatter} />
    </FeedbackLayout>
  );
}
