import { useNavigation } from '@react-navigation/native';
import pickBy from 'lodash/pickBy';

import { useToast } from '../../components/overlays/ToastProvider';
import { createBike, updateBike } from '../../data/actions/bikes';
import { useBikeCharts } from '../../data/hooks/catalog';
import { useDataStore } from '../../data/RiderProvider';
import { clearInapplicableFields } from '../../domain/bikeParts';
import {
  getFieldValue,
  getSpringType,
  POSITIONS,
} from '../../domain/setupFields';
import { t } from '../../i18n';
import { trimTextValues } from './formValues';

function getReplacementSetupName(bike, positions) {
  if (positions.length > 1) {
    return t('bikeForm.setupNames.both');
  }
  return getSpringType(bike, positions[0]) === 'none'
    ? t('bikeForm.setupNames.hardtail')
    : t(`bikeForm.${positions[0]}.replaced`);
}

/** Returns `saveBike(values)`, which stores the form's values, calls `onSaved` and leaves the form. */
export function useSaveBike({
  bike,
  draft,
  initialValues,
  replacedPositions,
  onSaved,
}) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const showToast = useToast();
  const charts = useBikeCharts(draft);

  function announceSave() {
    onSaved();
    showToast(t('bikeForm.saved'));
  }

  async function addBike(fields) {
    const bikeId = await createBike(dataStore, fields);
    announceSave();
    navigation.replace('BikeDetail', { bikeId });
  }

  function needsFactorySettings(fields, position) {
    const isUnlinked =
      charts[position] && !getFieldValue(fields, position, 'chartId');
    return (
      getSpringType(fields, position) === 'air' &&
      (isUnlinked || replacedPositions.includes(position))
    );
  }

  async function editBike(fields) {
    // Untouched fields are left out, so that a sync while the form is open is not undone.
    const editedFields = pickBy(
      fields,
      (value, name) => value !== initialValues[name],
    );
    const replacement =
      replacedPositions.length > 0
        ? {
            positions: replacedPositions,
            setupName: getReplacementSetupName(fields, replacedPositions),
          }
        : null;
    await updateBike(dataStore, bike.id, editedFields, replacement);
    announceSave();

    const position = POSITIONS.find(candidate =>
      needsFactorySettings(fields, candidate),
    );
    if (position) {
      navigation.popTo('FactorySettings', { bikeId: bike.id, position });
    } else {
      navigation.goBack();
    }
  }

  return function saveBike(values) {
    const fields = clearInapplicableFields(trimTextValues(values), charts);
    return bike ? editBike(fields) : addBike(fields);
  };
}
