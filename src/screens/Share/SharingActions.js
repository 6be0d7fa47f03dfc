import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { useProfile } from '../../data/hooks/records';
import { t } from '../../i18n';
import { CommunityRulesSheet } from './CommunityRulesSheet';

/** Asks for the community rules before a rider's first share. */
function StartSharingButton({ sharing }) {
  const navigation = useNavigation();
  const { hasAcceptedCommunityRules } = useProfile();
  const [areRulesOpen, setAreRulesOpen] = useState(false);

  const openRules = sharing.form.handleSubmit(() => setAreRulesOpen(true));

  function acceptRules() {
    setAreRulesOpen(false);
    sharing.shareBike();
  }

  function openTerms() {
    setAreRulesOpen(false);
    navigation.navigate('Legal', { documentName: 'terms' });
  }

  return (
    <>
      <Button
        icon={Globe}
        label={t('sharing.start')}
        isBusy={sharing.isBusy}
        onPress={hasAcceptedCommunityRules ? sharing.shareBike : openRules}
      />
      {areRulesOpen ? (
        <CommunityRulesSheet
          onAccept={acceptRules}
          onOpenTerms={openTerms}
          onClose={() => setAreRulesOpen(false)}
        />
      ) : null}
    </>
  );
}

/** The Share screen's footer. `sharing` comes from `useSharingForm`. */
export function SharingActions({ bike, sharing }) {
  if (!bike.isPublic) {
    return <StartSharingButton sharing={sharing} />;
  }

  return (
    <>
      {sharing.hasNameEdit ? (
        <Button label={t('sharing.saveName')} onPress={sharing.saveName} />
      ) : null}
      <Button
        variant="destructive"
        label={t('sharing.stop')}
        isBusy={sharing.isBusy}
        onPress={sharing.unshareBike}
      />
    </>
  );
}
