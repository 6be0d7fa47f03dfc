import { useState } from 'react';

import { ChoiceField } from '../../components/form/ChoiceField';
import { getPartFields } from '../../domain/bikeParts';
import { getFieldName, getFieldValue } from '../../domain/setupFields';
import { t } from '../../i18n';
import { getChoiceProps, setFormValues } from './formValues';

const UNNAMED_PART = { model: '', chartId: null };

/** Another spring type is another part, so each keeps its own model while the form is open. */
export function SpringTypeField({ form, draft, position }) {
  const [partsBySpringType, setPartsBySpringType] = useState({});
  const name = getFieldName(position, 'springType');

  function handleChange(springType) {
    const parts = {
      ...partsBySpringType,
      [draft[name]]: {
        model: getFieldValue(draft, position, 'model'),
        chartId: getFieldValue(draft, position, 'chartId'),
      },
    };
    setPartsBySpringType(parts);
    setFormValues(form, {
      ...getPartFields({ position, ...(parts[springType] ?? UNNAMED_PART) }),
      [name]: springType,
    });
  }

  return (
    <ChoiceField
      {...getChoiceProps({
        form,
        draft,
        name,
        labelKeyPrefix: 'bikeForm.springTypes',
      })}
      label={t(`bikeForm.${position}.springType`)}
      onChange={handleChange}
    />
  );
}
