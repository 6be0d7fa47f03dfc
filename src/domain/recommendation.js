import { planBracketing } from './bracketing';
import { calculateSagPercent, getSagBand, getSagStatus } from './sag';
import { getFieldName, getFieldValue, getSpringType } from './setupFields';
import { getProposalRange } from './setupLimits';
import { choosePositionToTune, listRemedies, RATING_FIELDS } from './symptoms';

function canAddSpacer({ bike, setup, limits, style }, position) {
  const sagPercent = calculateSagPercent(setup, bike, position);
  const { max } = getProposalRange(
    getFieldName(position, 'tokens'),
    setup,
    limits,
  );
  return (
    sagPercent !== null &&
    getSagStatus(sagPercent, getSagBand(style, position)) === 'inRange' &&
    (getFieldValue(setup, position, 'tokens') ?? 0) < max
  );
}

/**
 * Answers feedback that is given outside a run, as `{kind, remedy?, plan?, isSpacerSuggested?}`:
 * - none: there is nothing to change
 * - trial: `plan` starts a bracketing run
 * - spring: the remedy is air pressure, but the spring is a coil
 * - atLimit: the limits leave no value to try
 * - missingValue: the setup has no value for any remedy
 * @param {{frontRating: number, rearRating: number, tags: string[]}} feedback
 * @param {{bike: object, setup: object, limits: object, style: string}} context
 */
export function getRecommendation(feedback, context) {
  const { bike, setup, limits } = context;
  const position = choosePositionToTune(feedback);
  const remedies = position
    ? listRemedies(bike, position).filter(({ tag }) =>
        feedback.tags.includes(tag),
      )
    : [];
  if (remedies.length === 0) {
    return { kind: 'none' };
  }

  const needsOtherSpring = ({ parameter }) =>
    parameter === 'psi' && getSpringType(bike, position) === 'coil';
  const remedy = remedies.find(
    candidate =>
      needsOtherSpring(candidate) || setup[candidate.fieldName] !== null,
  );
  if (!remedy) {
    // Many dampers have no compression dial, so that is not the value to ask for.
    return {
      kind: 'missingValue',
      remedy: remedies.find(({ parameter }) => parameter !== 'lsc'),
    };
  }
  if (needsOtherSpring(remedy)) {
    return { kind: 'spring', remedy };
  }

  const value = setup[remedy.fieldName];
  const results = [{ value, rating: feedback[RATING_FIELDS[position]] }];
  const plan = planBracketing({ remedy, setup, limits, results });
  const isBelowMinimum = value < (remedy.minValue ?? -Infinity);
  return {
    kind: plan.isSettled || isBelowMinimum ? 'atLimit' : 'trial',
    remedy,
    plan,
    isSpacerSuggested:
      remedy.tag === 'bottomsOut' && canAddSpacer(context, position),
  };
}
