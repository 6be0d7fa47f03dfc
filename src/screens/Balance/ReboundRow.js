import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { DividedList } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { ValueChange } from '../../components/setup/ValueChange';
import { t } from '../../i18n';

/** `rebound` is the comparison from `calculateBalance`. */
export function ReboundRow({ setup, rebound }) {
  const navigation = useNavigation();
  const { forkRebound, shockRebound } = setup;

  function openEditor() {
    navigation.navigate('SetupEditor', {
      bikeId: setup.bikeId,
      setupId: setup.id,
      fieldName: forkRebound === null ? 'forkRebound' : 'shockRebound',
    });
  }

  if (!rebound) {
    return (
      <ListRow
        icon={RotateCw}
        title={t('balance.rebound.missing')}
        subtitle={t('balance.rebound.missingHint')}
        onPress={openEditor}
      />
    );
  }

  const { usesFactoryValues, fasterPosition: position, correction } = rebound;
  const clicks = t(
    `balance.rebound.${usesFactoryValues ? 'clicksAgainstFactory' : 'clicks'}`,
    { forkRebound, shockRebound },
  );

  return position ? (
    <DividedList>
      <ListRow
        icon={RotateCw}
        tone="warning"
        title={t('balance.rebound.slow', { position })}
        subtitle={clicks}
        trailing={correction ? <ValueChange change={correction} /> : null}
      />
      <ListRow
        icon={Info}
        title={t('balance.rebound.curbTestTitle')}
        subtitle={t('balance.rebound.curbTest', { position })}
      />
    </DividedList>
  ) : (
    <ListRow
      icon={Check}
      tone="success"
      title={t('balance.rebound.matches')}
      subtitle={clicks}
    />
  );
}
