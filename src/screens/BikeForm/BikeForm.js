import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { RejectedRecordNotice } from '../../components/RejectedRecordNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { POSITIONS } from '../../domain/setupFields';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { BikePreview } from './BikePreview';
import { DeleteBikeButton } from './DeleteBikeButton';
import { getFormValues, setFormValues } from './formValues';
import { FrameFields } from './FrameFields';
import { LimitFields } from './LimitFields';
import { NameAndTypeFields } from './NameAndTypeFields';
import { PartFields } from './PartFields';
import { TireFields } from './TireFields';
import { useReplacedPositions } from './useReplacedPositions';
import { useSaveBike } from './useSaveBike';

/** Edits `bike`, or adds a bike when it is null. */
export function BikeForm({ bike, route }) {
  const form = useForm({
    defaultValues: getFormValues(bike),
    mode: 'onTouched',
  });
  const draft = useWatch({ control: form.control });
  const initialValues = form.formState.defaultValues;
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const { replacedPositions, setIsReplaced } = useReplacedPositions({
    bike,
    draft,
    initialValues,
  });
  const saveBike = useSaveBike({
    bike,
    draft,
    initialValues,
    replacedPositions,
    onSaved: releaseGuard,
  });
  const [submit] = useAction(form.handleSubmit(saveBike));

  const pickedFields = route.params?.pickedFields;
  useEffect(() => {
    setFormValues(form, pickedFields ?? {});
  }, [form, pickedFields]);

  return (
    <Screen
      header={
        <ScreenHeader
          isModal
          title={t(bike ? 'bikeForm.editTitle' : 'bikeForm.addTitle')}
        />
      }
      footer={<Button label={t('bikeForm.save')} onPress={submit} />}
    >
      {bike ? <RejectedRecordNotice recordId={bike.id} /> : null}
      <BikePreview type={draft.type} shockSpringType={draft.shockSpringType} />
      <NameAndTypeFields form={form} draft={draft} />
      {POSITIONS.map(position => (
        <PartFields
          key={position}
          form={form}
          draft={draft}
          position={position}
          hasSetup={Boolean(bike?.activeSetupId)}
          isReplaced={replacedPositions.includes(position)}
          onReplacedChange={isReplaced => setIsReplaced(position, isReplaced)}
        />
      ))}
      <TireFields form={form} draft={draft} />
      <FrameFields form={form} />
      <LimitFields form={form} draft={draft} />
      {bike ? (
        <DeleteBikeButton bike={bike} onConfirmed={releaseGuard} />
      ) : null}
    </Screen>
  );
}
