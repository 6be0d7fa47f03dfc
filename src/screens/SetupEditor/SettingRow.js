import { useFormField } from '../../components/form/formFields';
import { StepperRow } from '../../components/form/StepperRow';
import { StepperRowIcon } from '../../components/setup/StepperRowIcon';
import { useProfile } from '../../data/hooks/records';
import { getSetupField } from '../../domain/setupFields';
import { t } from '../../i18n';
import { getSettingHint } from './settingHint';
import { useGlossary } from './useGlossary';

function SettingRow({ setupForm, fieldName, nextName }) {
  const { form, draft, limits } = setupForm;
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
        <StepperRowIcon fieldName={fieldName} setup={draft} limits={limits} />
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
