import CircleCheck from 'lucide-react-native/icons/circle-check';
import Sun from 'lucide-react-native/icons/sun';

import { Button } from '../../components/Button';
import { ListCard } from '../../components/List';
import { Notice } from '../../components/Notice';
import { useToast } from '../../components/overlays/ToastProvider';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { ChangeChecklist } from '../../components/setup/ChangeChecklist';
import { TirePressureTerms } from '../../components/tires/TirePressureTerms';
import { createActiveSetup, updateSetup } from '../../data/actions/setups';
import { useActiveDrySetup, useProfile } from '../../data/hooks/records';
import { useDataStore } from '../../data/RiderProvider';
import { diffSetups } from '../../domain/setupChanges';
import { calculateTirePressures } from '../../domain/tirePressure';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { TirePressureHero } from './TirePressureHero';

function SetupChanges({ setup, changes }) {
  if (changes.length === 0) {
    return (
      <Notice
        icon={CircleCheck}
        tone="success"
        title={t('tires.matching', { name: setup.name })}
      />
    );
  }
  return (
    <>
      <SectionLabel label={t('tires.changes', { name: setup.name })} />
      <ListCard>
        <ChangeChecklist changes={changes} />
      </ListCard>
    </>
  );
}

function TirePressure({ bike, navigation }) {
  const dataStore = useDataStore();
  const showToast = useToast();
  const setup = useActiveDrySetup(bike);
  const pressures = calculateTirePressures(useProfile(), bike);
  const changes = setup && diffSetups(setup, { ...setup, ...pressures });
  const isWetCopyActive = setup !== null && setup.id !== bike.activeSetupId;

  const [savePressures] = useAction(async () => {
    if (setup) {
      await updateSetup(dataStore, setup.id, pressures);
    } else {
      await createActiveSetup(dataStore, {
        bikeId: bike.id,
        name: t('tires.firstSetupName'),
        source: 'manual',
        values: pressures,
      });
    }
    showToast(t('tires.saved'));
    navigation.popTo('BikeDetail', { bikeId: bike.id });
  });

  return (
    <Screen
      header={<ScreenHeader title={t('tires.title')} />}
      footer={
        changes?.length === 0 ? (
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        ) : (
          <Button label={t('tires.use')} onPress={savePressures} />
        )
      }
    >
      <TirePressureHero bike={bike} pressures={pressures} />
      {isWetCopyActive ? (
        <Notice
          icon={Sun}
          title={t('tires.wet.title')}
          message={t('tires.wet.message')}
        />
      ) : null}
      {setup ? <SetupChanges setup={setup} changes={changes} /> : null}
      <TirePressureTerms bike={bike} />
    </Screen>
  );
}

export const TirePressureScreen = withBike(TirePressure);
