import { StyleSheet, View } from 'react-native';

import { t } from '../../i18n';
import { spacing } from '../../theme';
import { HeroCard } from '../Card';
import { PartDiagram } from '../drawings/PartDiagram';
import { Text } from '../Text';

/** Shows and says where on the part a question's answer is printed. */
export function LocationHint({ position, questionName }) {
  return (
    <HeroCard style={styles.card}>
      <PartDiagram position={position} questionName={questionName} />
      <View style={styles.text}>
        <Text variant="label" color="accentText">
          {t('factory.picker.whereToLook')}
        </Text>
        <Text>{t(`factory.picker.hints.${position}.${questionName}`)}</Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.medium,
    paddingLeft: spacing.medium,
  },
  text: { flex: 1, gap: spacing.tight },
});
