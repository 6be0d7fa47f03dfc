import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';

import { HeroCard } from '../../components/Card';
import { BikeScene } from '../../components/drawings/BikeScene';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { KeyFigures } from '../../components/setup/KeyFigures';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

function SetupHero({ bike, setup }) {
  return (
    <HeroCard>
      <BikeScene bike={bike} condition={setup.condition} height={190} />
      <Text variant="subheading">{setup.name}</Text>
      <KeyFigures bike={bike} setup={setup} />
    </HeroCard>
  );
}

/** Says why there is no recommendation: a rating or a symptom is missing, or no `position` needs tuning. */
export function NoRecommendation({ bike, setup, isRated, position }) {
  const navigation = useNavigation();

  if (position) {
    return (
      <Notice
        icon={Info}
        tone="neutral"
        title={t('feedback.advice.noSymptom.title')}
        message={t('feedback.advice.noSymptom.message')}
      />
    );
  }

  return isRated ? (
    <>
      <Notice
        icon={CircleCheck}
        tone="success"
        title={t('feedback.advice.perfect.title')}
        message={t('feedback.advice.perfect.message')}
      />
      <SetupHero bike={bike} setup={setup} />
    </>
  ) : (
    <>
      <SetupHero bike={bike} setup={setup} />
      <ListCard>
        <ListRow
          icon={BookOpen}
          title={t('feedback.advice.intro.title')}
          subtitle={t('feedback.advice.intro.message')}
          onPress={() =>
            navigation.navigate('Article', { articleId: 'tune-by-bracketing' })
          }
        />
      </ListCard>
    </>
  );
}
