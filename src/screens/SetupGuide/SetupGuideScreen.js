import { useActiveSetup } from '../../data/hooks/records';
import { listPositions } from '../../domain/setupFields';
import { withBike } from '../../navigation/withBike';
import { FullGuide } from './FullGuide';
import { SagCheck } from './SagCheck';

/** With `step: 'sag'`, it only measures the active setup's sag: of `position`, or of both ends. */
function SetupGuide({ bike, route }) {
  const setup = useActiveSetup(bike);
  const { step, position } = route.params;
  const positions = listPositions(bike);

  if (step !== 'sag' || !setup) {
    return <FullGuide bike={bike} />;
  }
  return (
    <SagCheck
      bike={bike}
      setup={setup}
      positions={positions.includes(position) ? [position] : positions}
    />
  );
}

export const SetupGuideScreen = withBike(SetupGuide);
