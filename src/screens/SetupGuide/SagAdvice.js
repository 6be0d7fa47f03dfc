import { View } from 'react-native';

import { SagHintRow } from '../../components/balance/SagHintRow';
import { ListCard } from '../../components/List';
import { MaxPressureNotice } from '../../components/setup/MaxPressureNotice';
import { needsCorrection } from '../../domain/sagAssessment';

/** What to do about a sag outside its band. `children` are the other ways to go on. */
export function SagAdvice({ bike, assessment, children }) {
  const needsChange = needsCorrection(assessment);

  return (
    <>
      <View aria-live="polite">
        <ListCard>
          <SagHintRow assessment={assessment} needsChange={needsChange} />
          {children}
        </ListCard>
      </View>
      {needsChange && assessment.reachedMaxPsi !== null ? (
        <MaxPressureNotice bike={bike} position={assessment.position} />
      ) : null}
    </>
  );
}
