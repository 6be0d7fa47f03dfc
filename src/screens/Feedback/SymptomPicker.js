import intersection from 'lodash/intersection';
import xor from 'lodash/xor';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { SectionLabel } from '../../components/SectionLabel';
import { listRemedies } from '../../domain/symptoms';
import { t } from '../../i18n';
import { spacing } from '../../theme';

// The most common complaints come first.
const TAG_DISPLAY_ORDER = [
  'harsh',
  'bottomsOut',
  'bouncy',
  'dives',
  'packsDown',
  'unusedTravel',
  'lowGrip',
  'rimStrikes',
];

export function SymptomPicker({ bike, position, tags, onChange, onLayout }) {
  const availableTags = intersection(
    TAG_DISPLAY_ORDER,
    listRemedies(bike, position).map(remedy => remedy.tag),
  );

  return (
    <View style={styles.picker} onLayout={onLayout}>
      <SectionLabel label={t(`feedback.symptomQuestions.${position}`)} />
      <View style={styles.chips}>
        {availableTags.map(tag => (
          <Chip
            key={tag}
            label={t(`feedback.tags.${tag}`)}
            isSelected={tags.includes(tag)}
            onPress={() => onChange(xor(tags, [tag]))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.small, marginBottom: spacing.tight },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
