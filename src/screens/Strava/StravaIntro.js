import Eye from 'lucide-react-native/icons/eye';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';

import { HeroCard } from '../../components/Card';
import { BikeScene } from '../../components/drawings/BikeScene';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

const BENEFIT_ICONS = { history: History, privacy: Lock, readOnly: Eye };

export function StravaIntro() {
  return (
    <>
      <HeroCard>
        <BikeScene height={200} />
        <Text role="heading" variant="title">
          {t('strava.intro.title')}
        </Text>
        <Text color="textMuted">{t('strava.intro.message')}</Text>
      </HeroCard>
      <ListCard>
        {Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`strava.intro.${name}.title`)}
            subtitle={t(`strava.intro.${name}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
}
