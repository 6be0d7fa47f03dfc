import { DeletedRecordScreen } from '../components/DeletedRecordScreen';
import { useRecord } from '../data/hooks/records';

/** Gives a screen the live `bike` of its `bikeId` route parameter. */
export function withBike(Component) {
  return function BikeScreen(props) {
    const bike = useRecord('bike', props.route.params.bikeId);
    return bike ? (
      <Component bike={bike} {...props} />
    ) : (
      <DeletedRecordScreen />
    );
  };
}
