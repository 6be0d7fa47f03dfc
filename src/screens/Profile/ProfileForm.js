import pick from 'lodash/pick';
import { useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { ProfileFields } from './ProfileFields';

const FORM_FIELDS = [
  'displayName',
  'riderWeightKg',
  'gearWeightKg',
  'style',
  'weightUnit',
  'pressureUnit',
  'suspensionPressureUnit',
  'lengthUnit',
];

/** `onSave` stores the fields. `onSaved` may then leave the screen. */
export function ProfileForm({
  header,
  profile,
  submitLabel,
  onSave,
  onSaved,
  children,
}) {
  const form = useForm({
    defaultValues: pick(profile, FORM_FIELDS),
    mode: 'onTouched',
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  const [submit] = useAction(
    form.handleSubmit(async values => {
      await onSave({ ...values, displayName: values.displayName.trim() });
      releaseGuard();
      onSaved?.();
    }),
  );

  return (
    <Screen
      header={header}
      footer={<Button label={submitLabel} onPress={submit} />}
    >
      {children}
      <ProfileFields form={form} />
    </Screen>
  );
}
