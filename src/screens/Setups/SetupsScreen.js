import Factory from 'lucide-react-native/icons/factory';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import { FlatList } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useRecords } from '../../data/hooks/records';
import { sortSetups } from '../../domain/setupVersions';
import { t } from '../../i18n';
import { withBike } from '../../navigation/withBike';
import { SetupListItem } from './SetupListItem';

function Setups({ bike, navigation }) {
  const setups = useRecords('setup', bike.id);
  const scrollProps = useScrollProps();

  const openRoute = (routeName, params) =>
    navigation.navigate(routeName, { bikeId: bike.id, ...params });

  return (
    <ScreenFrame
      header={
        <ScreenHeader
          title={t('setups.title')}
          action={
            <IconButton
              icon={Plus}
              label={t('setups.new')}
              onPress={() => openRoute('SetupEditor')}
            />
          }
        />
      }
      footer={
        setups.length > 1 ? (
          <Button
            icon={GitCompareArrows}
            label={t('setups.compare.title')}
            onPress={() => openRoute('CompareSetups')}
          />
        ) : null
      }
    >
      <FlatList
        {...scrollProps}
        data={sortSetups(setups, bike.activeSetupId)}
        renderItem={({ item: setup }) => (
          <SetupListItem
            bike={bike}
            setup={setup}
            onPress={() => openRoute('SetupDetail', { setupId: setup.id })}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={Layers}
            title={t('setups.empty.title')}
            message={t('setups.empty.message')}
          >
            <Button
              icon={Factory}
              label={t('bikeDetail.firstSetup.action')}
              onPress={() => openRoute('FactorySettings')}
            />
            <Button
              variant="plain"
              label={t('bikeDetail.firstSetup.manual')}
              onPress={() => openRoute('SetupEditor')}
            />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}

export const SetupsScreen = withBike(Setups);
