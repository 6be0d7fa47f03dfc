import moment from 'moment';

import { t } from '.';

/** Says what the imports of a connected rider are doing. */
export function describeImportStatus(connection) {
  const { importStatus, importResumesAt, lastImportAt } = connection;
  if (importStatus === 'rateLimited') {
    return t('strava.import.rateLimited', {
      time: moment(importResumesAt).format('LT'),
    });
  }
  if (importStatus !== 'idle') {
    return t(`strava.import.${importStatus}`);
  }
  if (!lastImportAt) {
    return t('strava.import.connected');
  }
  // The server's clock can be ahead of the phone's.
  const time = moment.min(moment(lastImportAt), moment()).fromNow();
  return t('strava.import.idle', { time });
}

export function formatGearName({ id, name }) {
  return name ?? t('strava.gears.unnamed', { id });
}
