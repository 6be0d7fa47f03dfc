import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { t } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

/** Replaces an open screen whose record was deleted, for example on another phone. */
export function DeletedRecordScreen() {
  const navigation = useNavigation();

  return (
    <Screen header={<ScreenHeader title={t('common.appName')} />}>
      <EmptyState
        icon={Trash2}
        title={t('common.deleted.title')}
        message={t('common.deleted.message')}
      >
        <Button
          variant="secondary"
          label={t('common.deleted.action')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Garage' })}
        />
      </EmptyState>
    </Screen>
  );
}
