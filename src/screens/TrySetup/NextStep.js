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

function NextStepButtons({ bikeId, nextStep }) {
  const navigation = useNavigation();

  function openBike() {
    navigation.replace('BikeDetail', { bikeId });
  }

  function openGuide() {
    navigation.replace(
      'SetupGuide',
      nextStep === 'sagCheck' ? { bikeId, step: 'sag' } : { bikeId },
    );
  }

  if (nextStep === 'none') {
    return <Button label={t('common.done')} onPress={openBike} />;
  }
  return (
    <>
      <Button
        icon={Ruler}
        label={t(`explore.try.saved.${nextStep}.action`)}
        onPress={openGuide}
      />
      <Button
        variant="plain"
        label={t('explore.try.saved.later')}
        onPress={openBike}
      />
    </>
  );
}

/** Follows the save: the `changes` to make on `bike`, then the `nextStep` of `getNextStep`. */
export function NextStep({ header, listing, bike, changes, nextStep }) {
  const [checkedFields, setCheckedFields] = useState([]);

  return (
    <Screen
      header={header}
      footer={<NextStepButtons bikeId={bike.id} nextStep={nextStep} />}
    >
      <Notice
        icon={CircleCheck}
        tone="success"
        title={t('explore.try.saved.title', { name: bike.name })}
      />
      <HeroCard>
        <Text role="heading" variant="heading">
          {t(`explore.try.saved.${nextStep}.title`)}
        </Text>
        <Text color="textMuted">
          {t(`explore.try.saved.${nextStep}.message`, {
            owner: getOwnerName(listing),
          })}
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
