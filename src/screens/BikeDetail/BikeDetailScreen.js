import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SetupValues } from '../../components/setup/SetupValues';
import { useActiveSetup } from '../../data/hooks/records';
import { withBike } from '../../navigation/withBike';

function BikeDetail({ bike }) {
  const setup = useActiveSetup(bike);
  return (
    <Screen header={<ScreenHeader title={bike.name} />}>
      <Card>{setup ? <SetupValues bike={bike} setup={setup} /> : null}</Card>
    </Screen>
  );
}

export const BikeDetailScreen = withBike(BikeDetail);
