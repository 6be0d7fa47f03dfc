import capitalize from 'lodash/capitalize';
import lowerCase from 'lodash/lowerCase';

import { t } from '.';
import { formatDate } from './format';
import { formatTaskName } from './formatMaintenance';

/** Returns "2 setups, 1 photo". */
export function formatChangeCounts(countsByType) {
  return Object.entries(countsByType)
    .map(([type, count]) => t(`sync.counts.${type}`, { count }))
    .join(', ');
}

/** Names an entry's record as the rider knows it: "Setup “Home trails”". */
export function describeRecord({ type, record }) {
  if (record.deletedAt) {
    return t('sync.records.deletion', {
      subject: formatChangeCounts({ [type]: 1 }),
    });
  }
  return t(`sync.records.${type}`, {
    name:
      type === 'maintenanceTask' ? formatTaskName(record.type) : record.name,
    date: formatDate(record.startDate ?? record.createdAt),
  });
}

/** Explains the server's error for a rejected record. An unknown error keeps the server's message. */
export function describeRejection({ code, message, details }) {
  const violation = details?.[0];
  const fieldName = violation?.path.split('/')[1];
  if (!fieldName) {
    return t(`sync.reasons.${code}`, { defaultValue: message });
  }
  return t('sync.reasons.invalidField', {
    field: t(`setup.fields.${fieldName}`, {
      defaultValue: capitalize(lowerCase(fieldName)),
    }),
    requirement: violation.message
      .replace('>=', t('sync.reasons.atLeast'))
      .replace('<=', t('sync.reasons.atMost')),
  });
}
