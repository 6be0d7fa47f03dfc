import { useEffect, useEffectEvent } from 'react';

import { useSuggestionChanges } from '../../components/factory/useSuggestionChanges';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { listPositions } from '../../domain/setupFields';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { ApplyFooter } from './ApplyFooter';
import { PositionSettings } from './PositionSettings';
import { useFactorySetup } from './useFactorySetup';

function FactorySettings({ bike, navigation, route }) {
  const factorySetup = useFactorySetup(bike);
  const { changes, markAsSeen } = useSuggestionChanges(bike);
  const acknowledgeChanges = useEffectEvent(markAsSeen);

  const hasUnseenChanges = changes.length > 0;
  const positions = listPositions(bike);
  const position = positions.includes(route.params.position)
    ? route.params.position
    : 'fork';

  useEffect(() => {
    if (hasUnseenChanges) {
      acknowledgeChanges();
    }
  }, [hasUnseenChanges]);

  return (
    <Screen
      header={<ScreenHeader title={t('factory.title')} />}
      footer={
        factorySetup.hasSuggestion ? (
          <ApplyFooter bike={bike} factorySetup={factorySetup} />
        ) : null
      }
    >
      {positions.length > 1 ? (
        <SegmentedControl
          label={t('factory.position')}
          options={positions.map(value => ({
            value,
            label: t(`setup.positions.${value}`),
          }))}
          value={position}
          onChange={value => navigation.setParams({ position: value })}
        />
      ) : null}
      <PositionSettings
        key={position}
        bike={bike}
        offer={factorySetup.offers[position]}
        onToggleField={factorySetup.toggleField}
      />
    </Screen>
  );
}

export const FactorySettingsScreen = withBike(FactorySettings);
