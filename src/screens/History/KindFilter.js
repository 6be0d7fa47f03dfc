import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { getFieldConstraints } from '../../domain/recordSchemas';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const KINDS = ['all', ...getFieldConstraints('historyEntry', 'kind').options];

export function KindFilter({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label={t('history.filter')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {KINDS.map(kind => (
          <Chip
            key={kind}
            role="radio"
            label={t(`history.kinds.${kind}`)}
            isSelected={kind === value}
            onPress={() => onChange(kind)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gap,
  },
});
