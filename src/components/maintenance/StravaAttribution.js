import { StyleSheet } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { Text } from '../Text';

export function StravaAttribution() {
  return (
    <Text variant="label" color="textMuted" align="center" style={styles.text}>
      {t('strava.poweredBy')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { marginTop: spacing.small },
});
