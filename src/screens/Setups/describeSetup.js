import { t } from '../../i18n';
import { formatDate, joinDetails } from '../../i18n/format';

/** Returns a setup's source and the date of its last change: "Factory settings · May 4". */
export function describeSetup(setup) {
  return joinDetails(
    t(`setup.sources.${setup.source}`),
    formatDate(setup.updatedAt),
  );
}
