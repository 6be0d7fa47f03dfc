import { useNavigation } from '@react-navigation/native';
import CircleOff from 'lucide-react-native/icons/circle-off';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Factory from 'lucide-react-native/icons/factory';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Ruler from 'lucide-react-native/icons/ruler';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { t } from '../../i18n';
import { AiLayout } from './AiLayout';
import { UnknownMaximums } from './UnknownMaximums';

const FAILURES = {
  unreliable: { icon: ShieldAlert, canRetry: true },
  offline: { icon: CloudOff, canRetry: true },
  unavailable: { icon: CircleOff, canRetry: false },
  quotaReached: { icon: Hourglass, canRetry: false },
};

export function AiFailure({ bike, status, onRetry }) {
  const navigation = useNavigation();
  const { icon, canRetry } = FAILURES[status];

  // popTo returns to the screen if the rider came from it, and replaces this one otherwise.
  const openAlternative = routeName =>
    navigation.popTo(routeName, { bikeId: bike.id });

  return (
    <AiLayout>
      <EmptyState
        icon={icon}
        title={t(`ai.failures.${status}.title`)}
        message={t(`ai.failures.${status}.message`)}
      >
        {canRetry ? (
          <Button
            variant="secondary"
            label={t('common.retry')}
            onPress={onRetry}
          />
        ) : null}
      </EmptyState>
      {status === 'unreliable' ? <UnknownMaximums bike={bike} /> : null}
      <SectionLabel label={t('ai.alternatives.label')} />
      <ListCard>
        <ListRow
          icon={Factory}
          title={t('ai.alternatives.factory')}
          subtitle={t('ai.alternatives.factoryHint')}
          onPress={() => openAlternative('FactorySettings')}
        />
        <ListRow
          icon={Ruler}
          title={t('ai.alternatives.guide')}
          subtitle={t('ai.alternatives.guideHint')}
          onPress={() => openAlternative('SetupGuide')}
        />
      </ListCard>
    </AiLayout>
  );
}
