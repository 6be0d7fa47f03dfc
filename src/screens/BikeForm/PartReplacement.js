import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';

import { ChoiceField } from '../../components/form/ChoiceField';
import { ListCard } from '../../components/List';
import { Notice } from '../../components/Notice';
import { getPartChange, RIDER_LIMIT_PARAMETERS } from '../../domain/bikeParts';
import { getFieldName } from '../../domain/setupFields';
import { t } from '../../i18n';
import { setFormValues } from './formValues';

/** Empties the limits that belonged to the old part, and restores them if it stays after all. */
function useLimitReset(form, position, isReplaced) {
  useEffect(() => {
    for (const parameter of RIDER_LIMIT_PARAMETERS) {
      const name = getFieldName(position, parameter);
      const oldLimit = form.formState.defaultValues[name];
      const [outdatedLimit, limit] = isReplaced
        ? [oldLimit, null]
        : [null, oldLimit];
      if (oldLimit !== null && form.getValues(name) === outdatedLimit) {
        setFormValues(form, { [name]: limit });
      }
    }
  }, [form, position, isReplaced]);
}

/** Says what a changed fork or shock does to the setup, and asks where that is unclear. */
export function PartReplacement({
  form,
  draft,
  position,
  hasSetup,
  isReplaced,
  onReplacedChange,
}) {
  useLimitReset(form, position, isReplaced);
  const partChange = getPartChange(
    form.formState.defaultValues,
    draft,
    position,
  );
  const replacedHint = t(`bikeForm.${position}.replacedHint`);

  if (!hasSetup || partChange === null) {
    return null;
  }
  if (partChange === 'springType') {
    return (
      <Notice
        icon={Info}
        title={t('bikeForm.springChanged')}
        message={replacedHint}
      />
    );
  }

  return (
    <ListCard>
      <ChoiceField
        label={t(`bikeForm.${position}.replacementQuestion`)}
        hint={isReplaced ? replacedHint : t('bikeForm.sameHint')}
        options={[
          { value: false, label: t(`bikeForm.${position}.same`) },
          { value: true, label: t(`bikeForm.${position}.replaced`) },
        ]}
        value={isReplaced}
        onChange={onReplacedChange}
      />
    </ListCard>
  );
}
