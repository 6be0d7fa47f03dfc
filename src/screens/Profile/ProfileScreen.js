import { useToast } from '../../components/overlays/ToastProvider';
import { RejectedRecordNotice } from '../../components/RejectedRecordNotice';
import { ScreenHeader } from '../../components/ScreenHeader';
import { updateProfile } from '../../data/actions/profile';
import { useProfile } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { t } from '../../i18n';
import { ProfileForm } from './ProfileForm';

export function ProfileScreen({ navigation }) {
  const dataStore = useDataStore();
  const profile = useProfile();
  const showToast = useToast();

  function handleSaved() {
    showToast(t('profile.saved'));
    navigation.goBack();
  }

  return (
    <ProfileForm
      header={<ScreenHeader title={t('profile.title')} />}
      profile={profile}
      submitLabel={t('common.save')}
      onSave={fields => updateProfile(dataStore, fields)}
      onSaved={handleSaved}
    >
      <RejectedRecordNotice recordId={profile.id} />
    </ProfileForm>
  );
}
