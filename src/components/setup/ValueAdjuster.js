import { useState } from 'react';
import { View } from 'react-native';

import { calculateSagPercent, getSagPercentUnit } from '../../domain/sag';
import { getSetupField } from '../../domain/setupFields';
import { getClickOrigin } from '../../domain/setupLimits';
import { t } from '../../i18n';
import { createThemedStyles, radii, spacing } from '../../theme';
import { FieldError } from '../form/FieldError';
import { useFormField } from '../form/formFields';
import { Stepper } from '../form/Stepper';
import { SegmentedControl } from '../SegmentedControl';
import { AdjustmentSummary } from './AdjustmentSummary';
import { FieldIllustration } from './FieldIllustration';
import { SagReading } from './SagReading';

// The largest pair of buttons that fits beside the number on a 320 pt screen.
const BUTTON_SIZE = 68;
const ICON_SIZE = 88;

function FieldStepper({ setupForm, field, ...stepperProps }) {
  const styles = useStyles();
  const { error, ...inputProps } = useFormField({
    form: setupForm.form,
    name: field.name,
  }).inputProps;

  return (
    <View style={styles.stepper}>
      <Stepper
        isLarge
        buttonSize={BUTTON_SIZE}
        label={t(`setup.fields.${field.name}`)}
        hasError={Boolean(error)}
        {...setupForm.getStepperProps(field.name)}
        {...inputProps}
        {...stepperProps}
      />
      <View style={styles.centered}>
        <FieldError message={error} />
      </View>
    </View>
  );
}

function SagAdjuster({ setupForm, field }) {
  const styles = useStyles();
  const [isPercent, setIsPercent] = useState(false);
  const { bike, draft, units } = setupForm;
  const sagPercent = calculateSagPercent(draft, bike, field.position);
  const percentUnit = getSagPercentUnit(bike, field.position);

  return (
    <>
      <SegmentedControl
        label={t('editor.sheet.sagUnit')}
        options={[
          { value: false, label: t('editor.sheet.sagLength') },
          { value: true, label: t('editor.sheet.sagPercent') },
        ]}
        value={isPercent}
        onChange={setIsPercent}
      />
      <FieldStepper
        setupForm={setupForm}
        field={field}
        unit={isPercent ? percentUnit : units.length}
      />
      <View style={styles.panel}>
        <SagReading
          bike={bike}
          position={field.position}
          sagPercent={Number.isNaN(sagPercent) ? null : sagPercent}
        />
      </View>
    </>
  );
}

function SettingAdjuster({ setupForm, field }) {
  const styles = useStyles();
  const { draft, limits } = setupForm;
  const origin = getClickOrigin(field.name, draft);

  return (
    <>
      <View style={styles.centered}>
        <FieldIllustration
          fieldName={field.name}
          setup={draft}
          limits={limits}
          size={ICON_SIZE}
        />
      </View>
      <FieldStepper
        setupForm={setupForm}
        field={field}
        caption={origin ? t(`setup.origins.${origin}`) : undefined}
      />
      <View style={styles.panel}>
        <AdjustmentSummary setupForm={setupForm} field={field} />
      </View>
    </>
  );
}

/** A large stepper over a panel of constant height, so that the buttons stay under the thumb. */
export function ValueAdjuster({ setupForm, fieldName }) {
  const field = getSetupField(fieldName);
  const Adjuster = field.parameter === 'sagMm' ? SagAdjuster : SettingAdjuster;
  return <Adjuster setupForm={setupForm} field={field} />;
}

const useStyles = createThemedStyles(colors => ({
  stepper: { gap: spacing.tight, marginTop: spacing.tight },
  centered: { alignItems: 'center' },
  panel: {
    gap: spacing.hair,
    marginBottom: spacing.tight,
    padding: spacing.medium,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
}));
