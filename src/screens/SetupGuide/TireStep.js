import { TireDiagram } from '../../components/drawings/TireDiagram';
import { StepperRow } from '../../components/form/StepperRow';
import { ListCard } from '../../components/List';
import { StepperRowIcon } from '../../components/setup/StepperRowIcon';
import { TirePressureTerms } from '../../components/tires/TirePressureTerms';
import { useProfile, useUnits } from '../../data/hooks/records';
import { calculateTirePressures } from '../../domain/tirePressure';
import { t } from '../../i18n';
import { formatMeasurement } from '../../i18n/format';
import { GuideLayout } from './GuideLayout';

export function TireStep({ form, pager }) {
  const units = useUnits();
  const pressures = calculateTirePressures(useProfile(), form.bike);
  const fieldNames = Object.keys(pressures);

  return (
    <GuideLayout
      pager={pager}
      heading={t('guide.tires.heading')}
      introduction={t('guide.tires.introduction')}
      action={{ onPress: form.handleSubmit(fieldNames, pager.goForward) }}
    >
      <TireDiagram />
      <ListCard>
        {fieldNames.map(name => (
          <StepperRow
            key={name}
            label={t(`setup.fields.${name}`)}
            hint={t('guide.tires.calculated', {
              value: formatMeasurement(pressures[name], units.tirePressure),
            })}
            leading={<StepperRowIcon fieldName={name} />}
            {...form.getStepperProps(name)}
          />
        ))}
      </ListCard>
      <TirePressureTerms bike={form.bike} />
    </GuideLayout>
  );
}
