import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormTextField } from '../../components/form/formFields';
import { ListCard } from '../../components/List';
import { RejectedRecordNotice } from '../../components/RejectedRecordNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useContent } from '../../data/hooks/content';
import { listReplacedPositions } from '../../domain/bikeParts';
import { POSITIONS } from '../../domain/setupFields';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';
import { BikePreview } from './BikePreview';
import { DeleteBikeButton } from './DeleteBikeButton';
import {
  getChoiceProps,
  getFormValues,
  getInputProps,
  setFormValues,
} from './formValues';
import { FrameFields } from './FrameFields';
import { LimitFields } from './LimitFields';
import { PartFields } from './PartFields';
import { TireFields } from './TireFields';
import { useSaveBike } from './useSaveBike';

/** Edits `bike`, or adds a bike when it is null. */
export function BikeForm({ bike, route }) {
  const form = useForm({
    defaultValues: getFormValues(bike),
    mode: 'onTouched',
  });
  const draft = useWatch({ control: form.control });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);
  const { items: factoryCharts } = useContent('factoryCharts');
  const [replacementAnswers, setReplacementAnswers] = useState({});

  const pickedFields = route.params?.pickedFields;
  const initialValues = form.formState.defaultValues;
  const replacedPositions = bike
    ? listReplacedPositions({
        oldBike: initialValues,
        newBike: draft,
        answers: replacementAnswers,
        factoryCharts: factoryCharts ?? [],
      })
    : [];

  const saveBike = useSaveBike({
    bike,
    draft,
    initialValues,
    replacedPositions,
    onSaved: releaseGuard,
  });
  const [submit] = useAction(form.handleSubmit(saveBike));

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
      <ListCard>
        <FormTextField
          {...getInputProps(form, 'name')}
          label={t('bikeForm.name')}
          placeholder={t('bikeForm.namePlaceholder')}
          autoCapitalize="words"
        />
        <ChoiceField
          {...getChoiceProps({
            form,
            draft,
            name: 'type',
            labelKeyPrefix: 'setup.bikeTypes',
          })}
          label={t('bikeForm.type')}
        />
      </ListCard>
      {POSITIONS.map(position => (
        <PartFields
          key={position}
          form={form}
          draft={draft}
          position={position}
          hasSetup={Boolean(bike?.activeSetupId)}
          isReplaced={replacedPositions.includes(position)}
          onReplacedChange={isReplaced =>
            setReplacementAnswers({
              ...replacementAnswers,
              [position]: isReplaced,
            })
          }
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
