import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Gauge from 'lucide-react-native/icons/gauge';
import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Share2 from 'lucide-react-native/icons/share-2';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { MaintenanceRow } from '../../components/maintenance/MaintenanceRow';
import { CopySetupRow } from '../../components/setup/CopySetupRow';
import { t } from '../../i18n';
import { FirstSetupOptions } from './FirstSetupOptions';
import { ToolTiles } from './ToolTiles';

function SetupTools({ activeSetup, setupCount, onOpenRoute }) {
  if (setupCount === 0) {
    return <FirstSetupOptions onOpenRoute={onOpenRoute} />;
  }
  return (
    <>
      {activeSetup ? null : (
        <EmptyState
          icon={Layers}
          title={t('bikeDetail.noActiveSetup.title')}
          message={t('bikeDetail.noActiveSetup.message')}
        >
          <Button
            label={t('bikeDetail.noActiveSetup.action')}
            onPress={() => onOpenRoute('Setups')}
          />
        </EmptyState>
      )}
      <ToolTiles onOpenRoute={onOpenRoute} />
    </>
  );
}

/** The tools and links below the setup card. */
export function BikeMenu({ bike, activeSetup, setupCount }) {
  const navigation = useNavigation();
  const openRoute = routeName =>
    navigation.navigate(routeName, { bikeId: bike.id });

  return (
    <>
      <SetupTools
        activeSetup={activeSetup}
        setupCount={setupCount}
        onOpenRoute={openRoute}
      />
      <ListCard>
        <MaintenanceRow bike={bike} />
        {setupCount > 0 ? (
          <ListRow
            icon={Layers}
            title={t('bikeDetail.rows.setups')}
            subtitle={t('bikeDetail.rows.setupsHint', { count: setupCount })}
            onPress={() => openRoute('Setups')}
          />
        ) : null}
        {activeSetup ? <CopySetupRow setup={activeSetup} /> : null}
        {activeSetup ? (
          <ListRow
            icon={MessageSquareText}
            title={t('bikeDetail.rows.feedback')}
            subtitle={t('bikeDetail.rows.feedbackHint')}
            onPress={() => openRoute('Feedback')}
          />
        ) : null}
        <ListRow
          icon={Gauge}
          title={t('bikeDetail.rows.tires')}
          subtitle={t('bikeDetail.rows.tiresHint')}
          onPress={() => openRoute('TirePressure')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Clock}
          title={t('bikeDetail.rows.history')}
          subtitle={t('bikeDetail.rows.historyHint')}
          onPress={() => openRoute('History')}
        />
        <ListRow
          icon={Images}
          title={t('bikeDetail.rows.photos')}
          subtitle={t('bikeDetail.rows.photosHint')}
          onPress={() => openRoute('Photos')}
        />
        <ListRow
          icon={Share2}
          title={t('bikeDetail.rows.share')}
          subtitle={t(
            bike.isPublic
              ? 'bikeDetail.rows.publicHint'
              : 'bikeDetail.rows.privateHint',
          )}
          onPress={() => openRoute('Share')}
        />
      </ListCard>
    </>
  );
}
