import { diffSetups } from '../../domain/setupChanges';
import { getFieldName } from '../../domain/setupFields';
import { getClickOrigin } from '../../domain/setupLimits';
import { t } from '../../i18n';
import { describeAdjustment } from '../../i18n/describeAdjustment';
import { joinDetails } from '../../i18n/format';
import { Text } from '../Text';
import {
  describeDirections,
  describeExcess,
  describeSavedValue,
} from './describeSetting';

function describeUnchangedField({ name, damping }, { setup }) {
  return {
    title: damping
      ? describeDirections(damping, getClickOrigin(name, setup))
      : t(setup[name] === null ? 'common.notSet' : 'editor.sheet.unchanged'),
    detail: t('editor.sheet.typingHint'),
  };
}

function describeDraft(field, setupForm) {
  const { setup, draft, units } = setupForm;
  const change = diffSetups(setup, draft).find(
    candidate => candidate.field === field.name,
  );
  if (!change || Number.isNaN(change.newValue)) {
    return describeUnchangedField(field, setupForm);
  }
  const sagName = getFieldName(field.position, 'sagMm');
  return {
    title:
      change.newValue === null
        ? t('editor.sheet.cleared')
        : describeAdjustment(change, units),
    detail: joinDetails(
      describeSavedValue(field, setupForm) ?? t('editor.sheet.wasNotSet'),
      draft[sagName] !== setup[sagName] && t('editor.sheet.clearsSag'),
    ),
  };
}

/** Says what to do on the bike to reach the draft's value of `field`. */
export function AdjustmentSummary({ setupForm, field }) {
  const { title, detail } = describeDraft(field, setupForm);
  const excess = describeExcess(field, setupForm);

  return (
    <>
      <Text variant="bodyStrong" align="center">
        {title}
      </Text>
      <Text
        variant={excess ? 'captionStrong' : 'caption'}
        color={excess ? 'warning' : 'textMuted'}
        align="center"
      >
        {excess ?? detail}
      </Text>
    </>
  );
}
