import Check from 'lucide-react-native/icons/check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Sun from 'lucide-react-native/icons/sun';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { describeSetup } from './describeSetup';

/** A setup's name, source and date, with its active and wet marks. */
export function SetupHeading({ setup, isActive, trailing }) {
  const isWet = setup.condition === 'wet';

  return (
    <View style={styles.heading}>
      <IconTile
        icon={isWet ? CloudRain : Sun}
        tone={isWet ? 'wet' : 'neutral'}
      />
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <Text variant="subheading" style={styles.name}>
            {setup.name}
          </Text>
          {isActive ? (
            <Badge icon={Check} tone="success" label={t('setups.active')} />
          ) : null}
          {isWet ? <Badge tone="wet" label={t('wet.conditions.wet')} /> : null}
        </View>
        <Text variant="caption" color="textMuted">
          {describeSetup(setup)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    marginBottom: spacing.tight,
  },
  text: { flex: 1, gap: spacing.hair },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.small,
    rowGap: spacing.hair,
  },
  name: { maxWidth: '100%' },
});
