import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ruler from 'lucide-react-native/icons/ruler';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { ListCard } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ChangeChecklist } from '../../components/setup/ChangeChecklist';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { getOwnerName } from '../../i18n/formatListing';

/** Follows the save: the `changes` to make on `bike`, then the sag check. */
export function SagCheckOffer({ header, listing, bike, changes }) {
  const navigation = useNavigation();
  const [checkedFields, setCheckedFields] = useState([]);

  function openBike() {
    navigation.replace('BikeDetail', { bikeId: bike.id });
  }

  function openSagCheck() {
    navigation.replace('SetupGuide', { bikeId: bike.id, step: 'sag' });
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <Button
            icon={Ruler}
            label={t('explore.try.saved.checkSag')}
            onPress={openSagCheck}
          />
          <Button
            variant="plain"
            label={t('explore.try.saved.later')}
            onPress={openBike}
          />
        </>
      }
    >
      <Notice
        icon={CircleCheck}
        tone="success"
        title={t('explore.try.saved.title', { name: bike.name })}
      />
      <HeroCard>
        <Text role="heading" variant="heading">
          {t('explore.try.saved.sagTitle')}
        </Text>
        <Text color="textMuted">
          {t('explore.try.saved.sagMessage', { owner: getOwnerName(listing) })}
        </Text>
      </HeroCard>
      {changes.length > 0 ? (
        <ListCard>
          <ChangeChecklist
            changes={changes}
            checkedFields={checkedFields}
            onCheckedFieldsChange={setCheckedFields}
          />
        </ListCard>
      ) : null}
    </Screen>
  );
}
