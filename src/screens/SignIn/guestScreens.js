import { useNavigation } from '@react-navigation/native';

import { InvitationCard } from '../../components/InvitationCard';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { t } from '../../i18n';

function SignInInvitation({ tabName }) {
  const navigation = useNavigation();

  return (
    <Screen header={<TabHeader title={t(`common.tabs.${tabName}`)} />}>
      <InvitationCard
        title={t(`signIn.guest.${tabName}.title`)}
        message={t(`signIn.guest.${tabName}.message`)}
        actionLabel={t('signIn.action')}
        onAction={() => navigation.popTo('SignIn')}
      />
    </Screen>
  );
}

export function GuestGarageScreen() {
  return <SignInInvitation tabName="garage" />;
}

export function GuestExploreScreen() {
  return <SignInInvitation tabName="explore" />;
}
