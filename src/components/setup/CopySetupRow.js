import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';

import { copySetup } from '../../data/actions/setupVersions';
import { useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { ListRow } from '../ListRow';
import { useToast } from '../overlays/ToastProvider';

/** Copies `setup` and opens the editor on the copy. */
export function CopySetupRow({ setup }) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const showToast = useToast();

  const [openCopy] = useAction(async () => {
    // The write is quicker than a double tap, whose second half lands while the editor slides in.
    if (!navigation.isFocused()) {
      return;
    }
    const setupId = await copySetup(dataStore, setup.id);
    showToast(t('setups.copied'));
    navigation.navigate('SetupEditor', { bikeId: setup.bikeId, setupId });
  });

  return (
    <ListRow
      icon={Copy}
      title={t('bikeDetail.rows.copy')}
      subtitle={t('bikeDetail.rows.copyHint')}
      onPress={openCopy}
    />
  );
}
