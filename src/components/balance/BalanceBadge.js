import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ruler from 'lucide-react-native/icons/ruler';
import Scale from 'lucide-react-native/icons/scale';
import { StyleSheet } from 'react-native';

import { useBalance } from '../../data/hooks/balance';
import { t } from '../../i18n';
import { sizes } from '../../theme';
import { Badge } from '../Badge';
import { Touchable } from '../Touchable';
import { getBalanceLabel } from './balanceLabel';
import { useSagCheck } from './useSagCheck';

/** Opens the Balance screen, or the sag step while a sag is missing. A hardtail has no badge. */
export function BalanceBadge({ bike, setup }) {
  const navigation = useNavigation();
  const openSagCheck = useSagCheck(bike);
  const balance = useBalance(bike, setup);
  const isUnmeasured = balance.status === 'unmeasured';

  function handlePress() {
    if (isUnmeasured) {
      openSagCheck(balance.unmeasuredPositions);
    } else {
      navigation.navigate('Balance', { bikeId: bike.id });
    }
  }

  if (balance.status === 'hardtail') {
    return null;
  }

  const { label, tone } = getBalanceLabel(balance);
  return (
    <Touchable
      aria-label={t('balance.badgeLabel', { status: label })}
      onPress={handlePress}
      style={styles.target}
    >
      <Badge
        label={label}
        tone={tone}
        icon={isUnmeasured ? Ruler : Scale}
        trailingIcon={ChevronRight}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
