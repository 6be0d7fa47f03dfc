import CloudRain from 'lucide-react-native/icons/cloud-rain';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/Card';
import { BikeScene } from '../../components/drawings/BikeScene';
import { NextTaskProgress } from '../../components/maintenance/NextTaskProgress';
import { CoverPhoto } from '../../components/photos/CoverPhoto';
import { KeyFigures } from '../../components/setup/KeyFigures';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useActiveSetup } from '../../data/hooks/records';
import { t } from '../../i18n';
import { describeBike } from '../../i18n/format';
import { spacing } from '../../theme';

export function BikeHero({ bike, onPress }) {
  const setup = useActiveSetup(bike);

  return (
    <Touchable onPress={onPress} style={styles.hero}>
      <HeroCard>
        <BikeScene bike={bike} condition={setup?.condition} height={200}>
          <CoverPhoto bike={bike} isHero />
          {setup?.condition === 'wet' ? (
            <Badge
              icon={CloudRain}
              tone="wet"
              label={t('garage.wetSetup')}
              style={styles.wetBadge}
            />
          ) : null}
        </BikeScene>
        <View>
          <Text variant="heading">{bike.name}</Text>
          <Text variant="caption" color="textMuted">
            {describeBike(bike)}
          </Text>
        </View>
        {setup ? (
          <KeyFigures bike={bike} setup={setup} variant="numeric" />
        ) : (
          <Text color="accentText">{t('garage.noSetup')}</Text>
        )}
        <NextTaskProgress bike={bike} />
      </HeroCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: -spacing.small },
  wetBadge: { position: 'absolute', top: spacing.gutter, left: spacing.gutter },
});
