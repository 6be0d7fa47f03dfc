import { useState } from 'react';

import { Footnote } from '../../components/Footnote';
import { ListCard } from '../../components/List';
import { TextButton } from '../../components/TextButton';
import { useFactoryChart } from '../../data/hooks/catalog';
import { getFieldName, getSetupField } from '../../domain/setupFields';
import { t } from '../../i18n';
import { DampingCard } from './DampingCard';
import { renderSettingRows } from './SettingRow';

const SECOND_CHAMBER = 'forkSecondaryPsi';

/** The fork's or the shock's settings. A second air chamber shows only when the fork is known to have one. */
export function SuspensionTab({
  setupForm,
  position,
  fieldNames,
  initialFieldName,
}) {
  const { bike, setup, draft } = setupForm;
  const forkChart = useFactoryChart(bike.forkChartId);
  const [isChamberAdded, setIsChamberAdded] = useState(
    draft[SECOND_CHAMBER] !== null,
  );

  const hasSecondChamber =
    isChamberAdded ||
    setup[SECOND_CHAMBER] !== null ||
    Boolean(forkChart?.secondaryChamber);
  const springFieldNames = fieldNames
    .filter(name => !getSetupField(name).damping)
    .filter(name => name !== SECOND_CHAMBER || hasSecondChamber);

  return (
    <>
      <ListCard>
        {renderSettingRows(
          setupForm,
          springFieldNames,
          getFieldName(position, 'rebound'),
        )}
      </ListCard>
      <DampingCard
        setupForm={setupForm}
        position={position}
        initialFieldName={initialFieldName}
      />
      <Footnote>{t('editor.footnote')}</Footnote>
      {fieldNames.includes(SECOND_CHAMBER) && !hasSecondChamber ? (
        <TextButton
          label={t('editor.addSecondChamber')}
          onPress={() => setIsChamberAdded(true)}
        />
      ) : null}
    </>
  );
}
