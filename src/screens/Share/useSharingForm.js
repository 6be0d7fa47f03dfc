import isMatch from 'lodash/isMatch';
import { useForm } from 'react-hook-form';

import { useToast } from '../../components/overlays/ToastProvider';
import { updateProfile } from '../../data/actions/profile';
import { startSharing, stopSharing } from '../../data/actions/sharing';
import { useResetListingSearch } from '../../data/hooks/explore';
import { useProfile } from '../../data/hooks/records';
import { useApiClient, useDataStore } from '../../data/RiderProvider';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { t } from '../../i18n';

/** The display name form, and the actions that share and unshare `bike`. */
export function useSharingForm(bike) {
  const dataStore = useDataStore();
  const apiClient = useApiClient();
  const profile = useProfile();
  const showToast = useToast();
  const resetListingSearch = useResetListingSearch();
  const form = useForm({ defaultValues: { displayName: profile.displayName } });
  const hasNameEdit = form.formState.isDirty;
  useDiscardGuard(hasNameEdit);

  async function saveProfile(fields) {
    const displayName = form.getValues('displayName').trim();
    const newFields = { ...fields, displayName };
    if (!isMatch(profile, newFields)) {
      await updateProfile(dataStore, newFields);
    }
    form.reset({ displayName });
  }

  const [saveName] = useAction(
    form.handleSubmit(async () => {
      await saveProfile();
      showToast(t('sharing.nameSaved'));
    }),
  );

  const [shareBike, isSharing] = useAction(
    form.handleSubmit(async () => {
      await saveProfile({ hasAcceptedCommunityRules: true });
      await startSharing(dataStore, apiClient, bike.id);
      resetListingSearch();
      showToast(t('sharing.started', { name: bike.name }));
    }),
  );

  const [unshareBike, isUnsharing] = useAction(async () => {
    await stopSharing(dataStore, apiClient, bike.id);
    resetListingSearch();
    showToast(t('sharing.stopped', { name: bike.name }));
  });

  return {
    form,
    hasNameEdit,
    isBusy: isSharing || isUnsharing,
    saveName,
    shareBike,
    unshareBike,
  };
}
