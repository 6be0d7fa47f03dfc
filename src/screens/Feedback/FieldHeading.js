import { StyleSheet, View } from 'react-native';

import { FieldIllustration } from '../../components/setup/FieldIllustration';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { spacing } from '../../theme';

/** The top of a hero card: a `label`, the tuned field's name, and its dial turned to `value`. */
export function FieldHeading({
  label,
  caption,
  fieldName,
  value,
  setup,
  limits,
}) {
  return (
    <View style={styles.heading}>
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <View style={styles.row}>
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {t(`setup.fields.${fieldName}`)}
          </Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </View>
        <FieldIllustration
          fieldName={fieldName}
          setup={{ ...setup, [fieldName]: value }}
          limits={limits}
          size={44}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.hair },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  text: { flex: 1 },
});
