import compact from 'lodash/compact';

import { needsCorrection } from '../../domain/sagAssessment';
import { getFieldName } from '../../domain/setupFields';
import { t } from '../../i18n';
import { formatChange } from '../../i18n/format';

function describeCorrection({ isCoil, correction }, units) {
  const { to, symbol } = formatChange(correction, units);
  return t(isCoil ? 'guide.sag.applySpring' : 'guide.sag.applyPressure', {
    value: `${to} ${symbol}`,
  });
}

function listCorrectionActions(assessment, fieldName, { form, units }) {
  if (!assessment || !needsCorrection(assessment)) {
    return [];
  }
  const { isCoil, direction, correction } = assessment;
  const clearSag = () => form.setValue(fieldName, null);

  function applyCorrection() {
    form.setValue(correction.field, correction.newValue);
    // A correction can return to a value that has an earlier reading.
    clearSag();
  }

  return compact([
    isCoil && {
      label: t(`guide.sag.applyPreload.${direction}`),
      onPress: clearSag,
    },
    correction && {
      label: describeCorrection(assessment, units),
      onPress: applyCorrection,
    },
  ]);
}

function describeForwardAction({ form, pager }, fieldName, canCorrect) {
  const { nextPageId, page } = pager;
  if (canCorrect) {
    return {
      label: t(nextPageId ? 'guide.sag.moveOn' : 'guide.sag.saveAnyway'),
    };
  }
  if (form.draft[fieldName] === null) {
    return {
      label: t('guide.sag.skip', { position: page.position }),
      variant: 'secondary',
    };
  }
  return {
    label: t(nextPageId ? `guide.next.${nextPageId}` : 'guide.sag.save'),
  };
}

/**
 * Lists the buttons of a sag page, the main one first: the corrections, which
 * lead back to measuring, and then the way forward.
 * @param {{form, pager, units}} context
 */
export function listSagActions(assessment, context) {
  const { form, pager } = context;
  const fieldName = getFieldName(pager.page.position, 'sagMm');
  const corrections = listCorrectionActions(assessment, fieldName, context);

  return [
    ...corrections,
    {
      ...describeForwardAction(context, fieldName, corrections.length > 0),
      onPress: form.handleSubmit([fieldName], pager.goForward),
    },
  ];
}
