import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/List';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ChangeChecklist } from '../../components/setup/ChangeChecklist';
import { Text } from '../../components/Text';
import { getSetupField, getSpringType } from '../../domain/setupFields';
import { compareParts } from '../../domain/setupTransfer';
import { t } from '../../i18n';
import { getPartName } from '../../i18n/formatListing';
import { spacing } from '../../theme';

const COMPARISON_TONES = {
  sameModel: 'success',
  differentModel: 'warning',
  differentSpring: 'neutral',
};

/** @returns {'fork' | 'shock' | 'tires'} */
function getChangedPart(change) {
  const { position, parameter } = getSetupField(change.field);
  return parameter === 'tirePsi' ? 'tires' : position;
}

function PartChanges({ part, changes }) {
  const partChanges = changes.filter(change => getChangedPart(change) === part);

  return (
    <View style={styles.changes}>
      <Divider />
      {partChanges.length > 0 ? (
        <ChangeChecklist changes={partChanges} />
      ) : (
        <Text color="textMuted" style={styles.noChanges}>
          {t('explore.try.noChanges')}
        </Text>
      )}
    </View>
  );
}

/** What happens to the rider's fork or shock. With a different model, `onAcceptedChange` offers to copy its values anyway. */
export function PositionCard({
  position,
  ownBike,
  sharedBike,
  changes,
  hasOwnSettings,
  isAccepted,
  onAcceptedChange,
}) {
  const comparison = compareParts(sharedBike, ownBike, position);

  return (
    <Card>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <Text variant="label" color="textMuted">
            {t(`explore.try.ownParts.${position}`)}
          </Text>
          <Text role="heading" variant="subheading">
            {getPartName(ownBike, position)}
          </Text>
        </View>
        <Badge
          tone={COMPARISON_TONES[comparison]}
          label={t(`explore.try.comparisons.${comparison}`)}
        />
      </View>
      {comparison === 'differentSpring' ? (
        <Text variant="caption" color="textMuted">
          {t(
            `explore.try.differentSpring.${getSpringType(sharedBike, position)}`,
          )}
        </Text>
      ) : null}
      {comparison === 'differentModel' ? (
        <>
          <Text variant="caption" color="warning">
            {t('explore.try.differentModel', {
              part: getPartName(sharedBike, position),
            })}
          </Text>
          <SegmentedControl
            label={t(`explore.try.valueSource.${position}`)}
            options={[
              {
                value: false,
                label: t(
                  hasOwnSettings
                    ? 'explore.try.keepMine'
                    : 'explore.try.leaveEmpty',
                ),
              },
              { value: true, label: t('explore.try.useTheirs') },
            ]}
            value={isAccepted}
            onChange={onAcceptedChange}
          />
        </>
      ) : null}
      <PartChanges part={position} changes={changes} />
    </Card>
  );
}

export function TiresCard({ changes }) {
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('setup.tires')}
      </Text>
      <PartChanges part="tires" changes={changes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.gap,
  },
  title: { flex: 1, minWidth: 110 },
  changes: { marginBottom: -spacing.medium },
  noChanges: { paddingVertical: spacing.medium },
});
