import { listPositions } from '../../domain/setupFields';

export const STEPS = ['spring', 'sag', 'rebound', 'tires'];

// A page is `{id, step, position?}`. The sag step has one for each position.

export function listSagPages(positions) {
  return positions.map(position => ({
    id: `${position}Sag`,
    step: 'sag',
    position,
  }));
}

export function listGuidePages(bike) {
  return [...STEPS, 'summary'].flatMap(step =>
    step === 'sag' ? listSagPages(listPositions(bike)) : { id: step, step },
  );
}
