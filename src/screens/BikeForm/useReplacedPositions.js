import { useState } from 'react';

import { useContent } from '../../data/hooks/content';
import { listReplacedPositions } from '../../domain/bikeParts';

/**
 * Returns the positions where `draft` has another part than `bike` had when the
 * form opened, and `setIsReplaced(position, isReplaced)` for the rider's answer.
 */
export function useReplacedPositions({ bike, draft, initialValues }) {
  const { items: factoryCharts } = useContent('factoryCharts');
  const [answers, setAnswers] = useState({});

  const replacedPositions = bike
    ? listReplacedPositions({
        oldBike: initialValues,
        newBike: draft,
        answers,
        factoryCharts: factoryCharts ?? [],
      })
    : [];

  function setIsReplaced(position, isReplaced) {
    setAnswers({ ...answers, [position]: isReplaced });
  }

  return { replacedPositions, setIsReplaced };
}
