import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HeroCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Divider } from '../../components/List';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRecords } from '../../data/hooks/records';
import { sortSetups } from '../../domain/setupVersions';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { spacing } from '../../theme';
import { SetupComparison } from './SetupComparison';
import { SetupPicker } from './SetupPicker';

/** Opens on the way from the active setup to `route.params.setupId`, or to the latest other one. */
function CompareSetups({ bike, route }) {
  const setups = sortSetups(useRecords('setup', bike.id), bike.activeSetupId);
  const [selection, setSelection] = useState({
    oldId: null,
    newId: route.params.setupId,
  });

  const oldSetup = setups.find(({ id }) => id === selection.oldId) ?? setups[0];
  const otherSetups = setups.filter(setup => setup !== oldSetup);
  const newSetup =
    otherSetups.find(({ id }) => id === selection.newId) ?? otherSetups[0];
  const header = <ScreenHeader title={t('setups.compare.title')} />;

  function swapSetups() {
    setSelection({ oldId: newSetup.id, newId: oldSetup.id });
  }

  function selectSetups(oldId, newId) {
    if (oldId === newId) {
      swapSetups();
    } else {
      setSelection({ oldId, newId });
    }
  }

  if (!newSetup) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={GitCompareArrows}
          title={t('setups.compare.tooFew.title')}
          message={t('setups.compare.tooFew.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <HeroCard style={styles.pickers}>
        <SetupPicker
          label={t('setups.compare.from')}
          setups={setups}
          selectedSetup={oldSetup}
          onChange={oldId => selectSetups(oldId, newSetup.id)}
        />
        <View style={styles.swapRow}>
          <View style={styles.divider}>
            <Divider />
          </View>
          <IconButton
            icon={ArrowDownUp}
            label={t('setups.compare.swap')}
            onPress={swapSetups}
          />
        </View>
        <SetupPicker
          label={t('setups.compare.to')}
          setups={setups}
          selectedSetup={newSetup}
          onChange={newId => selectSetups(oldSetup.id, newId)}
        />
      </HeroCard>
      <SetupComparison bike={bike} oldSetup={oldSetup} newSetup={newSetup} />
    </Screen>
  );
}

export const CompareSetupsScreen = withBike(CompareSetups);

const styles = StyleSheet.create({
  pickers: { gap: 0 },
  swapRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  divider: { flex: 1 },
});
