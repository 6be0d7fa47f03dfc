import MoveDiagonal from 'lucide-react-native/icons/move-diagonal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Weight from 'lucide-react-native/icons/weight';

import { HeroCard } from '../../components/Card';
import { BikeScene } from '../../components/drawings/BikeScene';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useProfile, useUnits } from '../../data/hooks/records';
import {
  getFieldValue,
  getTravelMm,
  listPositions,
} from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatMeasurement, joinDetails } from '../../i18n/format';

const POSITION_ICONS = { fork: MoveVertical, shock: MoveDiagonal };

function describePartInputs(bike, position, lengthUnit) {
  const travelMm = getTravelMm(bike, position);
  return joinDetails(
    travelMm &&
      t(`ai.inputs.${position}`, {
        length: formatMeasurement(travelMm, lengthUnit),
      }),
    getFieldValue(bike, position, 'chartId')
      ? t('ai.inputs.limitsAndChart')
      : t('ai.inputs.limits'),
  );
}

/**
 * Shows all that the request contains.
 * @param {{bike: object, stage: 'consent' | 'waiting'}} props
 */
export function AiRequest({ bike, stage }) {
  const { riderWeightKg, gearWeightKg, style } = useProfile();
  const units = useUnits();

  return (
    <>
      <HeroCard aria-live="polite">
        <BikeScene bike={bike} height={200} />
        <Text role="heading" variant="heading">
          {t(`ai.${stage}.title`)}
        </Text>
        <Text color="textMuted">{t(`ai.${stage}.message`)}</Text>
      </HeroCard>
      <SectionLabel label={t(`ai.${stage}.inputs`)} />
      <ListCard>
        <ListRow
          icon={Weight}
          title={t('ai.inputs.weight', {
            rider: formatMeasurement(riderWeightKg, units.weight),
            gear: formatMeasurement(gearWeightKg, units.weight),
          })}
          subtitle={joinDetails(
            t('ai.inputs.style', { style: t(`setup.styles.${style}`) }),
            t(`setup.bikeTypes.${bike.type}`),
          )}
        />
        {listPositions(bike).map(position => (
          <ListRow
            key={position}
            icon={POSITION_ICONS[position]}
            title={
              getFieldValue(bike, position, 'model') ||
              t(`setup.positions.${position}`)
            }
            subtitle={describePartInputs(bike, position, units.length)}
          />
        ))}
      </ListCard>
    </>
  );
}
