import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { useRecord } from '../../data/hooks/records';
import { ImportedRide } from './ImportedRide';
import { ManualRideForm } from './ManualRideForm';

export function RideScreen({ route }) {
  const { bikeId, rideId } = route.params;
  const ride = useRecord('ride', rideId);

  if (rideId && !ride) {
    return <DeletedRecordScreen />;
  }
  return ride?.source === 'strava' ? (
    <ImportedRide ride={ride} />
  ) : (
    <ManualRideForm ride={ride} bikeId={bikeId} />
  );
}
