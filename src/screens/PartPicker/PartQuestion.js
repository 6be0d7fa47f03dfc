import compact from 'lodash/compact';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { StyleSheet, View } from 'react-native';

import { LocationHint } from '../../components/factory/LocationHint';
import { usePartPicker } from '../../components/factory/usePartPicker';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { getPartNoun } from '../../i18n/formatChart';
import { spacing } from '../../theme';
import { QuestionOptions } from './QuestionOptions';

function describeContext({ position, year }, question, answers) {
  return question.name === 'year' && year
    ? t('factory.picker.bikeYear', { year, part: getPartNoun(position) })
    : joinDetails(...Object.values(answers));
}

export function PartQuestion({ request, model, answers, question }) {
  const picker = usePartPicker(request);
  const context = describeContext(request, question, answers);

  function continueWithoutChart() {
    if (picker.acceptsText) {
      const { variant, damper, year } = answers;
      picker.pickText(compact([model.name, variant, damper, year]).join(' '));
    } else {
      picker.cancelPick();
    }
  }

  return (
    <Screen header={<ScreenHeader title={model.name} />}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t(`factory.picker.questions.${question.name}`)}
        </Text>
        {context ? <Text color="textMuted">{context}</Text> : null}
      </View>
      <LocationHint position={request.position} questionName={question.name} />
      <QuestionOptions
        question={question}
        charts={model.charts}
        onAnswer={option =>
          picker.narrowModel(model, { ...answers, [question.name]: option })
        }
      />
      <ListCard>
        <ListRow
          icon={CircleQuestionMark}
          tone="neutral"
          title={t('factory.picker.notListed')}
          subtitle={t('factory.picker.notListedHint')}
          onPress={continueWithoutChart}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.tight, margin: spacing.tight },
});
