import uniq from 'lodash/uniq';
import Gauge from 'lucide-react-native/icons/gauge';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';

import { useUnits } from '../../data/hooks/records';
import { t } from '../../i18n';
import { describeAdjustment } from '../../i18n/describeAdjustment';
import { formatMeasurement } from '../../i18n/format';
import { ListRow } from '../ListRow';
import { ValueChange } from '../setup/ValueChange';

function describeMakerRange({ position, band, makerBand }) {
  return {
    icon: Info,
    tone: 'accent',
    title: t('balance.hints.makerRange.title', { position }),
    subtitle: t('balance.hints.makerRange.message', {
      band,
      makerRange: uniq([makerBand.min, makerBand.max]).join('–'),
    }),
  };
}

function describeCoilChange({ position, direction, correction }, units) {
  const springAdvice = correction
    ? t(`balance.hints.coil.${direction}Rate`, {
        rate: formatMeasurement(correction.newValue, units.springRate),
      })
    : t(`balance.hints.coil.${direction}Spring`);
  return {
    icon: Wrench,
    title: t(`balance.hints.coil.${direction}`, { position }),
    subtitle: `${t('balance.hints.coil.preload')} ${springAdvice}`,
  };
}

function describeAirChange(assessment, units) {
  const { position, direction, correction, reachedMaxPsi } = assessment;
  const title = t(`balance.hints.air.${direction}`, { position });
  if (correction) {
    return {
      title,
      subtitle: t('balance.hints.air.correction', {
        instruction: describeAdjustment(correction, units),
      }),
      change: correction,
    };
  }
  if (direction === 'firmer' && reachedMaxPsi !== null) {
    return {
      icon: TriangleAlert,
      title: t('balance.hints.air.atMaximumTitle', {
        position,
        maximum: formatMeasurement(reachedMaxPsi, units.suspensionPressure),
      }),
      subtitle: t('balance.hints.air.atMaximum'),
    };
  }
  return { title, subtitle: t('balance.hints.air.smallSteps') };
}

/** Says how to correct an `assessment` from `assessSag` or, without `needsChange`, why it can stay. */
export function SagHintRow({ assessment, needsChange }) {
  const units = useUnits();
  const describeChange = assessment.isCoil
    ? describeCoilChange
    : describeAirChange;
  const { change, ...rowProps } = needsChange
    ? describeChange(assessment, units)
    : describeMakerRange(assessment);

  return (
    <ListRow
      icon={Gauge}
      tone="warning"
      trailing={change ? <ValueChange change={change} /> : null}
      {...rowProps}
    />
  );
}
