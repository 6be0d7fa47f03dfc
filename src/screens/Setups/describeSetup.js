import moment from 'moment';

import { t } from '../../i18n';
import { joinDetails } from '../../i18n/format';

/** Returns a setup's source and the date of its last change: "Factory settings · May 4, 2026". */
export function describeSetup(setup) {
  return joinDetails(
    t(`setup.sources.${setup.source}`),
    moment(setup.updatedAt).format('ll'),
  );
}
