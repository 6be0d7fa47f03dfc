import { withBike } from '../../navigation/withBike';
import { BikeForm } from './BikeForm';

const ExistingBikeForm = withBike(BikeForm);

export function BikeFormScreen(props) {
  return props.route.params?.bikeId ? (
    <ExistingBikeForm {...props} />
  ) : (
    <BikeForm bike={null} {...props} />
  );
}
