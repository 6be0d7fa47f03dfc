import { useState } from 'react';

import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { getFieldName, getSetupField } from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatNumber, joinDetails } from '../../i18n/format';
import { OriginField } from './OriginField';
import { renderSettingRows } from './SettingRow';

function describeHighSpeedDials(fieldNames, draft) {
  const descriptions = fieldNames
    .filter(name => draft[name] !== null)
    .map(name =>
      t(`editor.highSpeed.${getSetupField(name).parameter}`, {
        value: formatNumber(draft[name]),
      }),
    );
  return joinDetails(...descriptions) || t('editor.highSpeed.empty');
}

/** A position's dials. The high-speed ones are collapsed until they need attention. */
export function DampingCard({ setupForm, position, initialFieldName }) {
  const { draft, errors, changedFields } = setupForm;
  const [rebound, lsc, hsr, hsc, origin] = [
    'rebound',
    'lsc',
    'hsr',
    'hsc',
    'compressionOrigin',
  ].map(parameter => getFieldName(position, parameter));
  const [isExpanded, setIsExpanded] = useState(
    [hsr, hsc].some(
      name => name === initialFieldName || changedFields.includes(name),
    ),
  );

  const needsAttention =
    [hsr, hsc].some(name => errors[name]) ||
    (changedFields.includes(origin) && draft[hsc] !== null);
  // Once open, the rows stay open: they must not collapse while one is being corrected.
  if (needsAttention && !isExpanded) {
    setIsExpanded(true);
  }

  return (
    <ListCard>
      {renderSettingRows(setupForm, [rebound, lsc], isExpanded ? hsr : null)}
      <OriginField setupForm={setupForm} position={position} />
      {isExpanded ? (
        renderSettingRows(setupForm, [hsr, hsc])
      ) : (
        <ListRow
          title={t('editor.highSpeed.title')}
          subtitle={describeHighSpeedDials([hsr, hsc], draft)}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListCard>
  );
}
