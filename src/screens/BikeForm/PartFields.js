import Search from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { usePartPicker } from '../../components/factory/usePartPicker';
import { FormTextField } from '../../components/form/formFields';
import { PickerField } from '../../components/form/PickerField';
import { ListCard } from '../../components/List';
import { Notice } from '../../components/Notice';
import { SectionLabel } from '../../components/SectionLabel';
import { useFactoryChart } from '../../data/hooks/catalog';
import { coversTravel } from '../../domain/chartCoverage';
import {
  getFieldName,
  getFieldValue,
  getSpringType,
  getTravelFieldName,
} from '../../domain/setupFields';
import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';
import { formatChartTravels, formatChartYears } from '../../i18n/formatChart';
import { getInputProps, getValidNumber } from './formValues';
import { PartReplacement } from './PartReplacement';
import { SpringTypeField } from './SpringTypeField';
import { TravelField } from './TravelField';

export function PartFields({ form, draft, position, ...replacementProps }) {
  const springType = getSpringType(draft, position);
  const model = getFieldValue(draft, position, 'model');
  const travelMm = getValidNumber(draft, getTravelFieldName(position));
  const chart = useFactoryChart(getFieldValue(draft, position, 'chartId'));
  const picker = usePartPicker({
    position,
    travelMm,
    year: getValidNumber(draft, 'year'),
    text: chart ? '' : model,
  });

  const isTravelUncovered =
    springType === 'air' && chart && !coversTravel(chart, travelMm);

  return (
    <>
      <SectionLabel label={t(`setup.positions.${position}`)} />
      <ListCard>
        <SpringTypeField form={form} draft={draft} position={position} />
        {springType === 'air' ? (
          <PickerField
            icon={Search}
            isEmpty={!model}
            label={t(`bikeForm.${position}.model`)}
            valueText={
              joinDetails(model, chart && formatChartYears(chart)) ||
              t(`bikeForm.${position}.choose`)
            }
            onPress={picker.openSearch}
          />
        ) : null}
        {springType === 'coil' ? (
          <FormTextField
            {...getInputProps(form, getFieldName(position, 'model'))}
            nextName={getTravelFieldName(position)}
            label={t(`bikeForm.${position}.model`)}
            placeholder={t('common.optional')}
            autoCapitalize="words"
            autoCorrect={false}
          />
        ) : null}
        {springType === 'none' ? null : (
          <TravelField form={form} draft={draft} position={position} />
        )}
      </ListCard>
      {isTravelUncovered ? (
        <Notice
          icon={TriangleAlert}
          tone="warning"
          title={t('bikeForm.uncoveredTravel.title', {
            travels: formatChartTravels(chart),
          })}
          message={t('bikeForm.uncoveredTravel.message')}
          actions={[
            {
              label: t('bikeForm.uncoveredTravel.action'),
              onPress: picker.openSearch,
            },
          ]}
        />
      ) : null}
      <PartReplacement
        form={form}
        draft={draft}
        position={position}
        {...replacementProps}
      />
    </>
  );
}
