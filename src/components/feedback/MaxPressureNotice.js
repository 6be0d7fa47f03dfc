import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';

import { useSetupLimits } from '../../data/hooks/catalog';
import { useUnits } from '../../data/hooks/records';
import { getFieldName, getSpringType } from '../../domain/setupFields';
import { getPartLimit, getProposalRange } from '../../domain/setupLimits';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { Notice } from '../Notice';

/** Asks for an air spring's maximum pressure while it is unknown. */
export function MaxPressureNotice({ bike, position }) {
  const navigation = useNavigation();
  const limits = useSetupLimits(bike);
  const unit = useUnits().suspensionPressure;
  const fieldName = getFieldName(position, 'psi');

  if (
    getSpringType(bike, position) !== 'air' ||
    getPartLimit(fieldName, limits) !== null
  ) {
    return null;
  }

  const { max } = getProposalRange(fieldName, {}, limits);
  return (
    <Notice
      icon={Gauge}
      title={t(`feedback.maxPressure.${position}`)}
      message={t('feedback.maxPressure.message', {
        pressure: formatMeasurement(max, unit),
      })}
      actions={[
        {
          label: t('feedback.maxPressure.action'),
          onPress: () => navigation.navigate('BikeForm', { bikeId: bike.id }),
        },
      ]}
    />
  );
}
