import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { useConfirm } from '../../components/overlays/DialogProvider';
import { useToast } from '../../components/overlays/ToastProvider';
import { deleteBike } from '../../data/actions/bikes';
import { useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function DeleteBikeButton({ bike, onConfirmed }) {
  const navigation = useNavigation();
  const dataStore = useDataStore();
  const confirm = useConfirm();
  const showToast = useToast();

  const [confirmDeletion] = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('bikeForm.delete.title', { name: bike.name }),
      message: t('bikeForm.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    onConfirmed();
    // Leaving first keeps the bike's open screens from flashing their "deleted" state.
    navigation.popTo('Tabs', { screen: 'Garage' });
    await deleteBike(dataStore, bike.id);
    showToast(t('bikeForm.delete.done'));
  });

  return (
    <Button
      variant="destructive"
      icon={Trash2}
      label={t('bikeForm.delete.action')}
      onPress={confirmDeletion}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.gap },
});
