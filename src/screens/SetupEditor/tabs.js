import partition from 'lodash/partition';

import { listBikeFields, listPositions } from '../../domain/setupFields';
import { t } from '../../i18n';

/** Lists the editor's tabs for a bike, as `{id, label, fieldNames}` of the fields that are typed. */
export function listTabs(bike) {
  const [tireFields, suspensionFields] = partition(
    listBikeFields(bike).filter(field => field.quantity !== null),
    field => field.parameter === 'tirePsi',
  );

  return [
    ...listPositions(bike).map(position => ({
      id: position,
      label: t(`setup.positions.${position}`),
      fieldNames: suspensionFields
        .filter(field => field.position === position)
        .map(field => field.name),
    })),
    {
      id: 'tires',
      label: t('setup.tires'),
      fieldNames: tireFields.map(field => field.name),
    },
    { id: 'notes', label: t('setup.fields.notes'), fieldNames: ['notes'] },
  ];
}

export function findFieldTab(tabs, fieldName) {
  return tabs.find(tab => tab.fieldNames.includes(fieldName));
}
