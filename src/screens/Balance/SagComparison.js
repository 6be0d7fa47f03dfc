import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Figure } from '../../components/Figure';
import { SagGauge } from '../../components/setup/SagGauge';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function SagComparison({ assessments }) {
  return (
    <Card>
      <Columns gap={spacing.large}>
        {assessments.map(({ position, sagPercent, band }) => (
          <View key={position} style={styles.column}>
            <Text variant="label" color="textMuted">
              {t(`setup.positions.${position}`)}
            </Text>
            <Figure
              variant="numeric"
              value={sagPercent}
              suffix={t('balance.sagSuffix')}
            />
            <SagGauge sagPercent={sagPercent} band={band} />
            <Text variant="caption" color="textMuted">
              {t('balance.target', band)}
            </Text>
          </View>
        ))}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.hair },
});
