import { UNITS } from '../../domain/units';
import { t } from '../../i18n';
import { BikeValueForm } from './BikeValueForm';

/** Asks for the shock's stroke, which the bike form leaves optional and a sag percentage needs. */
export function StrokeForm({ bike }) {
  return (
    <BikeValueForm
      bike={bike}
      fieldName="shockStrokeMm"
      unit={UNITS.mm}
      label={t('bikeForm.shock.travel')}
      hint={t('guide.stroke.hint')}
      submitLabel={t('guide.stroke.save')}
    />
  );
}
