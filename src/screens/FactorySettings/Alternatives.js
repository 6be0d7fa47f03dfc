import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { getSpringType } from '../../domain/setupFields';
import { t } from '../../i18n';

/** The ways forward when the maker has no suggestion. */
export function Alternatives({
  bike,
  position,
  offersAi = true,
  onOpenCatalog,
}) {
  const navigation = useNavigation();

  return (
    <ListCard>
      {offersAi ? (
        <ListRow
          icon={Sparkles}
          title={t('factory.alternatives.ai')}
          subtitle={t('factory.alternatives.aiHint')}
          onPress={() =>
            navigation.navigate('AiSuggestion', { bikeId: bike.id })
          }
        />
      ) : null}
      {onOpenCatalog ? (
        <ListRow
          icon={Search}
          title={t('factory.alternatives.catalog')}
          subtitle={t('factory.alternatives.catalogHint')}
          onPress={onOpenCatalog}
        />
      ) : null}
      <ListRow
        icon={Ruler}
        title={t('factory.alternatives.guide')}
        subtitle={t(
          `factory.alternatives.guideHint.${getSpringType(bike, position)}`,
        )}
        onPress={() => navigation.navigate('SetupGuide', { bikeId: bike.id })}
      />
    </ListCard>
  );
}
