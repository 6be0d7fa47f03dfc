import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { FieldBox } from '../../components/form/FieldBox';
import { FieldError } from '../../components/form/FieldError';
import { FormTextField } from '../../components/form/formFields';
import { DividedList } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

const REASONS = ['offensive', 'spam', 'unsafe', 'privacy', 'other'];
const COMMENT_CONSTRAINTS = { maxLength: 500 };

function ReasonField({ form }) {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'reason',
    rules: { required: t('explore.report.reasonRequired') },
  });

  return (
    <View role="radiogroup" aria-label={t('explore.report.reason')}>
      <FieldError message={fieldState.error?.message} />
      <DividedList>
        {REASONS.map(reason => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === field.value}
            leading={<Checkbox isChecked={reason === field.value} />}
            title={t(`explore.report.reasons.${reason}`)}
            trailing={null}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </DividedList>
    </View>
  );
}

/** `form` holds `{reason, comment}`. It belongs to the parent, so that closing the sheet loses no text. */
export function ReportSheet({ form, onSend, onClose }) {
  const [submit, isSending] = useAction(
    form.handleSubmit(({ reason, comment }) =>
      onSend({ reason, comment: comment.trim() }),
    ),
  );

  return (
    <Sheet
      title={t('explore.report.action')}
      subtitle={t('explore.report.subtitle')}
      onClose={onClose}
    >
      <ReasonField form={form} />
      <FieldBox>
        <FormTextField
          form={form}
          name="comment"
          constraints={COMMENT_CONSTRAINTS}
          label={t('explore.report.comment')}
          placeholder={t('common.optional')}
        />
      </FieldBox>
      <Button
        label={t('explore.report.send')}
        isBusy={isSending}
        onPress={submit}
      />
    </Sheet>
  );
}
