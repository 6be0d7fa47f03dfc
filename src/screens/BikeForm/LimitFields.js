import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';

import { FormNumberField } from '../../components/form/formFields';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { useBikeCharts } from '../../data/hooks/catalog';
import { useUnits } from '../../data/hooks/records';
import { RIDER_LIMIT_PARAMETERS } from '../../domain/bikeParts';
import {
  getFieldName,
  getFieldValue,
  getSpringType,
  listPositions,
} from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatValue } from '../../i18n/format';
import { getInputProps } from './formValues';

function hasLimits(bike) {
  return listPositions(bike).some(position =>
    RIDER_LIMIT_PARAMETERS.some(
      parameter => getFieldValue(bike, position, parameter) !== null,
    ),
  );
}

function LimitField({ form, position, parameter, chartLimit }) {
  const units = useUnits();
  const isPressure = parameter === 'maxPsi';
  const unit = isPressure ? units.suspensionPressure : units.clicks;

  return (
    <FormNumberField
      {...getInputProps(form, getFieldName(position, parameter))}
      unit={unit}
      label={t(`bikeForm.${position}.${parameter}`)}
      hint={t(
        isPressure
          ? `bikeForm.${position}.maxPsiHint`
          : 'bikeForm.limits.clicksHint',
      )}
      placeholder={
        chartLimit
          ? t('bikeForm.limits.fromChart', {
              value: formatValue(chartLimit, unit),
            })
          : t('common.optional')
      }
    />
  );
}

/** The rider's own limits, out of sight until the bike has one or the rider asks. */
export function LimitFields({ form, draft }) {
  const charts = useBikeCharts(draft);
  const [isExpanded, setIsExpanded] = useState(() => hasLimits(draft));

  function renderPosition(position) {
    const parameters = RIDER_LIMIT_PARAMETERS.filter(
      parameter =>
        parameter !== 'maxPsi' || getSpringType(draft, position) === 'air',
    );
    return (
      <ListCard key={position}>
        {parameters.map(parameter => (
          <LimitField
            key={parameter}
            form={form}
            position={position}
            parameter={parameter}
            chartLimit={charts[position]?.[parameter]}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <>
      <SectionLabel label={t('bikeForm.limits.title')} />
      {isExpanded ? (
        listPositions(draft).map(renderPosition)
      ) : (
        <ListCard>
          <ListRow
            icon={Gauge}
            title={t('bikeForm.limits.open')}
            subtitle={t('bikeForm.limits.summary')}
            onPress={() => setIsExpanded(true)}
          />
        </ListCard>
      )}
    </>
  );
}
