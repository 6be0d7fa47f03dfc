import xor from 'lodash/xor';

import { useUnits } from '../../data/hooks/records';
import { isAdjustment } from '../../domain/setupChanges';
import { t } from '../../i18n';
import { describeAdjustment } from '../../i18n/describeAdjustment';
import { Checkbox } from '../Checkbox';
import { DividedList } from '../List';
import { ListRow } from '../ListRow';
import { ValueChange } from './ValueChange';

/**
 * Lists `changes` (from `diffSetups`) with what to pump, turn or fit for each
 * adjustment. With `checkedFields`, each row has a checkbox, and
 * `onCheckedFieldsChange` gets the new array of field names.
 */
export function ChangeChecklist({
  changes,
  checkedFields,
  onCheckedFieldsChange,
  tone,
}) {
  const units = useUnits();

  function getCheckboxProps(field) {
    const isChecked = checkedFields.includes(field);
    return {
      role: 'checkbox',
      'aria-checked': isChecked,
      leading: <Checkbox isChecked={isChecked} tone={tone} />,
      onPress: () => onCheckedFieldsChange(xor(checkedFields, [field])),
    };
  }

  return (
    <DividedList>
      {changes.map(change => (
        <ListRow
          key={change.field}
          title={t(`setup.fields.${change.field}`)}
          subtitle={
            isAdjustment(change) ? describeAdjustment(change, units) : null
          }
          trailing={<ValueChange change={change} />}
          {...(checkedFields && getCheckboxProps(change.field))}
        />
      ))}
    </DividedList>
  );
}
