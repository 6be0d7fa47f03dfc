import { StyleSheet } from 'react-native';

import { useRecords } from '../data/hooks/records';
import { t } from '../i18n';
import { describeBike } from '../i18n/format';
import { BikeTile } from './drawings/BikeTile';
import { OptionSheet } from './form/OptionSheet';

/** Asks "Which bike?" for rides. `onChange` gets a bike's id, or null for "Not in my garage". */
export function BikeSheet({ hasNoBikeOption = false, ...sheetProps }) {
  const bikeOptions = useRecords('bike').map(bike => ({
    value: bike.id,
    title: bike.name,
    subtitle: describeBike(bike),
    leading: <BikeTile bike={bike} style={styles.tile} />,
  }));
  const noBikeOption = { value: null, title: t('strava.gears.notInGarage') };

  return (
    <OptionSheet
      title={t('strava.whichBike')}
      options={hasNoBikeOption ? [...bikeOptions, noBikeOption] : bikeOptions}
      {...sheetProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: { width: 72, height: 50 },
});
