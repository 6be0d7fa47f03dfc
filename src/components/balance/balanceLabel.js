import { t } from '../../i18n';

/** Whether front and rear match each other while a sag still needs correcting. */
export function isOffTarget({ status, sagHints }) {
  return status === 'balanced' && sagHints.some(hint => hint.needsChange);
}

/** Returns the `{label, tone}` of a badge for a result of `calculateBalance`. */
export function getBalanceLabel(balance) {
  if (isOffTarget(balance)) {
    return { label: t('balance.statuses.offTarget'), tone: 'warning' };
  }
  const label = t(`balance.statuses.${balance.status}`);
  if (balance.cause) {
    return { label, tone: 'warning' };
  }
  const isOnTarget =
    balance.status === 'balanced' && balance.sagHints.length === 0;
  return { label, tone: isOnTarget ? 'success' : 'accent' };
}
