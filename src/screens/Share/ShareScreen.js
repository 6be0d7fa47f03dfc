import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';

import { ConnectionNotice } from '../../components/ConnectionNotice';
import { FormTextField } from '../../components/form/formFields';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useActiveSetup, useIsOffline } from '../../data/hooks/records';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { ListingPreview } from './ListingPreview';
import { SendTextCard } from './SendTextCard';
import { SharingActions } from './SharingActions';
import { useSharingForm } from './useSharingForm';

const DISPLAY_NAME_CONSTRAINTS = {
  ...getFieldConstraints('profile', 'displayName'),
  isRequired: true,
};
const VISIBILITY_ROW_PROPS = {
  private: { icon: Lock, tone: 'neutral' },
  public: { icon: Globe, tone: 'success' },
};

function Share({ bike }) {
  const setup = useActiveSetup(bike);
  const isOffline = useIsOffline();
  const sharing = useSharingForm(bike);

  const visibility = bike.isPublic ? 'public' : 'private';

  return (
    <Screen
      header={<ScreenHeader title={t('sharing.title')} />}
      footer={<SharingActions bike={bike} sharing={sharing} />}
    >
      {isOffline ? <ConnectionNotice message={t('sharing.offline')} /> : null}
      <ListCard>
        <ListRow
          {...VISIBILITY_ROW_PROPS[visibility]}
          title={t(`sharing.${visibility}.title`)}
          subtitle={t(`sharing.${visibility}.message`)}
        />
        <FormTextField
          form={sharing.form}
          name="displayName"
          constraints={DISPLAY_NAME_CONSTRAINTS}
          label={t('sharing.displayName')}
          placeholder={t('sharing.displayNamePlaceholder')}
          autoCapitalize="words"
        />
      </ListCard>
      {setup ? <SendTextCard bike={bike} setup={setup} /> : null}
      <ListingPreview bike={bike} setup={setup} form={sharing.form} />
    </Screen>
  );
}

export const ShareScreen = withBike(Share);
