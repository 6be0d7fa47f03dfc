import { useWindowDimensions } from 'react-native';

import { useFormField } from '../../components/form/formFields';
import { StepperRow } from '../../components/form/StepperRow';
import { FieldIcon } from '../../components/setup/FieldIcon';
import { useProfile } from '../../data/hooks/records';
import { getSetupField } from '../../domain/setupFields';
import { t } from '../../i18n';
import { getSettingHint } from './settingHint';
import { useGlossary } from './useGlossary';

// Below this width, an icon leaves too little room for "Compression".
const MIN_WIDTH_WITH_ICON = 375;

function SettingRow({ setupForm, fieldName, nextName }) {
  const { form, draft, limits } = setupForm;
  const { width, fontScale } = useWindowDimensions();
  const { style } = useProfile();
  const openGlossary = useGlossary();
  const { inputProps } = useFormField({
    form,
    name: fieldName,
    nextName,
  });

  const { parameter } = getSetupField(fieldName);
  const hint = getSettingHint(fieldName, { ...setupForm, style });

  return (
    <StepperRow
      label={t(
        parameter === 'tirePsi'
          ? `setup.fields.${fieldName}`
          : `setup.parameters.${parameter}`,
      )}
      hint={hint.text}
      hintColor={hint.color}
      leading={
        width / fontScale >= MIN_WIDTH_WITH_ICON ? (
          <FieldIcon fieldName={fieldName} setup={draft} limits={limits} />
        ) : null
      }
      onPressLabel={() => openGlossary(parameter)}
      {...setupForm.getStepperProps(fieldName)}
      {...inputProps}
    />
  );
}

/** Returns an array of rows, which a ListCard divides. Return on the last one moves to `nextName`. */
export function renderSettingRows(setupForm, fieldNames, nextName) {
  return fieldNames.map((fieldName, index) => (
    <SettingRow
      key={fieldName}
      setupForm={setupForm}
      fieldName={fieldName}
      nextName={fieldNames[index + 1] ?? nextName}
    />
  ));
}
