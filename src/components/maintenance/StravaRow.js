import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { useStravaConnection } from '../../data/hooks/strava';
import { t } from '../../i18n';
import { describeImportStatus } from '../../i18n/formatStrava';
import { ListRow } from '../ListRow';

function describeConnection({ data: connection, isError }) {
  if (isError) {
    return t('common.needsConnection');
  }
  if (!connection) {
    return t('strava.row.loading');
  }
  return connection.state === 'connected'
    ? describeImportStatus(connection)
    : t(`strava.row.${connection.state}`);
}

/** A row of a ListCard that shows the state of the Strava connection and opens its screen. */
export function StravaRow() {
  const navigation = useNavigation();
  const query = useStravaConnection();

  return (
    <ListRow
      icon={RefreshCw}
      title={t('strava.row.title')}
      subtitle={describeConnection(query)}
      subtitleColor={query.data?.state === 'revoked' ? 'warning' : 'textMuted'}
      onPress={() => navigation.navigate('Strava')}
    />
  );
}
