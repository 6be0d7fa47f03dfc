import { SpringRateDiagram } from '../../components/drawings/coilDiagrams';
import { PumpDiagram } from '../../components/drawings/PumpDiagram';
import { MaxPressureNotice } from '../../components/setup/MaxPressureNotice';
import { listSpringFields } from '../../domain/guideDraft';
import { listStartOptions } from '../../domain/guideStart';
import { useAction } from '../../hooks/useAction';
import { usePressureConfirmation } from '../../hooks/usePressureConfirmation';
import { t } from '../../i18n';
import { AiStartCard } from './AiStartCard';
import { GuideLayout } from './GuideLayout';
import { SpringCard } from './SpringCard';

export function SpringStep({ form, pager, sources, aiSuggestion }) {
  const { bike, draft } = form;
  const confirmPressures = usePressureConfirmation(bike);
  const fields = listSpringFields(bike).filter(
    ({ name, parameter }) =>
      parameter !== 'secondaryPsi' ||
      listStartOptions(sources, name).length > 0,
  );
  const fieldNames = fields.map(field => field.name);
  const airFields = fields.filter(field => field.parameter === 'psi');
  const hasAir = airFields.length > 0;
  const springType = hasAir ? 'air' : 'coil';

  const [submit] = useAction(
    form.handleSubmit(fieldNames, async () => {
      if (await confirmPressures(draft)) {
        // These are on the bike now, so a late chart or AI answer must not replace them.
        fieldNames.forEach(name => form.setValue(name, draft[name]));
        pager.goForward();
      }
    }),
  );

  return (
    <GuideLayout
      pager={pager}
      heading={t(`guide.spring.${springType}.heading`)}
      introduction={t(`guide.spring.${springType}.introduction`)}
      action={{ onPress: submit }}
    >
      {hasAir ? <PumpDiagram /> : <SpringRateDiagram />}
      {fieldNames.map(name => (
        <SpringCard key={name} form={form} fieldName={name} sources={sources} />
      ))}
      {hasAir ? <AiStartCard aiSuggestion={aiSuggestion} /> : null}
      {airFields.map(({ position }) => (
        <MaxPressureNotice key={position} bike={bike} position={position} />
      ))}
    </GuideLayout>
  );
}
