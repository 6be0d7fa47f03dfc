import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';

import { useSagCheck } from '../../components/balance/useSagCheck';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBalance } from '../../data/hooks/balance';
import { useActiveSetup } from '../../data/hooks/records';
import { getSetupValues } from '../../domain/setupFields';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { BalanceResult } from './BalanceResult';

function Balance({ bike }) {
  const setup = useActiveSetup(bike);
  const balance = useBalance(bike, getSetupValues(setup));
  const openSagCheck = useSagCheck(bike);
  const header = <ScreenHeader title={t('balance.title')} />;

  if (balance.assessments) {
    return (
      <BalanceResult
        header={header}
        bike={bike}
        setup={setup}
        balance={balance}
      />
    );
  }

  return (
    <Screen header={header}>
      <EmptyState
        icon={Scale}
        title={t(`balance.${balance.status}.title`)}
        message={t(`balance.${balance.status}.message`)}
      >
        {balance.status === 'unmeasured' ? (
          <Button
            icon={Ruler}
            label={t('balance.statuses.unmeasured')}
            onPress={() => openSagCheck(balance.unmeasuredPositions)}
          />
        ) : null}
      </EmptyState>
    </Screen>
  );
}

export const BalanceScreen = withBike(Balance);
