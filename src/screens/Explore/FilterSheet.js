import range from 'lodash/range';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/form/ChipGroup';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Sheet } from '../../components/overlays/Sheet';
import { TextButton } from '../../components/TextButton';
import { useRecords, useUnits } from '../../data/hooks/records';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { t } from '../../i18n';
import { formatValue } from '../../i18n/format';

const TRAVEL_STEP_MM = 10;

function listTypeOptions() {
  return [
    { value: null, label: t('explore.filters.anyType') },
    ...getFieldConstraints('bike', 'type').options.map(type => ({
      value: type,
      label: t(`setup.bikeTypes.${type}`),
    })),
  ];
}

function listTravelOptions(lengthUnit) {
  const { min, max } = getFieldConstraints('bike', 'forkTravelMm');
  return [
    { value: null, label: t('explore.filters.anyTravel') },
    ...range(min, max + 1, TRAVEL_STEP_MM).map(travelMm => ({
      value: travelMm,
      label: formatValue(travelMm, lengthUnit),
    })),
  ];
}

function listRankingOptions(bikes) {
  return [
    { value: null, label: t('explore.filters.newest') },
    ...bikes.map(({ id, name }) => ({
      value: id,
      label: t('explore.like', { name }),
    })),
  ];
}

/** Each choice applies at once, so the results are ready when the sheet closes. */
export function FilterSheet({ filters, onClose }) {
  const bikes = useRecords('bike');
  const lengthUnit = useUnits().length;
  const isLargeText = useIsLargeText();

  function handleRankingChange(rankingBikeId) {
    filters.update({ rankingBikeId, isRankedByBike: rankingBikeId !== null });
  }

  return (
    <Sheet
      title={t('explore.filters.title')}
      accessory={
        <TextButton
          label={t('explore.filters.reset')}
          onPress={filters.reset}
        />
      }
      onClose={onClose}
    >
      <ChoiceField
        label={t('explore.filters.type')}
        options={listTypeOptions()}
        value={filters.type}
        onChange={type => filters.update({ type })}
      />
      <ChipGroup
        isGrid={!isLargeText}
        label={t('explore.filters.travel', { unit: lengthUnit.symbol })}
        options={listTravelOptions(lengthUnit)}
        value={filters.travelMm}
        onChange={travelMm => filters.update({ travelMm })}
      />
      {filters.rankingBike ? (
        <ChipGroup
          label={t('explore.filters.order')}
          options={listRankingOptions(bikes)}
          value={filters.searchParams.likeBikeId}
          onChange={handleRankingChange}
        />
      ) : null}
      <Button label={t('explore.filters.apply')} onPress={onClose} />
    </Sheet>
  );
}
