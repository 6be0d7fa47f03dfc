import { FormStepperRow } from '../../components/form/formFields';
import { SwitchRow } from '../../components/form/SwitchRow';
import { ListCard } from '../../components/List';
import { SectionLabel } from '../../components/SectionLabel';
import { UNITS } from '../../domain/units';
import { t } from '../../i18n';
import { getInputProps, setFormValues } from './formValues';

// Tires are sold and stored in inches, whatever the rider's length unit.
const TIRE_WIDTH_UNIT = { ...UNITS.in, factor: 1 };

export function TireFields({ form, draft }) {
  return (
    <>
      <SectionLabel label={t('setup.tires')} />
      <ListCard>
        <FormStepperRow
          {...getInputProps(form, 'frontTireWidthIn')}
          nextName="rearTireWidthIn"
          label={t('bikeForm.frontTire')}
          hint={t('bikeForm.tireHint')}
          unit={TIRE_WIDTH_UNIT}
        />
        <FormStepperRow
          {...getInputProps(form, 'rearTireWidthIn')}
          label={t('bikeForm.rearTire')}
          hint={t('bikeForm.tireHint')}
          unit={TIRE_WIDTH_UNIT}
        />
        <SwitchRow
          title={t('bikeForm.tubeless')}
          value={draft.tubeless}
          onChange={tubeless => setFormValues(form, { tubeless })}
        />
      </ListCard>
    </>
  );
}
