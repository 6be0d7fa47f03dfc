import { useNavigation } from '@react-navigation/native';
import Factory from 'lucide-react-native/icons/factory';

import { useActiveSetup, useUnits } from '../../data/hooks/records';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { Notice } from '../Notice';
import { useSuggestionChanges } from './useSuggestionChanges';

function getMessageKey(oldPsi, newPsi) {
  if (newPsi === null) {
    return 'offChart';
  }
  if (oldPsi === null) {
    return 'added';
  }
  return oldPsi === newPsi ? 'details' : 'pressure';
}

function describeChange({ position, oldPsi, newPsi }, unit) {
  return t(`factory.changeNotice.${getMessageKey(oldPsi, newPsi)}`, {
    position: t(`setup.positions.${position}`),
    pressure: formatMeasurement(newPsi, unit),
    oldPressure: formatMeasurement(oldPsi, unit),
  });
}

/** Says once that a new weight, fork or shock has altered the maker's suggestion. */
export function SuggestionChangeNotice({ bike }) {
  const navigation = useNavigation();
  const unit = useUnits().suspensionPressure;
  const activeSetup = useActiveSetup(bike);
  const { changes, markAsSeen } = useSuggestionChanges(bike);

  if (!activeSetup || changes.length === 0) {
    return null;
  }

  function openFactorySettings() {
    navigation.navigate('FactorySettings', {
      bikeId: bike.id,
      position: changes[0].position,
    });
  }

  return (
    <Notice
      icon={Factory}
      title={t('factory.changeNotice.title')}
      message={changes.map(change => describeChange(change, unit)).join(' ')}
      actions={[
        {
          label: t('factory.changeNotice.action'),
          onPress: openFactorySettings,
        },
      ]}
      onDismiss={markAsSeen}
    />
  );
}
