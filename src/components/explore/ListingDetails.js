import Gauge from 'lucide-react-native/icons/gauge';
import { StyleSheet, View } from 'react-native';

import { useUnits } from '../../data/hooks/records';
import { getSpringType, listPositions } from '../../domain/setupFields';
import { t } from '../../i18n';
import { describeClickOrigins } from '../../i18n/format';
import { describePart } from '../../i18n/formatListing';
import { spacing } from '../../theme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Divider, ListCard } from '../List';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { SetupValues } from '../setup/SetupValues';
import { Text } from '../Text';
import { ConditionBadge } from './ConditionBadge';
import { ListingHero } from './ListingHero';

function SharedSetupCard({ bike, setup }) {
  return (
    <Card>
      <View style={styles.titleRow}>
        <Text role="heading" variant="subheading" style={styles.title}>
          {t('explore.listing.setup')}
        </Text>
        <ConditionBadge condition={setup.condition} />
      </View>
      <SetupValues bike={bike} setup={setup} />
      <Divider />
      <Text variant="caption" color="textMuted">
        {describeClickOrigins(setup)}
      </Text>
    </Card>
  );
}

function PartsCard({ bike }) {
  const units = useUnits();

  return (
    <ListCard>
      {listPositions(bike).map(position => (
        <ListRow
          key={position}
          title={t(`setup.positions.${position}`)}
          subtitle={describePart(bike, position, units)}
          trailing={
            <Badge
              label={t(
                `explore.listing.springTypes.${getSpringType(bike, position)}`,
              )}
            />
          }
        />
      ))}
      <ListRow
        title={t('setup.tires')}
        subtitle={t('explore.listing.tireWidths', {
          front: bike.frontTireWidthIn,
          rear: bike.rearTireWidthIn,
        })}
        trailing={
          <Badge
            label={t(`explore.listing.${bike.tubeless ? 'tubeless' : 'tubes'}`)}
          />
        }
      />
    </ListCard>
  );
}

/** Everything that other riders see of a shared bike. The sharing preview shows the same. */
export function ListingDetails({ listing }) {
  const { bike, setup } = listing;

  return (
    <>
      <ListingHero listing={listing} />
      {setup ? (
        <SharedSetupCard bike={bike} setup={setup} />
      ) : (
        <Notice
          icon={Gauge}
          title={t('explore.noSetup')}
          message={t('explore.listing.noSetupMessage')}
        />
      )}
      <PartsCard bike={bike} />
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});
