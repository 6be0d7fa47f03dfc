import isMatch from 'lodash/isMatch';
import Check from 'lucide-react-native/icons/check';
import Gauge from 'lucide-react-native/icons/gauge';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { TextButton } from '../../components/TextButton';
import { useProfile } from '../../data/hooks/records';
import { calculateTirePressures } from '../../domain/tirePressure';
import { t } from '../../i18n';
import { formatMeasurement, formatValue } from '../../i18n/format';
import { renderSettingRows } from './SettingRow';

export function TiresTab({ setupForm, fieldNames }) {
  const { bike, draft, units, setField } = setupForm;
  const suggestion = calculateTirePressures(useProfile(), bike);
  const isApplied = isMatch(draft, suggestion);

  function applySuggestion() {
    for (const [fieldName, psi] of Object.entries(suggestion)) {
      setField(fieldName, psi);
    }
  }

  return (
    <>
      <ListCard>{renderSettingRows(setupForm, fieldNames)}</ListCard>
      <ListCard>
        <ListRow
          icon={isApplied ? Check : Gauge}
          tone={isApplied ? 'success' : 'accent'}
          title={t('editor.tires.suggestion', {
            front: formatValue(suggestion.frontTirePsi, units.tirePressure),
            rear: formatMeasurement(suggestion.rearTirePsi, units.tirePressure),
          })}
          subtitle={t('editor.tires.basis')}
          trailing={
            isApplied ? null : (
              <TextButton
                label={t('editor.tires.use')}
                aria-label={t('editor.tires.useLabel')}
                onPress={applySuggestion}
              />
            )
          }
        />
      </ListCard>
    </>
  );
}
